import { addDays, addSeconds, getCalendarDate, getStartOfDay } from '../calendar';
import type { CalendarDate, Credential, Timestamp } from '../entities';
import { DomainError } from '../errors';
import type { LeaseDates } from '../tenancies/leaseTerm';

export type Validity = Pick<Credential, 'validFrom' | 'validTo'>;

/** From 00:00 on the start date to 00:00 after the last day, which never exceeds the lease's. */
export function getLeaseValidity(
  { startDate, endDate }: LeaseDates,
  endDateOverride: CalendarDate | null,
  timeZone: string,
): Validity {
  const lastDay = endDateOverride !== null && endDateOverride < endDate ? endDateOverride : endDate;
  return {
    validFrom: getStartOfDay(startDate, timeZone),
    validTo: getStartOfDay(addDays(lastDay, 1), timeZone),
  };
}

/** The first and last calendar days on which the credential opens the door. */
export function getValidityDates({ validFrom, validTo }: Validity, timeZone: string): LeaseDates {
  return {
    startDate: getCalendarDate(validFrom, timeZone),
    endDate: getCalendarDate(addSeconds(validTo, -1), timeZone),
  };
}

export function isExpired({ validTo }: Validity, now: Timestamp): boolean {
  return validTo <= now;
}

export function assertNotExpired(validity: Validity, now: Timestamp): void {
  if (isExpired(validity, now)) {
    throw new DomainError('validity_expired', `validTo ${validity.validTo} is not later than now, ${now}`);
  }
}

export function findEndDateOverrideError(endDateOverride: CalendarDate, { startDate, endDate }: LeaseDates) {
  return endDateOverride < startDate || endDateOverride > endDate ? 'end_date_outside_lease' : null;
}
