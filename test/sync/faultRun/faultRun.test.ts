import { setTimeout as sleep } from 'node:timers/promises';

import { TABLE_NAMES } from '@lintel/domain';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { selectRejectedItems, selectTable } from '@/redux/selectors';

import { upsertUser } from '../../../server/src/auth/accounts';
import { createSession } from '../../../server/src/auth/sessions';
import { systemClock } from '../../../server/src/clock';
import { connectDatabase } from '../../../server/src/database/connectDatabase';
import { createOrganisation } from '../../../server/src/organisations/createOrganisation';
import { changeOrganisation } from '../../../server/src/records/changeOrganisation';
import { addMember } from '../../../server/src/staff/addMember';
import { createProductionHarness } from '../../release/productionServerProcess';
import { createRandom } from '../../support/createRandom';
import { createEmailAddress, createTestClient } from '../../support/testClient';
import { startFaultyPhone } from './startFaultyPhone';

const { startExternalServices, startServer } = createProductionHarness(onTestFinished);

const SEED = process.env.FAULT_RUN_SEED ?? '1';
const EDIT_COUNT = Number(process.env.FAULT_RUN_EDITS ?? 300);
const ORGANISATION_COUNT = 4;
const ROLES = ['manager', 'manager', 'manager', 'staff', 'staff'];
const TIMEOUT_MS = 180_000 + EDIT_COUNT * 300;

/** Returns the sessions of five members. The staff see one of the organisation's two communities. */
async function createMembers(database, serverUrl) {
  const dependencies = { database, clock: systemClock };
  const owner = await upsertUser(dependencies, createEmailAddress());
  const { orgId, id } = await createOrganisation(dependencies, owner, { name: 'Anju', timeZone: 'Asia/Shanghai' });
  const client = createTestClient(serverUrl, await createSession(dependencies, owner, { orgId, memberId: id }));
  const { communityId } = await client.createRooms(['101', '102', '103']);
  await client.createRooms(['101', '102', '103']);
  return Promise.all(
    ROLES.map(async (role) => {
      const user = await upsertUser(dependencies, createEmailAddress());
      const fields = { userId: user.id, displayName: role, role, communityIds: [communityId] };
      const member = await changeOrganisation(database, orgId, (change) => addMember(change, fields));
      return createSession(dependencies, user, { orgId, memberId: member.id });
    }),
  );
}

async function killAndRestartServer(servers, index, settings) {
  const { childProcess, exit, url } = servers[index];
  childProcess.kill('SIGKILL');
  const { exitCode, stderr } = await exit;
  if (exitCode !== null) throw new Error(`server ${index} had crashed before SIGKILL: ${stderr}`);
  servers[index] = await startServer({ ...settings, PORT: new URL(url).port });
}

function dropServerConnections(database) {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'faulty-server'
  `.execute(database);
}

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

async function expectEachEditAppliedOnceOrRejected(database, phone) {
  const { memberId } = phone.credentials;
  const state = phone.session.store.getState();
  const appliedItems = await database
    .selectFrom('outboxOutcomes')
    .select('id')
    .where('memberId', '=', memberId)
    .where('error', 'is', null)
    .execute();
  const auditEvents = await database.selectFrom('auditEvents').select('id').where('memberId', '=', memberId).execute();

  expect(state.replica.items).toEqual(selectRejectedItems(state));
  expect([...appliedItems, ...state.replica.items].map(({ id }) => id).sort()).toEqual(phone.confirmedItemIds.sort());
  expect(auditEvents).toHaveLength(appliedItems.length);
}

async function expectStoredCacheToEqualServer(serverUrl, phone) {
  const serverRecords = await createTestClient(serverUrl, phone.credentials).pullRecords();
  for (const table of TABLE_NAMES) {
    expect(sortById(selectTable(phone.session.store.getState(), table))).toEqual(sortById(serverRecords[table]));
  }
}

async function expectDoorToMatchCredentials(database, door) {
  const activeCredentials = await database
    .selectFrom('credentials')
    .select(['id', 'validTo'])
    .where('state', '=', 'active')
    .execute();
  const doorAccess = door
    .listEntries()
    .flatMap(({ credentialId, access }) => (access ? [{ id: credentialId, validTo: access.validTo }] : []));

  expect(activeCredentials).not.toHaveLength(0);
  expect(sortById(doorAccess)).toEqual(sortById(activeCredentials));
}

it(
  `loses and doubles none of ${EDIT_COUNT} edits under faults, from seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async ({ signal }) => {
    const random = createRandom(SEED);
    const services = await startExternalServices();
    const settings = { ...services.settings, PGAPPNAME: 'faulty-server' };
    const servers = await Promise.all([startServer(settings), startServer(settings)]);
    const database = await connectDatabase(settings.DATABASE_URL);
    onTestFinished(() => database.destroy());
    const sessions = await Promise.all(
      Array.from({ length: ORGANISATION_COUNT }, () => createMembers(database, servers[0].url)),
    );
    const phones = await Promise.all(
      sessions
        .flat()
        .map((session, index) => startFaultyPhone(servers[index % 2].url, session, createRandom(`${SEED}:${index}`))),
    );
    const syncPhones = () => Promise.all(phones.map((phone) => phone.session.syncNow()));

    let isEditing = true;
    let faultCount = 0;
    const editing = Promise.all(phones.map((phone) => phone.makeRandomEdits(EDIT_COUNT / phones.length))).finally(
      () => (isEditing = false),
    );
    for (; isEditing && !signal.aborted; faultCount++) {
      await sleep(random.pickInteger(300, 2000));
      if (faultCount % 2 === 0) await killAndRestartServer(servers, random.pickInteger(0, 1), settings);
      else await dropServerConnections(database);
    }
    await editing;

    const listConnections = () => phones.map((phone) => phone.session.store.getState().syncStatus.connection);
    await expect
      .poll(() => syncPhones().then(listConnections), { timeout: 60_000 })
      .toEqual(phones.map(() => 'online'));
    // The claims of killed workers are expired here, instead of waiting a minute for that.
    await database.updateTable('credentials').set({ lockedUntil: null }).where('lockedUntil', 'is not', null).execute();
    const dueCredentials = database.selectFrom('credentials').select('id').where('nextAttemptAt', 'is not', null);
    await expect.poll(() => dueCredentials.execute(), { timeout: 60_000 }).toEqual([]);
    await syncPhones();

    for (const phone of phones) {
      await phone.restartApp();
      await expectEachEditAppliedOnceOrRejected(database, phone);
      await expectStoredCacheToEqualServer(servers[0].url, phone);
    }
    await expectDoorToMatchCredentials(database, services.door);
    const sumOverPhones = (getCount) => phones.reduce((sum, phone) => sum + getCount(phone), 0);
    console.log({
      editCount: sumOverPhones((phone) => phone.confirmedItemIds.length),
      rejectedCount: sumOverPhones((phone) => selectRejectedItems(phone.session.store.getState()).length),
      appKillCount: sumOverPhones((phone) => phone.restartCount),
      serverFaultCount: faultCount,
    });
  },
);
