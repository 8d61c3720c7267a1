import { type CalendarDate, getCalendarDate, getTimeOfDay, type LeaseDates, type Timestamp } from '@lintel/domain';
import dayjs from 'dayjs';

import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone } from '@/redux/selectors';

import { useTranslate } from './useTranslate';

/** Formats dates in the user's language, and instants in the organisation's time zone. */
export function useFormatters() {
  const t = useTranslate();
  const timeZone = useAppSelector(selectTimeZone);
  const now = useAppSelector(selectNow);

  function formatDate(date: CalendarDate): string {
    return dayjs(date).format(t('formats.date'));
  }

  function formatDateRange({ startDate, endDate }: LeaseDates): string {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  /** The year is left out when it is the present one. */
  function formatDateTime(timestamp: Timestamp): string {
    const date = dayjs(getCalendarDate(timestamp, timeZone));
    const dateFormat = date.isSame(now, 'year') ? t('formats.shortDate') : t('formats.date');
    return t('formats.dateTime', { date: date.format(dateFormat), time: getTimeOfDay(timestamp, timeZone) });
  }

  /** For example `25 min ago`, and the date after 30 days. */
  function formatAge(timestamp: Timestamp): string {
    const countUnits = (unit: 'minute' | 'hour' | 'day') => dayjs(now).diff(timestamp, unit);
    if (countUnits('minute') < 1) return t('formats.justNow');
    if (countUnits('hour') < 1) return t('formats.minutesAgo', { count: countUnits('minute') });
    if (countUnits('day') < 1) return t('formats.hoursAgo', { count: countUnits('hour') });
    if (countUnits('day') <= 30) return t('formats.daysAgo', { count: countUnits('day') });
    return formatDate(getCalendarDate(timestamp, timeZone));
  }

  return { formatDate, formatDateRange, formatDateTime, formatAge };
}
