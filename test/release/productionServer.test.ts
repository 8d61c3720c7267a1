import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { Webhook } from 'standardwebhooks';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { findVerificationCode } from '../../dev/server/messageLog';
import { signWebhook } from '../../server/src/adapters/signedWebhook';
import { connectDatabase } from '../../server/src/database/connectDatabase';
import { buildBiometricRequest } from '../door/support/createTestCredential';
import { createWebhookSecret } from '../door/support/startDoorBridge';
import { startHttpServer } from '../door/support/startHttpServer';
import { buildEnrolmentEvent } from '../doorStandIn';
import { buildLedgerRows, buildWorkbook, postWorkbook } from '../support/buildWorkbook';
import { createCurrentTenancy } from '../support/credentialFactories';
import { ID_NUMBER, PASSCODE } from '../support/payloads';
import { moveOutTenant } from '../support/tenancyFactories';
import { createTestClient } from '../support/testClient';
import { buildServer } from './buildServer';
import { createProductionHarness } from './productionServerProcess';

const { spawnServer, startExternalServices, startServer } = createProductionHarness(onTestFinished);

const EMAIL = 'lin@example.com';
const PHONE = '+8613800138000';
const POLL_OPTIONS = { timeout: 20_000 };

let settings, messages, door;

beforeEach(async () => {
  ({ settings, messages, door } = await startExternalServices());
});

async function createManager({ url, http }) {
  await http.post('/auth/code', { email: EMAIL });
  const verificationCode = findVerificationCode(messages, EMAIL);
  const account = createTestClient(url, (await http.post('/auth/verify', { email: EMAIL, verificationCode })).data);
  const { data } = await account.http.post('/organisations', { name: 'Anju', timeZone: 'Asia/Shanghai' });
  return createTestClient(url, data);
}

async function waitForState(manager, credentialId, state) {
  await expect.poll(() => manager.pullRecord('credentials', credentialId), POLL_OPTIONS).toMatchObject({ state });
}

/** Returns the settings of an SMS webhook that passes each verified message to `handleMessage`. */
async function startSmsWebhook(handleMessage) {
  const secret = createWebhookSecret();
  const { url, stop } = await startHttpServer(async (request, response) => {
    await handleMessage(new Webhook(secret).verify(await text(request), request.headers));
    response.writeHead(204).end();
  });
  onTestFinished(stop);
  return { SMS_WEBHOOK_URL: url, SMS_WEBHOOK_SECRET: secret };
}

describe('the built server', () => {
  it('opens the door from check-in until move-out', async () => {
    const manager = await createManager(await startServer(settings));
    const { roomId, tenancyId, credentialId } = await createCurrentTenancy(manager);
    const isUnlocked = () => door.isUnlocked(roomId, PASSCODE, new Date().toISOString());
    await waitForState(manager, credentialId, 'active');
    expect(isUnlocked()).toBe(true);

    await moveOutTenant(manager, tenancyId);

    await waitForState(manager, credentialId, 'revoked');
    expect(isUnlocked()).toBe(false);
  });

  it('activates a fingerprint on an event signed with DOOR_EVENT_SECRET', async () => {
    const server = await startServer(settings);
    const manager = await createManager(server);
    const { credentialId } = await createCurrentTenancy(manager, {
      credentials: [buildBiometricRequest('fingerprint')],
    });
    await waitForState(manager, credentialId, 'enrolling');
    const event = buildEnrolmentEvent(await door.recordFingerprint(credentialId));

    await fetch(`${server.url}/door/events`, { method: 'POST', ...signWebhook(settings.DOOR_EVENT_SECRET, event) });

    await waitForState(manager, credentialId, 'active');
  });

  it('imports a workbook, which needs the bundled worker thread', async () => {
    const manager = await createManager(await startServer(settings));

    const { data } = await postWorkbook(manager, 'import', await buildWorkbook(buildLedgerRows(2)));

    expect(data.addedCounts).toMatchObject({ rooms: 2 });
  });

  it('e-mails the manager about an urgent repair', async () => {
    const manager = await createManager(await startServer(settings));
    const { roomId } = await manager.createRooms();
    const ticket = { category: 'door_lock', priority: 'urgent', description: 'Jammed', photoRefs: [] };

    await manager.applyEdit('createRepairTicket', { ticketId: randomUUID(), roomId, ...ticket });

    await expect
      .poll(() => messages[1], POLL_OPTIONS)
      .toMatchObject({ recipient: EMAIL, body: expect.stringContaining('101') });
  });

  it('sends a sign-in code through the signed SMS webhook', async () => {
    const handleMessage = vi.fn();
    const { http } = await startServer({ ...settings, ...(await startSmsWebhook(handleMessage)) });

    await http.post('/auth/code', { phone: PHONE });

    const data = { recipient: PHONE, body: expect.stringMatching(/\d{6}/) };
    expect(handleMessage).toHaveBeenCalledExactlyOnceWith({ type: 'sms.send', data });
  });

  it('refuses phone sign-in without the SMS webhook', async () => {
    const { http } = await startServer(settings);

    expect((await http.post('/auth/code', { phone: PHONE })).data.errorCode).toBe('sms_unavailable');
  });

  it('logs a failed door call, and no secret', async () => {
    door.settings.responseMode = 'timeout';
    const server = await startServer(settings);
    const manager = await createManager(server);

    const { credentialId } = await createCurrentTenancy(manager);

    await server.waitForLogEntry((entry) => entry.credentialId === credentialId);
    const loggedWords = server.logLines.join('\n').split(/[^\w@.-]/);
    for (const secret of [PASSCODE, ID_NUMBER, EMAIL, manager.session.token]) expect(loggedWords).not.toContain(secret);
  });

  it.each([
    ['', '127.0.0.1'],
    ['192.0.2.1', '127.0.0.1'],
    ['192.0.2.1, 127.0.0.0/8', '203.0.113.7'],
  ])('with TRUSTED_PROXIES=%j reads the client address as %s', async (TRUSTED_PROXIES, ip) => {
    const server = await startServer({ ...settings, TRUSTED_PROXIES });

    await server.http.get('/health', { headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' } });

    expect(await server.waitForLogEntry(({ route }) => route === '/health')).toMatchObject({ ip, statusCode: 200 });
  });
});

describe('build and start', () => {
  it('refuses to build an entry point that imports from dev/ or test/', async () => {
    await expect(buildServer('../dev/server/main.ts')).rejects.toThrow(/must not contain .*dev\/.*test\/doorStandIn/);
  });

  it('reports a missing secret in one line', async () => {
    expect(await spawnServer({ ...settings, SECRET_KEY: '' }).exit).toEqual({
      exitCode: 1,
      stderr: 'Invalid configuration: SECRET_KEY is not set. See docs/deployment.md.\n',
    });
  });

  it('reports a port in use in one line', async () => {
    const { exit } = spawnServer({ ...settings, PORT: new URL(settings.DOOR_BRIDGE_URL).port });

    expect(await exit).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^Cannot listen .*EADDRINUSE.*\n$/) });
  });

  it('lets two processes migrate one empty database at once', async () => {
    const [firstServer, secondServer] = await Promise.all([startServer(settings), startServer(settings)]);

    const { session } = await createManager(firstServer);

    expect((await createTestClient(secondServer.url, session).pullRecords()).members).toHaveLength(1);
  });
});

describe('SIGTERM', () => {
  async function startShutdown(server) {
    server.childProcess.kill('SIGTERM');
    await server.waitForLogEntry(({ msg }) => msg === 'shutdown started');
  }

  it('lets a request in progress finish', async () => {
    const server = await startServer({ ...settings, ...(await startSmsWebhook(() => startShutdown(server))) });

    const response = await server.http.post('/auth/code', { phone: PHONE });

    expect(response.status).toBe(204);
    expect(await server.exit).toEqual({ exitCode: 0, stderr: '' });
  });

  it('stores the result of a door call in flight', async () => {
    const server = await startServer(settings);
    vi.spyOn(door.gateway, 'issue').mockImplementation(async () => {
      await startShutdown(server);
      return { status: 'confirmed' };
    });
    const database = await connectDatabase(settings.DATABASE_URL);
    onTestFinished(() => database.destroy());

    await createCurrentTenancy(await createManager(server));

    expect(await server.exit).toMatchObject({ exitCode: 0 });
    const rows = await database.selectFrom('credentials').select(['state', 'lockedUntil']).execute();
    expect(rows).toEqual([{ state: 'active', lockedUntil: null }]);
  });
});
