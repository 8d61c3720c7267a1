import { z } from 'zod';

import { getCalendarDate } from '../calendar';
import type { CalendarDate, Tenancy } from '../entities';
import { DomainError, type ErrorCode } from '../errors';
import { amountSchema, calendarDateSchema, idSchema, occupantsSchema } from '../input/fieldSchemas';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { applyLeaseDates } from './applyLeaseDates';
import { findLeaseTermError, findRenewalError, findTermLengthError, type LeaseDates } from './leaseTerm';
import { assertTenancyActive, loadTenancyRecords } from './tenancyRecords';

function findFirstTermError(term: LeaseDates, { startDate, endDate }: LeaseDates, today: CalendarDate) {
  if (startDate === term.startDate && endDate === term.endDate) return null;
  const errorCode = findLeaseTermError({ startDate, endDate });
  // An imported lease that began long ago is over the limit already, so its limit counts from today.
  if (errorCode === 'lease_too_long' && findTermLengthError(term)) {
    return findTermLengthError({ startDate: today, endDate });
  }
  return errorCode;
}

/** The error code of each corrected date. `startDate` belongs to the first term and `endDate` to the latest. */
export function findLeaseCorrectionErrors(
  tenancy: Tenancy,
  dates: LeaseDates,
  today: CalendarDate,
): Record<keyof LeaseDates, ErrorCode | null> {
  const firstTerm = tenancy.previousTerms.at(0);
  const previousTerm = tenancy.previousTerms.at(-1);
  if (!firstTerm || !previousTerm) return { startDate: null, endDate: findFirstTermError(tenancy, dates, today) };
  return {
    startDate: findFirstTermError(firstTerm, { startDate: dates.startDate, endDate: firstTerm.endDate }, today),
    endDate: findRenewalError(previousTerm, dates.endDate),
  };
}

/** Corrects what was entered at check-in or renewal. It adds no term. */
export const updateTenancy = defineOperation({
  payloadSchema: z.object({
    tenancyId: idSchema,
    startDate: calendarDateSchema.optional(),
    endDate: calendarDateSchema.optional(),
    rent: amountSchema.optional(),
    deposit: amountSchema.optional(),
    occupants: occupantsSchema.optional(),
  }),
  permission: 'manageTenancies',
  loadRecords: (reader, { tenancyId }) => loadTenancyRecords(reader, tenancyId),
  applyRules({ tenancy, tenant, roomCredentials }, { tenancyId, ...fields }, context) {
    assertTenancyActive(tenancy);
    const { startDate = tenancy.startDate, endDate = tenancy.endDate } = fields;
    const today = getCalendarDate(context.now, context.timeZone);
    const errorCodes = findLeaseCorrectionErrors(tenancy, { startDate, endDate }, today);
    const errorCode = errorCodes.startDate ?? errorCodes.endDate;
    if (errorCode) {
      throw new DomainError(errorCode, `startDate ${startDate} and endDate ${endDate} make a term empty or too long`);
    }
    const previousTerms = tenancy.previousTerms.map((term, index) => (index === 0 ? { ...term, startDate } : term));
    const correctedTenancy = mergeFields(tenancy, { ...fields, previousTerms });
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      updated: {
        tenancies: [correctedTenancy],
        credentials: applyLeaseDates(correctedTenancy, roomCredentials, context),
      },
    };
  },
});
