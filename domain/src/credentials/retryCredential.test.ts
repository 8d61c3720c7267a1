import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createMemoryCredential } from '../../../test/support/createMemoryCredential';
import { buildFaceRequest } from '../../../test/support/credentialFactories';

const NOW = '2027-01-09T05:00:00.000Z';
const FAILED_FIELDS = { state: 'failed', lastError: 'timeout', attempts: 5 };
const NEW_PASSCODE = { passcode: '715039' };

it('puts a failed passcode back to pending with the new passcode', async () => {
  const { runOperation, getCredential } = await createMemoryCredential(FAILED_FIELDS);

  const { passcodes } = await runOperation('retryCredential', NEW_PASSCODE);

  expect(getCredential()).toMatchObject({ state: 'pending', attempts: 0, lastError: null, revision: 2 });
  expect(passcodes).toMatchObject([NEW_PASSCODE]);
});

it('rejects a failed passcode without a new one', async () => {
  const { runOperation } = await createMemoryCredential(FAILED_FIELDS);

  await expect(runOperation('retryCredential')).rejects.toMatchObject({ errorCode: 'passcode_required' });
});

it('rejects a failed credential whose period has ended', async () => {
  const { runOperation } = await createMemoryCredential({ ...FAILED_FIELDS, validTo: NOW });

  await expect(runOperation('retryCredential', NEW_PASSCODE, { now: NOW })).rejects.toMatchObject({
    errorCode: 'validity_expired',
  });
});

it('replaces the photo of a failed face', async () => {
  const { runOperation, getCredential } = await createMemoryCredential(FAILED_FIELDS, buildFaceRequest());
  const facePhotoRef = randomUUID();

  const { attachedPhotos } = await runOperation('retryCredential', { facePhotoRef });

  expect(getCredential()).toMatchObject({ state: 'pending', facePhotoRef });
  expect(attachedPhotos).toMatchObject([{ photoId: facePhotoRef, kind: 'face' }]);
});

it.each([
  ['door_not_found', 'new-gateway'],
  ['timeout', 'old-gateway'],
])('after %s, addresses %s', async (lastError, expectedGatewayId) => {
  const { organisation, runOperation, getCredential } = await createMemoryCredential({
    ...FAILED_FIELDS,
    lastError,
    doorGatewayId: 'old-gateway',
  });
  await organisation.runOperation('updateBuilding', { buildingId: organisation.buildingId, gatewayId: 'new-gateway' });

  await runOperation('retryCredential', NEW_PASSCODE);

  expect(getCredential().doorGatewayId).toBe(expectedGatewayId);
});

it.each(['revoking', 'active'])('makes the unconfirmed change of a credential in state %s due now', async (state) => {
  const { runOperation, getCredential } = await createMemoryCredential({
    state,
    attempts: 3,
    nextAttemptAt: '2027-01-09T05:04:00.000Z',
  });

  await runOperation('retryCredential', {}, { now: NOW });

  expect(getCredential()).toMatchObject({ state, attempts: 3, nextAttemptAt: NOW });
});

it.each(['pending', 'active', 'revoking', 'revoked'])('rejects a new passcode in state %s', async (state) => {
  const { runOperation } = await createMemoryCredential({ state });

  await expect(runOperation('retryCredential', NEW_PASSCODE)).rejects.toMatchObject({
    errorCode: 'credential_state_conflict',
  });
});
