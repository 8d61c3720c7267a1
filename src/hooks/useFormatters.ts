import { type CalendarDate, getCalendarDate, getTimeOfDay, type LeaseDates, type Timestamp } from '@lintel/domain';
import dayjs from 'dayjs';

import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone, selectToday } from '@/redux/selectors';

import { useTranslate } from './useTranslate';

/** Formats dates in the user's language, and instants in the organisation's time zone. */
export function useFormatters() {
  const t = useTranslate();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);

  function formatDate(date: CalendarDate): string {
    return dayjs(date).format(t('formats.date'));
  }

  function formatDateRange({ startDate, endDate }: LeaseDates): string {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  /** The year is left out when it is the present one. */
  function formatDateTime(timestamp: Timestamp): string {
    const date = dayjs(getCalendarDate(timestamp, timeZone));
    const dateFormat = date.isSame(today, 'year') ? t('formats.shortDate') : t('formats.date');
    return t('formats.dateTime', { date: date.format(dateFormat), time: getTimeOfDay(timestamp, timeZone) });
  }

  return { formatDate, formatDateRange, formatDateTime };
}
