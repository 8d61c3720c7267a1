import { randomUUID } from 'node:crypto';

import { CONSENT_VERSION } from '@lintel/domain';

import { buildMoveOutPayload, buildPasscodeRequest, PASSCODE } from '../../support/payloads';
import { createManager } from '../../support/testClient';
import { createJpeg } from './createJpeg';

export const NEW_PASSCODE = '715039';

export async function uploadPhoto(client, bytes, { id = randomUUID(), contentType = 'image/jpeg' } = {}) {
  const { status, data } = await client.http.put(`/photos/${id}`, bytes, { headers: { 'content-type': contentType } });
  return { id, status, data };
}

export function buildBiometricRequest(type, facePhotoRef?) {
  return { credentialId: randomUUID(), holderName: 'Li Na', type, consentVersion: CONSENT_VERSION, facePhotoRef };
}

async function createRequest(manager, type) {
  if (type === 'passcode') return buildPasscodeRequest();
  const photo = type === 'face' ? await uploadPhoto(manager, await createJpeg()) : undefined;
  return buildBiometricRequest(type, photo?.id);
}

/** A pending credential of a tenant in a new organisation. */
export async function createTestCredential(server, type = 'passcode', leaseOverrides = {}) {
  const manager = await createManager(server.url);
  const request = await createRequest(manager, type);
  const ids = await manager.createTenancy({ credentials: [request], ...leaseOverrides });
  const { credentialId, tenancyId, roomId } = ids;
  const pullRecord = () => manager.pullRecord('credentials', credentialId);

  return {
    ...ids,
    manager,
    facePhotoRef: request.facePhotoRef,
    pullRecord,
    readRow: () =>
      server.database.selectFrom('credentials').selectAll().where('id', '=', credentialId).executeTakeFirst(),
    isUnlocked: ({ passcode = PASSCODE, at = server.getNow() } = {}) => server.door.isUnlocked(roomId, passcode, at),
    listHeldEntries: () =>
      server.door.listEntries().filter(({ address, access }) => address.roomId === roomId && access),
    moveOutTenant: () => manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId)),
    retrySync: (fields = {}) => manager.applyEdit('retryCredential', { credentialId, ...fields }),
    updateTenancy: (fields) => manager.applyEdit('updateTenancy', { tenancyId, ...fields }),
    /** Advances the clock to each next try, and runs the worker with that try's response mode. */
    async runTries(...responseModes) {
      for (const responseMode of responseModes) {
        const { nextAttemptAt } = await pullRecord();
        if (!nextAttemptAt) throw new Error(`credential ${credentialId} has no try left for mode ${responseMode}`);
        server.advanceTime(Math.max(0, Date.parse(nextAttemptAt) - Date.parse(server.getNow())) / 1000);
        server.door.settings.responseMode = responseMode;
        await server.runWorker();
      }
    },
  };
}
