import type { z } from 'zod';

import { addDays, addMonths, getDayOfMonth } from '../calendar';
import type { CalendarDate, LeaseTerm, Tenancy } from '../entities';
import { LIMITS } from '../limits';

export type LeaseDates = Pick<LeaseTerm, 'startDate' | 'endDate'>;

export const TERM_PRESET_MONTHS = [3, 6, 12, 24] as const;

/** The day before the anniversary, or the month's last day where it has no such anniversary. */
export function getPresetEndDate(startDate: CalendarDate, monthCount: number): CalendarDate {
  const anniversary = addMonths(startDate, monthCount);
  return getDayOfMonth(anniversary) === getDayOfMonth(startDate) ? addDays(anniversary, -1) : anniversary;
}

/** The term that the last renewal added, or the only term of a lease that was never renewed. */
export function getLatestTerm({ startDate, endDate, rent, previousTerms }: Tenancy): LeaseTerm {
  const previousTerm = previousTerms.at(-1);
  return { startDate: previousTerm ? getRenewalStartDate(previousTerm) : startDate, endDate, rent };
}

/** A renewal leaves no gap, even when the lease is overdue. */
export function getRenewalStartDate({ endDate }: LeaseDates): CalendarDate {
  return addDays(endDate, 1);
}

export function findTermLengthError({ startDate, endDate }: LeaseDates) {
  return endDate > addMonths(startDate, LIMITS.leaseTermMonths) ? 'lease_too_long' : null;
}

export function findLeaseTermError(dates: LeaseDates) {
  return dates.endDate <= dates.startDate ? 'end_not_after_start' : findTermLengthError(dates);
}

/** Checks the term that follows `previousTerm` and ends on `endDate`. */
export function findRenewalError(previousTerm: LeaseDates, endDate: CalendarDate) {
  if (endDate <= previousTerm.endDate) return 'renewal_not_later';
  return findTermLengthError({ startDate: getRenewalStartDate(previousTerm), endDate });
}

/** A zod refinement that reports an invalid term on the `endDate` field. */
export function validateLeaseTerm(dates: LeaseDates, context: z.RefinementCtx): void {
  const errorCode = findLeaseTermError(dates);
  if (errorCode) context.addIssue({ code: 'custom', path: ['endDate'], message: errorCode });
}

export function isTenancyOverdue(tenancy: Pick<Tenancy, 'status' | 'endDate'>, today: CalendarDate): boolean {
  return tenancy.status === 'active' && tenancy.endDate < today;
}
