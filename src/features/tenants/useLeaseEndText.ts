import { countDaysBetween, type Tenancy } from '@lintel/domain';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { ENDING_SOON_DAYS } from './tenancyGroups';

/** Says when the tenancy ends or ended: in days where that calls for action, and otherwise as a date. */
export function useLeaseEndText({ endDate, movedOutAt }: Tenancy): string {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const remainingDays = countDaysBetween(useAppSelector(selectToday), endDate);
  if (movedOutAt) return t('tenants.movedOutOn', { date: formatDate(movedOutAt) });
  if (remainingDays < 0) return t('tenants.endedAgo', { count: -remainingDays });
  if (remainingDays === 0) return t('tenants.endsToday');
  if (remainingDays <= ENDING_SOON_DAYS) return t('tenants.endsIn', { count: remainingDays });
  return t('tenants.endsOn', { date: formatDate(endDate) });
}
