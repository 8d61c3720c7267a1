import { isValidityUnconfirmed, MAX_ISSUE_ATTEMPTS } from '@lintel/domain';
import { beforeAll, expect, it, vi } from 'vitest';

import { PASSCODE } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';

const AFTER_FIRST_TERM = '2028-01-15T04:00:00.000Z';
const MAX_RETRY_DELAY_SECONDS = 300;

const server = setUpTestServer();
let manager;

beforeAll(async () => {
  manager = await createManager(server.url);
});

/** A lease for 2027, after the first door call for its passcode. */
async function createSyncedTenancy() {
  const tenancy = await manager.createTenancy({ startDate: '2027-01-01', endDate: '2027-12-31' });
  await server.runWorker();
  return tenancy;
}

function renewLease(tenancyId) {
  return manager.applyEdit('renewLease', { tenancyId, endDate: '2028-12-31', rent: 320_000 });
}

it.each([
  [AFTER_FIRST_TERM, true],
  ['2028-12-31T15:59:59.000Z', true],
  ['2028-12-31T16:00:00.000Z', false],
])('after a renewal, the same passcode at %s gives isUnlocked %s', async (timestamp, expected) => {
  const { tenancyId, roomId } = await createSyncedTenancy();

  await renewLease(tenancyId);
  await server.runWorker();

  expect(server.door.isUnlocked(roomId, PASSCODE, timestamp)).toBe(expected);
});

it('makes an expired passcode open the door again when its overdue lease is renewed', async () => {
  const { tenancyId, roomId } = await manager.createTenancy({ startDate: '2026-01-01', endDate: '2026-12-31' });
  await server.runWorker();

  await renewLease(tenancyId);
  await server.runWorker();

  expect(server.door.isUnlocked(roomId, PASSCODE, server.getNow())).toBe(true);
});

it('sends the new dates when the renewal arrives while the issue is in flight', async () => {
  const { tenancyId, roomId } = await manager.createTenancy();
  const { issue } = server.door.gateway;
  vi.spyOn(server.door.gateway, 'issue').mockImplementationOnce(async (request) => {
    await renewLease(tenancyId);
    return issue(request);
  });

  await server.runWorker();
  await server.runWorker();

  expect(server.door.isUnlocked(roomId, PASSCODE, AFTER_FIRST_TERM)).toBe(true);
});

it('sends the new dates with the retry of a passcode that had failed', async () => {
  server.door.settings.responseMode = 'reject';
  const { tenancyId, roomId, credentialId } = await createSyncedTenancy();
  await renewLease(tenancyId);
  server.door.settings.responseMode = 'confirm';

  await manager.applyEdit('retryCredential', { credentialId, passcode: '730518' });
  await server.runWorker();

  expect(server.door.isUnlocked(roomId, '730518', AFTER_FIRST_TERM)).toBe(true);
});

it.each(['timeout', 'reject'])('keeps retrying new dates while the door is in mode %s', async (responseMode) => {
  const { tenancyId, credentialId } = await createSyncedTenancy();
  server.door.settings.responseMode = responseMode;
  const attempts = MAX_ISSUE_ATTEMPTS + 2;

  await renewLease(tenancyId);
  for (let attempt = 0; attempt < attempts; attempt++) {
    await server.runWorker();
    server.advanceTime(MAX_RETRY_DELAY_SECONDS);
  }

  const credential = await manager.pullRecord('credentials', credentialId);
  expect(credential).toMatchObject({ state: 'active', attempts });
  expect(isValidityUnconfirmed(credential)).toBe(true);
});

it('stops opening the door after a corrected, earlier end date', async () => {
  const { tenancyId, roomId } = await createSyncedTenancy();

  await manager.applyEdit('updateTenancy', { tenancyId, endDate: '2027-06-30' });
  await server.runWorker();

  expect(server.door.isUnlocked(roomId, PASSCODE, '2027-06-30T15:59:59.000Z')).toBe(true);
  expect(server.door.isUnlocked(roomId, PASSCODE, '2027-06-30T16:00:00.000Z')).toBe(false);
});

it('adds one term when two phones send the same renewal', async () => {
  const { tenancyId } = await createSyncedTenancy();

  await Promise.allSettled([renewLease(tenancyId), renewLease(tenancyId)]);

  const { previousTerms } = await manager.pullRecord('tenancies', tenancyId);
  expect(previousTerms).toEqual([{ startDate: '2027-01-01', endDate: '2027-12-31', rent: 300_000 }]);
});
