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

export function findLeaseTermError({ startDate, endDate }: LeaseDates) {
  if (endDate <= startDate) return 'end_not_after_start';
  if (endDate > addMonths(startDate, LIMITS.leaseTermMonths)) return 'lease_too_long';
  return null;
}

/** A zod refinement that reports an invalid term on the `endDate` field. */
export function validateLeaseTerm(dates: LeaseDates, context: z.RefinementCtx): void {
  const errorCode = findLeaseTermError(dates);
  if (errorCode) context.addIssue({ code: 'custom', path: ['endDate'], message: errorCode });
}

export function isTenancyOverdue(tenancy: Pick<Tenancy, 'status' | 'endDate'>, today: CalendarDate): boolean {
  return tenancy.status === 'active' && tenancy.endDate < today;
}
