import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { findVerificationCode } from '../../../dev/server/messageLog';
import { buildCheckInPayload, ID_NUMBER, PASSCODE } from '../../../test/support/payloads';
import { fetchRepairLink } from '../../../test/support/repairPayloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createEmailAddress, createManager, createTestClient } from '../../../test/support/testClient';
import { createServer } from '../createServer';
import { syncDueCredentials } from '../credentials/syncDueCredentials';

const server = setUpTestServer();

/** A second server on the same database, which keeps its log at the most verbose level. */
async function startLoggingServer(overrides = {}) {
  const lines = [];
  const logger = { level: 'trace', stream: { write: (line) => lines.push(line) } };
  const dependencies = { ...server.dependencies, ...overrides };
  const app = createServer(dependencies, { logger });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return {
    manager: createTestClient(url, (await createManager(server.url)).session),
    runWorker: () => syncDueCredentials(dependencies, app.log),
    // Times are removed, because their digits can contain any six-digit code by chance.
    readLog: () => lines.join('').replaceAll(/"(time|elapsedTime|pid)":[\d.]+/g, ''),
  };
}

/** Fails as an HTTP client does, with the request attached to the error. */
async function rejectWithRequest(...request) {
  throw Object.assign(new Error('connection reset'), { config: { data: request } });
}

it('logs a sign-in without its code or token', async () => {
  const { manager, readLog } = await startLoggingServer();
  const email = createEmailAddress();

  await manager.http.post('/auth/code', { email });
  const verificationCode = findVerificationCode(server.messages, email);
  const { data } = await manager.http.post('/auth/verify', { email, verificationCode });

  expect(readLog()).toContain('/auth/verify');
  for (const secret of [verificationCode, data.token, manager.session.token]) expect(readLog()).not.toContain(secret);
});

it('logs a failed SMS without its code', async () => {
  const { manager, readLog } = await startLoggingServer({ smsSender: { send: rejectWithRequest } });

  await manager.http.post('/auth/code', { phone: '13800138000' });

  expect(readLog()).toContain('connection reset');
  expect(readLog()).not.toMatch(/\b\d{6}\b/);
});

it('logs a check-in, a door call and a reveal without the passcode or ID number', async () => {
  const { manager, runWorker, readLog } = await startLoggingServer();

  const { tenantId } = await manager.createTenancy();
  await runWorker();
  await manager.http.post(`/tenants/${tenantId}/reveal-id-number`, {});

  expect(readLog()).toContain('reveal-id-number');
  for (const secret of [PASSCODE, ID_NUMBER, manager.session.token]) expect(readLog()).not.toContain(secret);
});

it('logs a failed door call without the passcode', async () => {
  const doorGateway = { ...server.dependencies.doorGateway, issue: rejectWithRequest };
  const { manager, runWorker, readLog } = await startLoggingServer({ doorGateway });

  await manager.createTenancy();
  await runWorker();

  expect(readLog()).toContain('connection reset');
  expect(readLog()).not.toContain(PASSCODE);
});

it('logs a malformed request without its body', async () => {
  const { manager, readLog } = await startLoggingServer();
  const body = Buffer.from(`{"passcode": ${PASSCODE}, "idNumber": ${ID_NUMBER}}`);

  await manager.http.post('/outbox', body, { headers: { 'content-type': 'application/json' } });

  expect(readLog()).toContain('"statusCode":400');
  for (const secret of [PASSCODE, ID_NUMBER]) expect(readLog()).not.toContain(secret);
});

it('logs a database error without the row or the request', async () => {
  const { manager, readLog } = await startLoggingServer();
  const { roomId } = await manager.createRooms();
  await sql`alter table tenants add constraint always_fails check (false) not valid`.execute(server.database);
  onTestFinished(() => sql`alter table tenants drop constraint always_fails`.execute(server.database));

  await manager.sendEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(readLog()).toContain('always_fails');
  for (const secret of ['Li Na', PASSCODE, ID_NUMBER, manager.session.token]) expect(readLog()).not.toContain(secret);
});

it.each(['', '/unknown'])('logs a request for the tenant link%s without its token', async (suffix) => {
  const { manager, readLog } = await startLoggingServer();
  const { tenancyId } = await manager.createTenancy();
  const token = (await fetchRepairLink(manager, tenancyId)).split('/').at(-1);

  await manager.http.get(`/r/${token}${suffix}`);

  expect(readLog()).not.toContain(token);
});
