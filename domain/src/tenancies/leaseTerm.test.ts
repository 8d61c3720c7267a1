import { expect, it } from 'vitest';

import { findLeaseTermError, getPresetEndDate, isTenancyOverdue } from './leaseTerm';

it.each([
  ['2030-01-01', null],
  ['2030-01-02', 'lease_too_long'],
  ['2027-01-01', 'end_not_after_start'],
  ['2026-12-31', 'end_not_after_start'],
])('judges a term from 2027-01-01 to %s as %s', (endDate, expected) => {
  expect(findLeaseTermError({ startDate: '2027-01-01', endDate })).toBe(expected);
});

it.each([
  [12, '2027-03-01', '2028-02-29'],
  [6, '2027-08-31', '2028-02-29'],
  [12, '2027-01-10', '2028-01-09'],
])('ends a preset of %i months from %s on %s', (monthCount, startDate, expected) => {
  expect(getPresetEndDate(startDate, monthCount)).toBe(expected);
});

it.each([
  ['active', '2027-08-12', false],
  ['active', '2027-08-13', true],
  ['ended', '2027-08-13', false],
])('flags an %s lease that ends on 2027-08-12 as overdue on %s: %j', (status, today, expected) => {
  expect(isTenancyOverdue({ status, endDate: '2027-08-12' }, today)).toBe(expected);
});
