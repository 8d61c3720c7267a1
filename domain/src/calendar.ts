import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { CalendarDate, Timestamp } from './entities';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_DAY = 86_400_000;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * The options must not include `timeZoneName`, which rules out dayjs's timezone plugin: Hermes on iOS
 * splits `GMT+8` into three parts and gives the `8` the type of another field, such as `minute`.
 */
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** What the clocks of `timeZone` show at `instantMs`, to the minute, as if that were a UTC time. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(new Date(instantMs));
  const getPart = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines format the first hour of the day as 24.
  return Date.UTC(getPart('year'), getPart('month') - 1, getPart('day'), getPart('hour') % 24, getPart('minute'));
}

function formatInTimeZone(timestamp: Timestamp, timeZone: string, format: string): string {
  return dayjs.utc(getWallClockMs(dayjs(timestamp).valueOf(), timeZone)).format(format);
}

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

/**
 * The instant at which the clocks of `timeZone` show `time`, as `HH:mm`, on `date`. At a daylight-saving
 * change, a repeated time is its first occurrence, and a skipped time moves forward by the gap.
 */
export function getTimestampAt(date: CalendarDate, time: string, timeZone: string): Timestamp {
  const wallClockMs = dayjs.utc(`${date} ${time}`).valueOf();
  const getOffsetMs = (instantMs: number) => getWallClockMs(instantMs, timeZone) - instantMs;
  const isMatch = (instantMs: number) => getWallClockMs(instantMs, timeZone) === wallClockMs;
  const withPreviousOffsetMs = wallClockMs - getOffsetMs(wallClockMs - MS_PER_DAY);
  if (isMatch(withPreviousOffsetMs)) return new Date(withPreviousOffsetMs).toISOString();
  const withNextOffsetMs = wallClockMs - getOffsetMs(wallClockMs + MS_PER_DAY);
  return new Date(isMatch(withNextOffsetMs) ? withNextOffsetMs : withPreviousOffsetMs).toISOString();
}

export function getStartOfDay(date: CalendarDate, timeZone: string): Timestamp {
  return getTimestampAt(date, '00:00', timeZone);
}

export function getCalendarDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return formatInTimeZone(timestamp, timeZone, DATE_FORMAT);
}

/** The wall-clock time as `HH:mm`. */
export function getTimeOfDay(timestamp: Timestamp, timeZone: string): string {
  return formatInTimeZone(timestamp, timeZone, 'HH:mm');
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
