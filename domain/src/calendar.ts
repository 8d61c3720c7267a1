import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { CalendarDate, Timestamp } from './entities';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the month's last day where the target month is too short for the day of `date`. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

export function getDayOfMonth(date: CalendarDate): number {
  return dayjs.utc(date).date();
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}

export function addSeconds(timestamp: Timestamp, secondCount: number): Timestamp {
  return dayjs(timestamp).add(secondCount, 'second').toISOString();
}

export function getStartOfDay(date: CalendarDate, timeZone: string): Timestamp {
  return dayjs.tz(date, timeZone).toISOString();
}

export function getCalendarDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return dayjs(timestamp).tz(timeZone).format(DATE_FORMAT);
}

/** The wall-clock time as `HH:mm`. */
export function getTimeOfDay(timestamp: Timestamp, timeZone: string): string {
  return dayjs(timestamp).tz(timeZone).format('HH:mm');
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
