import { z } from 'zod';

import { createTenancyCredentials, credentialRequestSchema } from '../credentials/createCredential';
import { revokeCredentials } from '../credentials/credentialState';
import { CREDENTIAL_TYPES } from '../entities';
import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
  occupantsSchema,
  optionalNoteSchema,
  phoneSchema,
} from '../input/fieldSchemas';
import { LIMITS } from '../limits';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { loadRoomLocation } from '../properties/roomLocation';
import { identityDocumentSchema } from './identityDocument';
import { validateLeaseTerm } from './leaseTerm';
import { startTenancy } from './startTenancy';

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
    const { tenant, tenancy, room, idNumbers } = startTenancy(location.room, payload, context);
    const { credentials, ...secrets } = createTenancyCredentials(payload.credentials, tenancy, location, context);
    return {
      subject: describeRoomRecord(tenancy, tenant.name),
      created: { tenants: [tenant], tenancies: [tenancy], credentials },
      updated: {
        rooms: [room],
        // A visitor passcode for the empty room must not open the tenant's home.
        credentials: revokeCredentials(existingCredentials, context.now),
      },
      idNumbers,
      ...secrets,
    };
  },
});
