import { z } from 'zod';

import { DomainError } from '../errors';
import { calendarDateSchema, idSchema, nameSchema, timestampSchema } from '../input/fieldSchemas';
import { reportCode } from '../input/validation';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { getRecord } from '../operations/recordReader';
import { assertPermission } from '../permissions';
import { loadRoomLocation } from '../properties/roomLocation';
import { assertTenancyActive } from '../tenancies/tenancyRecords';
import { createCredentials, createTenancyCredentials, credentialRequestSchema } from './createCredential';
import { createStateConflictError, isRevocationStarted, revokeCredentials } from './credentialState';
import { passcodeSchema } from './passcode';
import { assertNotExpired, findEndDateOverrideError, getLeaseValidity } from './validity';
import { isVisitorDuration } from './visitorValidity';

export const issueCredential = defineOperation({
  payloadSchema: z
    .object({ tenancyId: idSchema, endDateOverride: calendarDateSchema.nullish() })
    .and(credentialRequestSchema),
  permission: 'manageCredentials',
  async loadRecords(reader, { tenancyId }) {
    const tenancy = await getRecord(reader, 'tenancies', tenancyId);
    return { tenancy, location: await loadRoomLocation(reader, tenancy.roomId) };
  },
  applyRules({ tenancy, location }, payload, context) {
    assertTenancyActive(tenancy);
    const { endDateOverride = null } = payload;
    const overrideError = endDateOverride && findEndDateOverrideError(endDateOverride, tenancy);
    if (overrideError) {
      throw new DomainError(
        overrideError,
        `endDateOverride ${endDateOverride} is outside the lease, ${tenancy.startDate} to ${tenancy.endDate}`,
      );
    }
    assertNotExpired(getLeaseValidity(tenancy, endDateOverride, context.timeZone), context.now);
    const { credentials, ...secrets } = createTenancyCredentials(
      [payload],
      tenancy,
      location,
      context,
      endDateOverride,
    );
    return {
      subject: describeRoomRecord({ ...tenancy, id: payload.credentialId }, payload.holderName),
      created: { credentials },
      ...secrets,
    };
  },
});

export const issueVisitorPasscode = defineOperation({
  payloadSchema: z
    .object({
      credentialId: idSchema,
      roomId: idSchema,
      holderName: nameSchema,
      passcode: passcodeSchema,
      validFrom: timestampSchema,
      validTo: timestampSchema,
      /** The room's `currentTenancyId` as the member saw it; null for an unoccupied room. */
      expectedTenancyId: idSchema.nullable(),
    })
    .refine(isVisitorDuration, {
      path: ['validTo'],
      when: ({ issues }) => issues.length === 0,
      ...reportCode('invalid_visitor_duration'),
    }),
  permission: 'issueVisitorPasscode',
  loadRecords: (reader, { roomId }) => loadRoomLocation(reader, roomId),
  applyRules(location, { validFrom, validTo, expectedTenancyId, ...request }, context) {
    const { room } = location;
    if (room.currentTenancyId !== expectedTenancyId) {
      throw new DomainError('tenancy_changed', `the tenancy of room ${room.id} differs from expectedTenancyId`);
    }
    if (room.status === 'occupied') assertPermission(context.member, 'manageCredentials');
    assertNotExpired({ validFrom, validTo }, context.now);
    const { credentials, passcodes } = createCredentials(
      [{ ...request, type: 'passcode' }],
      { tenancyId: null, validFrom, validTo, endDateOverride: null },
      location,
      context,
    );
    return {
      subject: {
        recordId: request.credentialId,
        communityId: room.communityId,
        roomId: room.id,
        name: request.holderName,
      },
      created: { credentials },
      passcodes,
    };
  },
});

export const resetPasscode = defineOperation({
  payloadSchema: z.object({ credentialId: idSchema, newCredentialId: idSchema, passcode: passcodeSchema }),
  permission: 'manageCredentials',
  async loadRecords(reader, { credentialId }) {
    const credential = await getRecord(reader, 'credentials', credentialId);
    return { credential, location: await loadRoomLocation(reader, credential.roomId) };
  },
  applyRules({ credential, location }, { newCredentialId, passcode }, context) {
    // A move-out or check-in starts the revocation, so this check also stops a reset queued before it.
    if (credential.type !== 'passcode' || isRevocationStarted(credential)) {
      throw createStateConflictError(credential, 'an unrevoked passcode');
    }
    assertNotExpired(credential, context.now);
    const { credentials, passcodes } = createCredentials(
      [{ credentialId: newCredentialId, holderName: credential.holderName, type: 'passcode', passcode }],
      credential,
      location,
      context,
    );
    return {
      subject: describeRoomRecord(credential, credential.holderName),
      created: { credentials },
      updated: { credentials: revokeCredentials([credential], context.now) },
      passcodes,
    };
  },
});
