import { z } from 'zod';

import { getCalendarDate } from '../calendar';
import { revokeCredentials } from '../credentials/credentialState';
import type { CalendarDate, MinorUnits, Tenancy } from '../entities';
import { DomainError } from '../errors';
import { amountSchema, calendarDateSchema, idSchema, optionalNoteSchema } from '../input/fieldSchemas';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord } from '../operations/recordReader';
import { assertTenancyActive, loadTenancyRecords } from './tenancyRecords';

type DepositAmounts = Pick<Tenancy, 'deposit' | 'depositDeduction'>;

export function getDepositRefund({ deposit, depositDeduction }: DepositAmounts): MinorUnits {
  return deposit - depositDeduction;
}

export function findDeductionError(amounts: DepositAmounts) {
  return getDepositRefund(amounts) < 0 ? 'deduction_exceeds_deposit' : null;
}

/** Access ends when the move-out is applied, so a future date would misstate it. */
export function findMoveOutDateError(movedOutAt: CalendarDate, today: CalendarDate) {
  return movedOutAt > today ? 'move_out_in_future' : null;
}

export const moveOutTenant = defineOperation({
  payloadSchema: z.object({
    tenancyId: idSchema,
    movedOutAt: calendarDateSchema,
    depositDeduction: amountSchema,
    deductionReason: optionalNoteSchema,
    meterNote: optionalNoteSchema,
  }),
  permission: 'manageTenancies',
  async loadRecords(reader, { tenancyId }) {
    const records = await loadTenancyRecords(reader, tenancyId);
    return { ...records, room: await getRecord(reader, 'rooms', records.tenancy.roomId) };
  },
  applyRules({ tenancy, tenant, room, roomCredentials }, { tenancyId, ...fields }, context) {
    assertTenancyActive(tenancy);
    const today = getCalendarDate(context.now, context.timeZone);
    const dateError = findMoveOutDateError(fields.movedOutAt, today);
    if (dateError) {
      throw new DomainError(dateError, `movedOutAt ${fields.movedOutAt} is later than today, ${today}`);
    }
    const endedTenancy = mergeFields(tenancy, { ...fields, status: 'ended' });
    const deductionError = findDeductionError(endedTenancy);
    if (deductionError) {
      throw new DomainError(
        deductionError,
        `depositDeduction ${fields.depositDeduction} exceeds deposit ${tenancy.deposit}`,
      );
    }
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      updated: {
        rooms: [{ ...room, status: 'vacant', currentTenancyId: null, updatedAt: context.now }],
        tenancies: [endedTenancy],
        // The room's visitor passcodes end with the tenancy too.
        credentials: revokeCredentials(roomCredentials, context.now),
      },
    };
  },
});
