import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestCredential } from '../../../test/door/support/createTestCredential';
import { setUpDoorServer } from '../../../test/door/support/setUpDoorServer';
import { createWebhookSecret } from '../../../test/door/support/startDoorBridge';
import { buildEnrolmentEvent } from '../../../test/doorStandIn';
import { signWebhook } from '../adapters/signedWebhook';

const server = setUpDoorServer();

/** Returns the credential after one door call, and the event for that call. */
async function startEnrolment({ type = 'fingerprint', responseMode = 'confirm' } = {}) {
  const credential = await createTestCredential(server, type);
  await credential.runTries(responseMode);
  const entry = server.door.listEntries().find(({ credentialId }) => credentialId === credential.credentialId);
  return { credential, event: buildEnrolmentEvent(entry) };
}

function signEvent(event, sentAt?) {
  return signWebhook(server.dependencies.doorEventSecret, event, sentAt);
}

function postEvent(request) {
  return server.app.inject({ method: 'POST', url: '/door/events', ...request });
}

function readTables() {
  const readTable = (table) => server.database.selectFrom(table).selectAll().orderBy('id').execute();
  return Promise.all(['organisations', 'credentials'].map(readTable));
}

async function expectRefusedWithoutChange(request, expectedStatus) {
  const tablesBefore = await readTables();
  expect((await postEvent(request)).statusCode).toBe(expectedStatus);
  expect(await readTables()).toEqual(tablesBefore);
}

describe('a signed event', () => {
  it('activates an enrolling credential', async () => {
    const { credential, event } = await startEnrolment();

    const response = await postEvent(signEvent(event));

    expect(response.statusCode).toBe(204);
    expect(await credential.pullRecord()).toMatchObject({ state: 'active', enrolmentDeadline: null });
  });

  it('activates a credential that is pending because the reply was lost', async () => {
    const { credential, event } = await startEnrolment({ responseMode: 'lost_reply' });

    await postEvent(signEvent(event));

    expect(await credential.pullRecord()).toMatchObject({ state: 'active', lastError: null, nextAttemptAt: null });
  });

  it('is what the dev console sends', async () => {
    const { credential } = await startEnrolment();

    await credential.manager.http.post('/dev/door/fingerprint', { credentialId: credential.credentialId });

    expect(await credential.pullRecord()).toMatchObject({ state: 'active' });
  });
});

describe('refuses, and changes nothing for,', () => {
  it.each([
    ['no signature', (event) => ({ body: event })],
    ['the signature of another secret', (event) => signWebhook(createWebhookSecret(), event)],
    [
      'the signature of another body',
      (event) => ({ ...signEvent({ ...event, data: {} }), body: JSON.stringify(event) }),
    ],
    ['a timestamp that is six minutes old', (event) => signEvent(event, new Date(Date.now() - 6 * 60_000))],
  ])('an event with %s', async (_name, buildRequest) => {
    const { event } = await startEnrolment();

    await expectRefusedWithoutChange(buildRequest(event), 401);
  });

  it('a request without a body', async () => {
    await expectRefusedWithoutChange({}, 400);
  });

  it('an event of an unknown type', async () => {
    const { event } = await startEnrolment();

    await expectRefusedWithoutChange(signEvent({ ...event, type: 'door.opened' }), 400);
  });

  it.each(['orgId', 'siteId', 'gatewayId', 'roomId'])('an event with another %s', async (field) => {
    const { event } = await startEnrolment();
    const address = { ...event.data.address, [field]: randomUUID() };

    await expectRefusedWithoutChange(signEvent(buildEnrolmentEvent({ ...event.data, address })), 404);
  });

  it('a replay of an accepted event', async () => {
    const request = signEvent((await startEnrolment()).event);
    await postEvent(request);

    await expectRefusedWithoutChange(request, 409);
  });

  it('an event of an earlier enrolment after a retry', async () => {
    const { credential, event } = await startEnrolment();
    server.advanceTime(1800);
    await server.runWorker();
    await credential.retrySync();
    await server.runWorker();

    await expectRefusedWithoutChange(signEvent(event), 409);
  });

  it('an event at the deadline, before the worker has failed the credential', async () => {
    const { event } = await startEnrolment();
    server.advanceTime(1800);

    await expectRefusedWithoutChange(signEvent(event), 409);
  });

  it.each(['timeout', 'confirm'])('an event after a revocation in mode %s', async (responseMode) => {
    const { credential, event } = await startEnrolment();
    await credential.moveOutTenant();
    await credential.runTries(responseMode);
    const { revision } = await credential.pullRecord();

    await expectRefusedWithoutChange(signEvent(buildEnrolmentEvent({ ...event.data, revision })), 409);
  });

  it('an event for a pending passcode', async () => {
    const { event } = await startEnrolment({ type: 'passcode', responseMode: 'lost_reply' });

    await expectRefusedWithoutChange(signEvent(event), 409);
  });
});
