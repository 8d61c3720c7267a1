import { describe, expect, it, vi } from 'vitest';

import { createTestCredential, NEW_PASSCODE } from './support/createTestCredential';
import { setUpDoorServer } from './support/setUpDoorServer';

const server = setUpDoorServer();

describe('a retry at a new address after door_not_found', () => {
  async function createMovedCredential(...firstResponseModes) {
    const credential = await createTestCredential(server);
    await credential.runTries(...firstResponseModes, 'door_not_found');
    await credential.manager.applyEdit('updateBuilding', { buildingId: credential.buildingId, gatewayId: 'GW-2' });
    await credential.retrySync({ passcode: NEW_PASSCODE });
    await credential.runTries('confirm');
    return credential;
  }

  function removeFormerDoor() {
    const { revoke } = server.door.gateway;
    vi.spyOn(server.door.gateway, 'revoke').mockImplementation(async (request) =>
      request.address.gatewayId === 'GW-2' ? revoke(request) : { status: 'refused', reason: 'door_not_found' },
    );
  }

  it('issues at the new address', async () => {
    const credential = await createMovedCredential();

    expect(credential.listHeldEntries()).toMatchObject([{ address: { gatewayId: 'GW-2' } }]);
  });

  it('revokes at both addresses when a reply from the former one was lost', async () => {
    const credential = await createMovedCredential('lost_reply');

    await credential.moveOutTenant();
    await credential.runTries('confirm');

    expect(credential.listHeldEntries()).toEqual([]);
  });

  it('stays revoking while the former address may hold the credential', async () => {
    const credential = await createMovedCredential('lost_reply');
    removeFormerDoor();

    await credential.moveOutTenant();
    await credential.runTries('confirm');

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoking', lastError: 'door_not_found' });
    expect(credential.isUnlocked({ passcode: NEW_PASSCODE })).toBe(false);
  });

  it('does not wait for a former address that refused every call', async () => {
    const credential = await createMovedCredential();
    removeFormerDoor();

    await credential.moveOutTenant();
    await credential.runTries('confirm');

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoked' });
  });

  it('removes the credential from the former address when the lease is shortened', async () => {
    const credential = await createMovedCredential('lost_reply');

    await credential.updateTenancy({ endDate: '2027-06-30' });
    await credential.runTries('confirm');

    expect(credential.listHeldEntries()).toMatchObject([
      { address: { gatewayId: 'GW-2' }, access: { validTo: '2027-06-30T16:00:00.000Z' } },
    ]);
  });
});
