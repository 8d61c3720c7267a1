import { isRevocationUnconfirmed, isValidityUnconfirmed } from '@lintel/domain';
import { describe, expect, it, vi } from 'vitest';

import { createTestCredential } from './support/createTestCredential';
import { setUpDoorServer, startAnotherWorker, startBlockedIssue } from './support/setUpDoorServer';

const server = setUpDoorServer();

const AFTER_SHORTENED_LEASE = '2027-07-15T00:00:00.000Z';

function repeatMode(responseMode, tryCount) {
  return Array(tryCount).fill(responseMode);
}

describe('issue', () => {
  it('ends active, with one code on the door, when the first reply is lost', async () => {
    const credential = await createTestCredential(server);

    await credential.runTries('lost_reply', 'confirm');

    expect(await credential.pullRecord()).toMatchObject({ state: 'active', lastError: null });
    expect(credential.listHeldEntries()).toHaveLength(1);
  });

  it.each([
    ['passcode', 'duplicate_passcode', 'duplicate_passcode'],
    ['passcode', 'capacity_exceeded', 'capacity_exceeded'],
    ['passcode', 'reject', 'refused'],
    ['fingerprint', 'door_not_found', 'door_not_found'],
    ['face', 'no_face', 'no_face'],
  ])('fails a %s after one try in mode %s', async (type, responseMode, lastError) => {
    const credential = await createTestCredential(server, type);

    await credential.runTries(responseMode);

    expect(await credential.pullRecord()).toMatchObject({
      state: 'failed',
      attempts: 1,
      lastError,
      nextAttemptAt: null,
    });
  });

  it('makes tries 3 to 5 after a restart that follows try 2', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('timeout', 'timeout');
    vi.spyOn(server, 'runWorker').mockImplementation(await startAnotherWorker(server));
    const issueSpy = vi.spyOn(server.door.gateway, 'issue');

    await credential.runTries(...repeatMode('timeout', 3));

    expect(issueSpy).toHaveBeenCalledTimes(3);
    expect(await credential.pullRecord()).toMatchObject({ state: 'failed', attempts: 5, lastError: 'timeout' });
  });
});

describe('move-out', () => {
  it.each(['timeout', 'reject', 'door_not_found'])('stays revoking, with the alert, in mode %s', async (mode) => {
    const credential = await createTestCredential(server);
    await credential.runTries('confirm');
    await credential.moveOutTenant();

    await credential.runTries(...repeatMode(mode, 12));

    const record = await credential.pullRecord();
    expect(record).toMatchObject({ state: 'revoking', attempts: 12, nextAttemptAt: expect.any(String) });
    expect(isRevocationUnconfirmed(record)).toBe(true);
  });

  it('ends revoked when the issue is still in flight', async () => {
    const credential = await createTestCredential(server);
    const { finishRun } = await startBlockedIssue(server);

    await credential.moveOutTenant();
    await finishRun();
    await server.runWorker();

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoked' });
    expect(credential.isUnlocked()).toBe(false);
  });

  it('ends revoked when the issue reaches the door after the revocation', async () => {
    const credential = await createTestCredential(server);
    const { finishRun } = await startBlockedIssue(server);
    await credential.moveOutTenant();
    server.advanceTime(60);
    await server.runWorker();

    await finishRun();

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoked' });
    expect(credential.isUnlocked()).toBe(false);
  });

  it('removes a failed passcode that the door applied without a reply', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries(...repeatMode('lost_reply', 5));

    await credential.moveOutTenant();
    await credential.runTries('confirm');

    expect(credential.isUnlocked()).toBe(false);
  });

  it('ends revoked when the address has never had a door', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('door_not_found');

    await credential.moveOutTenant();
    await credential.runTries('door_not_found');

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoked' });
  });

  it('revokes at the address of the issue after the building is edited', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('confirm');
    await credential.manager.applyEdit('updateBuilding', { buildingId: credential.buildingId, gatewayId: 'GW-2' });

    await credential.moveOutTenant();
    await credential.runTries('confirm');

    expect(credential.listHeldEntries()).toEqual([]);
  });
});

describe('lease dates', () => {
  it.each([
    ['2027-08-12T15:59:59.000Z', true],
    ['2027-08-12T16:00:00.000Z', false],
  ])('for a lease that ends 2027-08-12 in Asia/Shanghai, isUnlocked at %s is %s', async (at, expected) => {
    const credential = await createTestCredential(server, 'passcode', { endDate: '2027-08-12' });

    await credential.runTries('confirm');

    expect(credential.isUnlocked({ at })).toBe(expected);
  });

  it('opens with the same code after the old end date once the lease is renewed', async () => {
    const credential = await createTestCredential(server, 'passcode', { endDate: '2027-08-12' });
    await credential.runTries('confirm');

    await credential.manager.applyEdit('renewLease', {
      tenancyId: credential.tenancyId,
      endDate: '2028-08-12',
      rent: 1,
    });
    await credential.runTries('confirm');

    expect(credential.isUnlocked({ at: '2028-08-12T15:59:59.000Z' })).toBe(true);
    expect(credential.isUnlocked({ at: '2028-08-12T16:00:00.000Z' })).toBe(false);
  });

  it('keeps retrying the new dates of an active credential past five tries', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('confirm');
    await credential.updateTenancy({ endDate: '2027-06-30' });

    await credential.runTries(...repeatMode('timeout', 8));

    expect(isValidityUnconfirmed(await credential.pullRecord())).toBe(true);
  });

  it('takes a shortened lease to a door that holds a credential which failed by timeout', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries(...repeatMode('lost_reply', 5));

    await credential.updateTenancy({ endDate: '2027-06-30' });
    await credential.runTries('confirm');

    expect(credential.isUnlocked({ at: AFTER_SHORTENED_LEASE })).toBe(false);
  });

  it.each([
    ['five timeouts', repeatMode('timeout', 5)],
    ['a refusal', ['capacity_exceeded']],
  ])('revokes the old dates when the issue with a shortened lease ends in %s', async (_name, responseModes) => {
    const credential = await createTestCredential(server);
    await credential.runTries('lost_reply');
    await credential.updateTenancy({ endDate: '2027-06-30' });

    await credential.runTries(...responseModes, 'confirm');

    expect(await credential.pullRecord()).toMatchObject({ state: 'revoked' });
    expect(credential.isUnlocked({ at: AFTER_SHORTENED_LEASE })).toBe(false);
  });

  it('leaves a credential failed when the dates that the door may hold lie inside the lease', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('lost_reply');
    await credential.updateTenancy({ endDate: '2028-06-30' });

    await credential.runTries('capacity_exceeded');

    expect(await credential.pullRecord()).toMatchObject({ state: 'failed' });
  });
});
