import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { getCalendarDate, getStartOfDay, getTimeOfDay, getTimestampAt } from './calendar';

dayjs.extend(timezone);

afterEach(() => vi.restoreAllMocks());

it.each([
  ['an ordinary time', '2027-01-09', '14:30', 'Asia/Shanghai', '2027-01-09T06:30:00.000Z'],
  ['a time after a clock change', '2027-03-28', '14:30', 'Europe/London', '2027-03-28T13:30:00.000Z'],
  ['a skipped time', '2027-03-28', '01:30', 'Europe/London', '2027-03-28T01:30:00.000Z'],
  ['a repeated time', '2027-10-31', '01:30', 'Europe/London', '2027-10-31T00:30:00.000Z'],
])('finds the instant of %s', (_description, date, time, timeZone, expected) => {
  expect(getTimestampAt(date, time, timeZone)).toBe(expected);
});

it('starts a day without a midnight at 01:00', () => {
  expect(getStartOfDay('2024-09-08', 'America/Santiago')).toBe('2024-09-08T04:00:00.000Z');
});

it('keeps the first hour of a day on that day', () => {
  expect(getCalendarDate('2027-01-08T16:30:00.000Z', 'Asia/Shanghai')).toBe('2027-01-09');
});

it('reads the time where the 8 of GMT+8 is reported as a minute, as in Hermes on iOS', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  const splitZoneName = [
    { type: 'timeZoneName', value: 'GMT' },
    { type: 'literal', value: '+' },
    { type: 'minute', value: '8' },
  ];
  vi.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
    return formatToParts.call(this, date).flatMap((part) => (part.value === 'GMT+8' ? splitZoneName : part));
  });

  expect(getTimeOfDay('2027-01-09T06:30:00.000Z', 'Asia/Shanghai')).toBe('14:30');
});

describe.each(['Asia/Shanghai', 'Asia/Kolkata', 'America/New_York', 'Pacific/Auckland'])('in %s', (timeZone) => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });

  it('agrees with dayjs on the wall clock', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const timestamp = instant.toISOString();
        const wallClock = `${getCalendarDate(timestamp, timeZone)} ${getTimeOfDay(timestamp, timeZone)}`;
        expect(wallClock).toBe(dayjs(instant).tz(timeZone).format('YYYY-MM-DD HH:mm'));
      }),
    );
  });

  it('agrees with dayjs on the start of a day', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const date = instant.toISOString().slice(0, 10);
        expect(getStartOfDay(date, timeZone)).toBe(dayjs.tz(date, timeZone).toISOString());
      }),
    );
  });
});
