import { REPAIR_PRIORITIES } from '@lintel/domain';

import { useTranslate } from '@/hooks/useTranslate';

export function usePriorityOptions() {
  const t = useTranslate();
  return REPAIR_PRIORITIES.map((value) => ({ value, label: t(`repairs.priority.${value}`) }));
}
