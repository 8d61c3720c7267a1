import { expect, it } from 'vitest';

import { buildFaceRequest, FACE_JPEG, pullCredentialState } from '../support/credentialFactories';
import { buildCheckInPayload } from '../support/payloads';
import { setUpSyncClients } from './setUpSyncClients';

const fixture = setUpSyncClients();

async function queueFaceCheckIn() {
  const { phone, roomId } = fixture;
  phone.network.mode = 'offline';
  const request = buildFaceRequest({
    facePhotoRef: await phone.session.photoFiles.savePhoto(new Uint8Array(FACE_JPEG)),
  });
  const payload = await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [request] }));
  return { payload, ...request };
}

async function createRejectedFaceCheckIn() {
  const { phone, manager, roomId } = fixture;
  const checkIn = await queueFaceCheckIn();
  await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));
  await phone.goOnline();
  return { ...checkIn, itemId: phone.listItems()[0].id };
}

function listPhotoIds() {
  return fixture.phone.session.photoFiles.listPhotoIds();
}

it('keeps a queued photo under a path relative to the document directory, which an update may move', async () => {
  const { phone, manager } = fixture;

  const { facePhotoRef } = await queueFaceCheckIn();

  expect([...phone.storage.storedFiles.keys()]).toEqual([`photos/${manager.session.memberId}/${facePhotoRef}.jpg`]);
  expect(JSON.stringify(phone.listItems())).not.toContain('file:');
});

it('uploads a queued photo after a restart that keeps only the documents', async () => {
  const { phone, manager, server } = fixture;
  const { credentialId } = await queueFaceCheckIn();
  await phone.restartApp();

  await phone.goOnline();
  await server.runWorker();

  expect(await pullCredentialState(manager, credentialId)).toBe('active');
});

it('uploads the photo again when the response to its upload is lost', async () => {
  const { phone, manager } = fixture;
  const { credentialId } = await queueFaceCheckIn();
  phone.network.mode = 'loseResponse';
  await phone.session.syncNow();

  await phone.goOnline();

  expect(await pullCredentialState(manager, credentialId)).toBe('pending');
});

it('rejects the item when its photo file is missing', async () => {
  const { phone } = fixture;
  await queueFaceCheckIn();
  phone.storage.storedFiles.clear();

  await phone.goOnline();

  expect(phone.listItems()).toMatchObject([{ rejection: { errorCode: 'photo_not_found' } }]);
});

it('deletes the photo once its item is applied', async () => {
  await queueFaceCheckIn();

  await fixture.phone.goOnline();

  expect(await listPhotoIds()).toEqual([]);
});

it('keeps the photo of a rejected item across a restart', async () => {
  const { facePhotoRef } = await createRejectedFaceCheckIn();

  await fixture.phone.restartApp();

  expect(await listPhotoIds()).toEqual([facePhotoRef]);
});

it('sends the same photo with the correction of a rejected item', async () => {
  const { phone, manager, roomIds } = fixture;
  const { payload, itemId, credentialId, facePhotoRef } = await createRejectedFaceCheckIn();

  await phone.makeEdit('checkInTenant', { ...payload, roomId: roomIds[1] }, itemId);

  expect(await manager.pullRecord('credentials', credentialId)).toMatchObject({ facePhotoRef });
});

it('deletes the photo once its item is discarded', async () => {
  const { itemId } = await createRejectedFaceCheckIn();

  await fixture.phone.session.discardRejectedItem(itemId);

  expect(await listPhotoIds()).toEqual([]);
});

it('deletes the photo of a replaced item at the next start, if its form could not', async () => {
  const { phone, roomIds } = fixture;
  const { payload, itemId } = await createRejectedFaceCheckIn();
  await phone.makeEdit('checkInTenant', { ...payload, roomId: roomIds[1], credentials: [] }, itemId);

  await phone.restartApp();

  expect(await listPhotoIds()).toEqual([]);
});
