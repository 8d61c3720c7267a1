import { z } from 'zod';

import type { Credential, Timestamp } from '../entities';
import { DomainError } from '../errors';
import { idSchema } from '../input/fieldSchemas';
import { defineOperation, describeRoomRecord, type RecordChanges } from '../operations/defineOperation';
import { getRecord } from '../operations/recordReader';
import { loadRoomLocation, type RoomLocation } from '../properties/roomLocation';
import { getDoorAddress } from './createCredential';
import { createStateConflictError, isValidityUnconfirmed, scheduleDoorCall } from './credentialState';
import { passcodeSchema } from './passcode';
import { assertNotExpired } from './validity';

const payloadSchema = z.object({
  credentialId: idSchema,
  passcode: passcodeSchema.optional(),
  facePhotoRef: idSchema.optional(),
});

function reissueCredential(
  failedCredential: Credential,
  location: RoomLocation,
  { credentialId, passcode, facePhotoRef }: z.output<typeof payloadSchema>,
  now: Timestamp,
): RecordChanges {
  assertNotExpired(failedCredential, now);
  const credential: Credential = {
    ...scheduleDoorCall(failedCredential, now),
    state: 'pending',
    // After any other failure the first door may hold the credential, so its address must stay.
    ...(failedCredential.lastError === 'door_not_found' && getDoorAddress(location)),
  };
  if (credential.type === 'passcode') {
    if (!passcode)
      throw new DomainError('passcode_required', `passcode is required to retry credential ${credentialId}`);
    return {
      updated: { credentials: [{ ...credential, needsReset: false }] },
      passcodes: [{ credentialId, passcode }],
    };
  }
  if (credential.type === 'face' && facePhotoRef) {
    return {
      updated: { credentials: [{ ...credential, facePhotoRef }] },
      attachedPhotos: [{ photoId: facePhotoRef, kind: 'face', communityId: credential.communityId }],
    };
  }
  return { updated: { credentials: [credential] } };
}

/** Puts a failed credential back to pending, or makes an unconfirmed change try now. */
export const retryCredential = defineOperation({
  payloadSchema,
  permission: 'retryCredential',
  async loadRecords(reader, { credentialId }) {
    const credential = await getRecord(reader, 'credentials', credentialId);
    // A revoking credential can belong to a deleted room, which has no location.
    const location = credential.state === 'failed' ? await loadRoomLocation(reader, credential.roomId) : null;
    return { credential, location };
  },
  applyRules({ credential, location }, payload, { now }) {
    const subject = describeRoomRecord(credential, credential.holderName);
    if (location) return { subject, ...reissueCredential(credential, location, payload, now) };
    // The member must learn that the passcode or photo in this payload will never reach the door.
    if (payload.passcode ?? payload.facePhotoRef) throw createStateConflictError(credential, 'a failed credential');
    const isRetrying = credential.state === 'revoking' || isValidityUnconfirmed(credential);
    return { subject, updated: { credentials: isRetrying ? [{ ...credential, nextAttemptAt: now }] : [] } };
  },
});
