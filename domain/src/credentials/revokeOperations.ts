import { z } from 'zod';

import { idSchema } from '../input/fieldSchemas';
import { defineOperation, describeRoomRecord } from '../operations/defineOperation';
import { getRecord } from '../operations/recordReader';
import {
  completeRevocation,
  createStateConflictError,
  isRevocationStarted,
  revokeCredentials,
} from './credentialState';

/** Succeeds without a change when the revocation has already started. */
export const revokeCredential = defineOperation({
  payloadSchema: z.object({ credentialId: idSchema }),
  permission: 'manageCredentials',
  loadRecords: (reader, { credentialId }) => getRecord(reader, 'credentials', credentialId),
  applyRules: (credential, _payload, context) => ({
    subject: describeRoomRecord(credential, credential.holderName),
    updated: { credentials: revokeCredentials([credential], context.now) },
  }),
});

/** Ends a revocation that the door cannot confirm, for example after the lock was replaced. */
export const recordCredentialRemoved = defineOperation({
  payloadSchema: z.object({ credentialId: idSchema }),
  permission: 'manageCredentials',
  loadRecords: (reader, { credentialId }) => getRecord(reader, 'credentials', credentialId),
  applyRules(credential, _payload, context) {
    if (!isRevocationStarted(credential)) throw createStateConflictError(credential, 'a revoking credential');
    const removedCredential = { ...completeRevocation(credential, context.now), removedByMemberId: context.member.id };
    return {
      subject: describeRoomRecord(credential, credential.holderName),
      // The door's own confirmation stands if it arrived while this edit was queued.
      updated: { credentials: credential.state === 'revoked' ? [] : [removedCredential] },
    };
  },
});
