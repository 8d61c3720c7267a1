import { REPAIR_PRIORITIES } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

export function usePriorityOptions() {
  const { t } = useTranslation();
  return REPAIR_PRIORITIES.map((value) => ({ value, label: t(`repairs.priority.${value}`) }));
}
