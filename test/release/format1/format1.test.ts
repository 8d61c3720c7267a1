// database.sql and phoneStorage.json are what version 1.0.0 stored. They must never be regenerated.
import { readFile } from 'node:fs/promises';

import pg from 'pg';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { selectTable } from '@/redux/selectors';
import { loadStoredSession } from '@/services/sessionStorage';
import { openMemberSession } from '@/services/sync/openMemberSession';

import { createDatabaseIfMissing, dropDatabase } from '../../../dev/database';
import { createDevServer } from '../../../dev/server/createDevServer';
import { syncDueCredentials } from '../../../server/src/credentials/syncDueCredentials';
import { createMemoryStorage } from '../../support/createMemoryStorage';
import { createTestClient } from '../../support/testClient';
import { createTestDatabaseUrl } from '../../support/testDatabase';
import phoneStorage from './phoneStorage.json';

const NOW = '2027-01-10T04:00:00.000Z';
let databaseUrl, server, manager, phone;

async function restoreDatabase() {
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL('database.sql', import.meta.url), 'utf8'));
  await client.end();
}

function restorePhoneStorage() {
  const storage = createMemoryStorage();
  for (const [store, values] of Object.entries(phoneStorage)) {
    for (const [key, value] of Object.entries(values)) {
      storage[store].set(key, store === 'storedFiles' ? Buffer.from(value, 'base64') : value);
    }
  }
  return storage;
}

beforeEach(async () => {
  databaseUrl = createTestDatabaseUrl();
  await restoreDatabase();
  server = await createDevServer({ databaseUrl, publicUrl: '', clock: { getNow: () => NOW } });
  const apiBaseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const storage = restorePhoneStorage();
  const session = await loadStoredSession(storage.secureStorage);
  manager = createTestClient(apiBaseUrl, session);
  phone = await openMemberSession({ ...storage, apiBaseUrl }, session);
});

afterEach(async () => {
  await phone.close();
  await server.app.close();
  await dropDatabase(databaseUrl);
});

async function isUnlockedAfterWorkerRun(roomNumber, passcode) {
  await syncDueCredentials(server.dependencies, server.app.log);
  const room = (await manager.pullRecords()).rooms.find(({ number }) => number === roomNumber);
  return server.door.isUnlocked(room.id, passcode, NOW);
}

it('serves every record of the database to its stored token', async () => {
  const recordCounts = Object.entries(await manager.pullRecords()).map(([table, records]) => [table, records.length]);

  expect(Object.fromEntries(recordCounts)).toMatchObject({
    members: 2,
    communities: 1,
    buildings: 1,
    rooms: 4,
    tenants: 2,
    tenancies: 2,
    credentials: 2,
    repairTickets: 1,
    repairEvents: 2,
    repairNotes: 1,
    notifications: 1,
  });
});

it('decrypts a stored ID number', async () => {
  const [tenant] = (await manager.pullRecords()).tenants;

  const { data } = await manager.http.post(`/tenants/${tenant.id}/reveal-id-number`, {});

  expect(data.idNumber).toBe('11010519491231002X');
});

it('issues a passcode that was pending', async () => {
  expect(await isUnlockedAfterWorkerRun('102', '730518')).toBe(true);
});

it("shows the phone's cached and queued tenants without a request", () => {
  const names = selectTable(phone.store.getState(), 'tenants').map(({ name }) => name);

  expect(names.sort()).toEqual(['Li Na', 'Zhang Min', '阿依古丽·买买提']);
});

it("sends the phone's queued edits and keeps its rejected one", async () => {
  await phone.syncNow();

  expect(phone.store.getState().replica.items).toMatchObject([
    { status: 'rejected', payload: { tenant: { name: 'Wang Hao' } } },
  ]);
  expect(await isUnlockedAfterWorkerRun('103', '596073')).toBe(true);
});
