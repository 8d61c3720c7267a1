import { readFile } from 'node:fs/promises';

import { isValidityUnconfirmed } from '@lintel/domain';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createTestCredential } from '../../../test/door/support/createTestCredential';
import { setUpDoorServer } from '../../../test/door/support/setUpDoorServer';

const server = setUpDoorServer();
const script = sql.raw(await readFile(new URL('../../afterRestore.sql', import.meta.url), 'utf8'));

/** Returns an active credential, and a request with which a test moves the door ahead of the database. */
async function createActiveCredential() {
  const credential = await createTestCredential(server);
  await credential.runTries('confirm');
  const { access, ...request } = server.door.listEntries().at(-1);
  return { credential, laterRequest: { ...request, validFrom: access.validFrom, revision: 7 } };
}

it('makes a phone replace its cache', async () => {
  const { manager } = await createTestCredential(server);
  const { cursor } = (await manager.http.get('/sync')).data;

  await script.execute(server.database);

  expect((await manager.http.get('/sync', { params: { cursor } })).data.requiresFullSync).toBe(true);
});

it('gives the restored dates to a door that learnt later ones after the backup', async () => {
  const { credential, laterRequest } = await createActiveCredential();
  await server.door.gateway.updateValidity({ ...laterRequest, validTo: '2029-01-01T00:00:00.000Z' });

  await script.execute(server.database);
  await server.runWorker();

  expect(credential.isUnlocked({ at: '2028-06-01T00:00:00.000Z' })).toBe(false);
});

it('shows a credential that was revoked after the backup as unconfirmed, and keeps the door locked', async () => {
  const { credential, laterRequest } = await createActiveCredential();
  await server.door.gateway.revoke(laterRequest);

  await script.execute(server.database);
  await server.runWorker();

  expect(isValidityUnconfirmed(await credential.pullRecord())).toBe(true);
  expect(credential.isUnlocked()).toBe(false);
});

it('lets an open enrolment finish', async () => {
  const credential = await createTestCredential(server, 'fingerprint');
  await credential.runTries('confirm');

  await script.execute(server.database);
  await server.runWorker();
  await credential.manager.http.post('/dev/door/fingerprint', { credentialId: credential.credentialId });

  expect(await credential.pullRecord()).toMatchObject({ state: 'active' });
});
