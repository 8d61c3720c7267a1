import type { RecordTypes, TableName } from '@lintel/domain';

const ROOM_RECORD_COLUMNS = ['id', 'communityId', 'roomId'] as const;

/** The columns that make up each table's record. No other column reaches a phone. */
// prettier-ignore
export const RECORD_COLUMNS: { [Table in TableName]: (keyof RecordTypes[Table] & string)[] } = {
  members: ['id', 'orgId', 'userId', 'displayName', 'role', 'communityIds', 'active'],
  communities: ['id', 'orgId', 'name', 'city', 'address', 'doorSystemSiteId', 'createdAt', 'deletedAt'],
  buildings: ['id', 'communityId', 'name', 'floors', 'gatewayId', 'deletedAt'],
  rooms: [
    'id', 'buildingId', 'communityId', 'number', 'floor', 'areaM2', 'rentMonthly', 'status', 'currentTenancyId',
    'updatedAt', 'deletedAt',
  ],
  tenants: [...ROOM_RECORD_COLUMNS, 'orgId', 'name', 'documentType', 'idNumberLastFour', 'phone', 'note'],
  tenancies: [
    ...ROOM_RECORD_COLUMNS, 'tenantId', 'occupants', 'startDate', 'endDate', 'rent', 'deposit', 'status',
    'previousTerms', 'checkInMeterNote', 'movedOutAt', 'depositDeduction', 'deductionReason', 'meterNote',
    'hasUnmanagedAccess',
  ],
  credentials: [
    ...ROOM_RECORD_COLUMNS, 'tenancyId', 'holderName', 'type', 'facePhotoRef', 'validFrom', 'validTo',
    'endDateOverride', 'consent', 'state', 'deviceRef', 'lastError', 'attempts', 'revision', 'nextAttemptAt',
    'doorSiteId', 'doorGatewayId', 'enrolmentDeadline', 'needsReset', 'revokedAt', 'removedByMemberId', 'createdAt',
  ],
  repairTickets: [
    ...ROOM_RECORD_COLUMNS, 'tenancyId', 'reportedBy', 'source', 'category', 'priority', 'description', 'photoRefs',
    'status', 'assigneeId', 'cost', 'createdAt', 'updatedAt',
  ],
  repairEvents: [...ROOM_RECORD_COLUMNS, 'ticketId', 'actorId', 'assigneeId', 'fromStatus', 'toStatus', 'note', 'at'],
  repairNotes: [...ROOM_RECORD_COLUMNS, 'ticketId', 'authorId', 'text', 'ticketStatus', 'createdAt'],
  notifications: [...ROOM_RECORD_COLUMNS, 'memberId', 'ticketId', 'kind', 'createdAt', 'readAt'],
};
