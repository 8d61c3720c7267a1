import { z } from 'zod';

import { createTenancyCredentials, credentialRequestSchema } from '../credentials/createCredential';
import { revokeCredentials } from '../credentials/credentialState';
import { CREDENTIAL_TYPES, type Tenancy, type Tenant } from '../entities';
import { DomainError } from '../errors';
import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
  occupantsSchema,
  optionalNoteSchema,
  phoneSchema,
} from '../input/fieldSchemas';
import { getIdNumberLastFour } from '../input/idNumber';
import { LIMITS } from '../limits';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { loadRoomLocation } from '../properties/roomLocation';
import { identityDocumentSchema } from './identityDocument';
import { validateLeaseTerm } from './leaseTerm';

const payloadSchema = z
  .object({
    tenancyId: idSchema,
    roomId: idSchema,
    tenant: z
      .object({ tenantId: idSchema, name: nameSchema, phone: phoneSchema, note: optionalNoteSchema })
      .and(identityDocumentSchema),
    occupants: occupantsSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    rent: amountSchema,
    deposit: amountSchema,
    checkInMeterNote: optionalNoteSchema,
    credentials: z.array(credentialRequestSchema).max(LIMITS.occupants * CREDENTIAL_TYPES.length),
  })
  .superRefine(validateLeaseTerm);

export const checkInTenant = defineOperation({
  payloadSchema,
  permission: 'checkIn',
  async loadRecords(reader, { roomId }) {
    return {
      location: await loadRoomLocation(reader, roomId),
      existingCredentials: await reader.listRecords('credentials', 'roomId', [roomId]),
    };
  },
  applyRules({ location, existingCredentials }, payload, context) {
    const { room } = location;
    if (room.status !== 'vacant') {
      throw new DomainError('room_not_vacant', `room ${room.id} has status ${room.status}, expected vacant`);
    }
    const { tenantId, idNumber, note = null, ...tenantFields } = payload.tenant;
    const tenant: Tenant = {
      id: tenantId,
      orgId: context.member.orgId,
      communityId: room.communityId,
      roomId: room.id,
      ...tenantFields,
      idNumberLastFour: getIdNumberLastFour(idNumber),
      note,
    };
    const tenancy: Tenancy = {
      id: payload.tenancyId,
      communityId: room.communityId,
      roomId: room.id,
      tenantId,
      occupants: payload.occupants,
      startDate: payload.startDate,
      endDate: payload.endDate,
      rent: payload.rent,
      deposit: payload.deposit,
      status: 'active',
      previousTerms: [],
      checkInMeterNote: payload.checkInMeterNote ?? null,
      movedOutAt: null,
      depositDeduction: 0,
      deductionReason: null,
      meterNote: null,
      hasUnmanagedAccess: false,
    };
    const { credentials, ...secrets } = createTenancyCredentials(payload.credentials, tenancy, location, context);
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      created: { tenants: [tenant], tenancies: [tenancy], credentials },
      updated: {
        rooms: [{ ...room, status: 'occupied', currentTenancyId: tenancy.id, updatedAt: context.now }],
        // A visitor passcode for the empty room must not open the tenant's home.
        credentials: revokeCredentials(existingCredentials, context.now),
      },
      idNumbers: [{ tenantId, idNumber }],
      ...secrets,
    };
  },
});
