import { expect, it } from 'vitest';

import { getLeaseValidity, getValidityDates, isExpired } from './validity';

const LEASE = { startDate: '2027-01-01', endDate: '2027-08-12' };

it.each([
  ['Asia/Shanghai', '2026-12-31T16:00:00.000Z', '2027-08-12T16:00:00.000Z'],
  ['Europe/London', '2027-01-01T00:00:00.000Z', '2027-08-12T23:00:00.000Z'],
])('runs from the first midnight of the lease to its last in %s', (timeZone, validFrom, validTo) => {
  expect(getLeaseValidity(LEASE, null, timeZone)).toEqual({ validFrom, validTo });
});

it.each([
  ['2027-03-31', '2027-03-31'],
  ['2027-09-01', '2027-08-12'],
])('with endDateOverride %s, ends on %s', (endDateOverride, expectedEndDate) => {
  const validity = getLeaseValidity(LEASE, endDateOverride, 'Asia/Shanghai');

  expect(getValidityDates(validity, 'Asia/Shanghai').endDate).toBe(expectedEndDate);
});

it.each([
  ['2027-08-12T15:59:59.000Z', false],
  ['2027-08-12T16:00:00.000Z', true],
])('at %s, isExpired is %s', (now, expected) => {
  expect(isExpired(getLeaseValidity(LEASE, null, 'Asia/Shanghai'), now)).toBe(expected);
});
