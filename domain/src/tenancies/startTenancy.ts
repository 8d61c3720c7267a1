import type { Room, Tenancy, Tenant } from '../entities';
import { DomainError } from '../errors';
import { getIdNumberLastFour } from '../input/idNumber';
import type { OperationContext, RecordChanges } from '../operations/defineOperation';

interface TenantFields extends Pick<Tenant, 'name' | 'documentType' | 'phone'> {
  tenantId: string;
  idNumber: string | null;
  note?: string | null;
}

interface TenancyFields extends Pick<Tenancy, 'occupants' | 'startDate' | 'endDate' | 'rent' | 'deposit'> {
  tenancyId: string;
  tenant: TenantFields;
  checkInMeterNote?: string | null;
  hasUnmanagedAccess?: boolean;
}

interface StartedTenancy extends Required<Pick<RecordChanges, 'idNumbers'>> {
  tenant: Tenant;
  tenancy: Tenancy;
  room: Room;
}

/** Returns the new tenant and tenancy, and `room` as occupied. The caller has validated `fields`. */
export function startTenancy(room: Room, fields: TenancyFields, context: OperationContext): StartedTenancy {
  if (room.status !== 'vacant') {
    throw new DomainError('room_not_vacant', `room ${room.id} has status ${room.status}, expected vacant`);
  }
  const { tenantId, name, documentType, idNumber, phone, note = null } = fields.tenant;
  const parentIds = { communityId: room.communityId, roomId: room.id };
  return {
    tenant: {
      id: tenantId,
      orgId: context.member.orgId,
      ...parentIds,
      name,
      documentType,
      idNumberLastFour: idNumber === null ? null : getIdNumberLastFour(idNumber),
      phone,
      note,
    },
    tenancy: {
      id: fields.tenancyId,
      ...parentIds,
      tenantId,
      occupants: fields.occupants,
      startDate: fields.startDate,
      endDate: fields.endDate,
      rent: fields.rent,
      deposit: fields.deposit,
      status: 'active',
      previousTerms: [],
      checkInMeterNote: fields.checkInMeterNote ?? null,
      movedOutAt: null,
      depositDeduction: 0,
      deductionReason: null,
      meterNote: null,
      hasUnmanagedAccess: fields.hasUnmanagedAccess ?? false,
    },
    room: { ...room, status: 'occupied', currentTenancyId: fields.tenancyId, updatedAt: context.now },
    idNumbers: idNumber === null ? [] : [{ tenantId, idNumber }],
  };
}
