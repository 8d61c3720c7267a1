import { z } from 'zod';

import { DomainError } from '../errors';
import { amountSchema, calendarDateSchema, idSchema } from '../input/fieldSchemas';
import { LIMITS } from '../limits';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { applyLeaseDates } from './applyLeaseDates';
import { findRenewalError, getLatestTerm } from './leaseTerm';
import { assertTenancyActive, loadTenancyRecords } from './tenancyRecords';

export const renewLease = defineOperation({
  payloadSchema: z.object({ tenancyId: idSchema, endDate: calendarDateSchema, rent: amountSchema }),
  permission: 'manageTenancies',
  loadRecords: (reader, { tenancyId }) => loadTenancyRecords(reader, tenancyId),
  applyRules({ tenancy, tenant, roomCredentials }, { endDate, rent }, context) {
    assertTenancyActive(tenancy);
    const errorCode = findRenewalError(tenancy, endDate);
    if (errorCode) {
      throw new DomainError(
        errorCode,
        `endDate ${endDate} must add 1 day to ${LIMITS.leaseTermMonths} months to the lease ending ${tenancy.endDate}`,
      );
    }
    const previousTerms = [...tenancy.previousTerms, getLatestTerm(tenancy)];
    const renewedTenancy = { ...tenancy, endDate, rent, previousTerms };
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      updated: { tenancies: [renewedTenancy], credentials: applyLeaseDates(renewedTenancy, roomCredentials, context) },
    };
  },
});
