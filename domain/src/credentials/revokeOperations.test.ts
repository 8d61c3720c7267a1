import { describe, expect, it } from 'vitest';

import { createMemoryCredential } from '../../../test/support/createMemoryCredential';
import { buildFaceRequest } from '../../../test/support/credentialFactories';

describe('revokeCredential', () => {
  it.each(['pending', 'enrolling', 'active', 'failed'])('starts the revocation in state %s', async (state) => {
    const { runOperation, getCredential } = await createMemoryCredential({ state });

    await runOperation('revokeCredential');

    expect(getCredential()).toMatchObject({ state: 'revoking', revision: 2, nextAttemptAt: expect.any(String) });
  });

  it.each(['revoking', 'revoked'])('changes nothing in state %s', async (state) => {
    const { runOperation } = await createMemoryCredential({ state });

    expect((await runOperation('revokeCredential')).updated.credentials).toEqual([]);
  });

  it('drops the reference to the face photo', async () => {
    const { runOperation, getCredential } = await createMemoryCredential({ state: 'failed' }, buildFaceRequest());

    await runOperation('revokeCredential');

    expect(getCredential().facePhotoRef).toBeNull();
  });
});

describe('recordCredentialRemoved', () => {
  it('ends the revocation under the name of the manager', async () => {
    const { organisation, runOperation, getCredential } = await createMemoryCredential({ state: 'revoking' });

    await runOperation('recordCredentialRemoved');

    expect(getCredential()).toMatchObject({ state: 'revoked', removedByMemberId: organisation.manager.id });
  });

  it('keeps a confirmation that the door gave first', async () => {
    const { runOperation, getCredential } = await createMemoryCredential({ state: 'revoked' });

    await runOperation('recordCredentialRemoved');

    expect(getCredential().removedByMemberId).toBeNull();
  });

  it('rejects a credential whose revocation has not started', async () => {
    const { runOperation } = await createMemoryCredential({ state: 'active' });

    await expect(runOperation('recordCredentialRemoved')).rejects.toMatchObject({
      errorCode: 'credential_state_conflict',
    });
  });
});

it.each(['revokeCredential', 'recordCredentialRemoved'])('%s rejects staff', async (op) => {
  const { organisation, runOperation } = await createMemoryCredential({ state: 'revoking' });
  const member = { ...organisation.manager, role: 'staff' };

  await expect(runOperation(op, {}, { member })).rejects.toMatchObject({ errorCode: 'forbidden' });
});
