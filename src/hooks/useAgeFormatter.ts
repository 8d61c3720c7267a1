import { getCalendarDate, type Timestamp } from '@lintel/domain';
import dayjs from 'dayjs';

import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone } from '@/redux/selectors';

import { useFormatters } from './useFormatters';
import { useTranslate } from './useTranslate';

/** Formats an age such as `25 min ago`, and the date after 30 days. Its caller renders again every minute. */
export function useAgeFormatter(): (timestamp: Timestamp) => string {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  const now = useAppSelector(selectNow);
  return (timestamp) => {
    const countUnits = (unit: 'minute' | 'hour' | 'day') => dayjs(now).diff(timestamp, unit);
    if (countUnits('minute') < 1) return t('formats.justNow');
    if (countUnits('hour') < 1) return t('formats.minutesAgo', { count: countUnits('minute') });
    if (countUnits('day') < 1) return t('formats.hoursAgo', { count: countUnits('hour') });
    if (countUnits('day') <= 30) return t('formats.daysAgo', { count: countUnits('day') });
    return formatDate(getCalendarDate(timestamp, timeZone));
  };
}
