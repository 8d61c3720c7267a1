import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createJpeg } from '../../../test/door/support/createJpeg';
import { createTestCredential, NEW_PASSCODE, uploadPhoto } from '../../../test/door/support/createTestCredential';
import { setUpDoorServer } from '../../../test/door/support/setUpDoorServer';
import { buildPasscodeRequest, PASSCODE } from '../../../test/support/payloads';

const server = setUpDoorServer();

describe('a passcode that another credential has', () => {
  async function issueSamePasscode({ manager, tenancyId }) {
    const { credentialId } = await manager.applyEdit('issueCredential', buildPasscodeRequest({ tenancyId }));
    return manager.pullRecord('credentials', credentialId);
  }

  it('fails without a door call', async () => {
    const duplicate = await issueSamePasscode(await createTestCredential(server));

    expect(duplicate).toMatchObject({ state: 'failed', lastError: 'duplicate_passcode', nextAttemptAt: null });
  });

  it('marks the other credential for reset', async () => {
    const credential = await createTestCredential(server);

    await issueSamePasscode(credential);

    expect(await credential.pullRecord()).toMatchObject({ state: 'pending', needsReset: true });
  });

  it.each([
    ['timeout', 'failed'],
    ['confirm', 'pending'],
  ])('after a revocation in mode %s is %s', async (responseMode, state) => {
    const credential = await createTestCredential(server);
    await credential.manager.applyEdit('revokeCredential', { credentialId: credential.credentialId });
    await credential.runTries(responseMode);

    expect(await issueSamePasscode(credential)).toMatchObject({ state });
  });

  it('fails only for the later of two credentials in one check-in', async () => {
    const { manager } = await createTestCredential(server);
    const credentials = [buildPasscodeRequest(), buildPasscodeRequest()];

    await manager.createTenancy({ credentials });

    const records = await Promise.all(
      credentials.map(({ credentialId }) => manager.pullRecord('credentials', credentialId)),
    );
    expect(records).toMatchObject([{ state: 'pending' }, { state: 'failed' }]);
  });

  it('is accepted in another community', async () => {
    const { manager } = await createTestCredential(server);

    const { credentialId } = await manager.createTenancy();

    expect(await manager.pullRecord('credentials', credentialId)).toMatchObject({ state: 'pending' });
  });
});

describe('the encrypted passcode', () => {
  it('is kept between tries', async () => {
    const credential = await createTestCredential(server);

    await credential.runTries('timeout');

    const { passcodeCiphertext } = await credential.readRow();
    expect(server.dependencies.secrets.decryptText(passcodeCiphertext)).toBe(PASSCODE);
  });

  it.each([
    ['the door confirms', (credential) => credential.runTries('confirm')],
    ['the door refuses', (credential) => credential.runTries('reject')],
    ['five tries time out', (credential) => credential.runTries(...Array(5).fill('timeout'))],
    ['the tenant moves out', (credential) => credential.moveOutTenant()],
    [
      'it is reset',
      ({ manager, credentialId }) =>
        manager.applyEdit('resetPasscode', { credentialId, newCredentialId: randomUUID(), passcode: NEW_PASSCODE }),
    ],
  ])('is erased when %s', async (_name, leavePending) => {
    const credential = await createTestCredential(server);

    await leavePending(credential);

    expect(await credential.readRow()).toMatchObject({ passcodeCiphertext: null, secretHash: expect.any(String) });
  });
});

describe('the face photo', () => {
  function findPhoto(id) {
    return server.database.selectFrom('photos').select('id').where('id', '=', id).executeTakeFirst();
  }

  it('is sent again on a retry without a retake', async () => {
    const credential = await createTestCredential(server, 'face');
    await credential.runTries('capacity_exceeded');
    const uploadSpy = vi.spyOn(server.door.gateway, 'uploadFace');

    await credential.retrySync();
    await credential.runTries('confirm');

    expect(uploadSpy).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ photo: await createJpeg() }));
  });

  it.each([
    ['the door confirms', (credential) => credential.runTries('confirm')],
    ['the tenant moves out', (credential) => credential.moveOutTenant()],
  ])('is erased when %s', async (_name, leavePending) => {
    const credential = await createTestCredential(server, 'face');

    await leavePending(credential);

    expect(await findPhoto(credential.facePhotoRef)).toBeUndefined();
  });

  it('is replaced by a retake', async () => {
    const credential = await createTestCredential(server, 'face');
    await credential.runTries('no_face');
    const { id } = await uploadPhoto(credential.manager, await createJpeg());

    await credential.retrySync({ facePhotoRef: id });

    expect([await findPhoto(credential.facePhotoRef), await findPhoto(id)]).toEqual([undefined, { id }]);
  });
});
