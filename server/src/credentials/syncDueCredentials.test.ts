import { addSeconds } from '@lintel/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestCredential, NEW_PASSCODE } from '../../../test/door/support/createTestCredential';
import { setUpDoorServer, startAnotherWorker, startBlockedIssue } from '../../../test/door/support/setUpDoorServer';
import { buildCheckInPayload, buildPasscodeRequest } from '../../../test/support/payloads';
import { TEST_START_TIME } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';
import { startBackgroundTasks } from '../backgroundTasks';
import { DOOR_CALL_TIMEOUT_MS } from './waitForVerdict';

const server = setUpDoorServer();

describe('retries', () => {
  it('spreads five tries over five minutes', async () => {
    const credential = await createTestCredential(server);
    const callTimes = [];
    vi.spyOn(server.door.gateway, 'issue').mockImplementation(async () => {
      callTimes.push(server.getNow());
      throw new Error('no reply');
    });

    for (let elapsedSeconds = 0; elapsedSeconds < 900; elapsedSeconds += 10) {
      await server.runWorker();
      server.advanceTime(10);
    }

    expect(callTimes).toEqual([0, 20, 60, 140, 300].map((seconds) => addSeconds(TEST_START_TIME, seconds)));
    expect(await credential.pullRecord()).toMatchObject({ state: 'failed', attempts: 5, lastError: 'timeout' });
  });

  it('counts a call that never settles as a timeout', async () => {
    const credential = await createTestCredential(server);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const { run } = await startBlockedIssue(server);

    vi.advanceTimersByTime(DOOR_CALL_TIMEOUT_MS);
    await run;

    expect(await credential.readRow()).toMatchObject({ attempts: 1, lastError: 'timeout', lockedUntil: null });
  });

  it('replaces the passcode on the door when a failed credential is retried', async () => {
    const credential = await createTestCredential(server);
    await credential.runTries('lost_reply', 'reject');

    await credential.retrySync({ passcode: NEW_PASSCODE });
    await credential.runTries('confirm');

    expect([credential.isUnlocked(), credential.isUnlocked({ passcode: NEW_PASSCODE })]).toEqual([false, true]);
  });
});

describe('claims', () => {
  it('keeps a second worker from calling while a call is in flight', async () => {
    await createTestCredential(server);
    const runSecondWorker = await startAnotherWorker(server);
    const { issueSpy, finishRun } = await startBlockedIssue(server);

    server.advanceTime(59);
    await runSecondWorker();
    await finishRun();

    expect(issueSpy).toHaveBeenCalledOnce();
  });

  it('lets a second worker take over a claim after 60 seconds', async () => {
    const credential = await createTestCredential(server);
    const runSecondWorker = await startAnotherWorker(server);
    onTestFinished((await startBlockedIssue(server)).finishRun);

    server.advanceTime(60);
    await runSecondWorker();

    expect(await credential.pullRecord()).toMatchObject({ state: 'active' });
  });

  it('is released for each of the results that share a transaction', async () => {
    const { manager } = await createTestCredential(server);
    const credentials = ['305817', '671930', '928461'].map((passcode) => buildPasscodeRequest({ passcode }));
    const { tenancyId } = await manager.createTenancy({ credentials });

    await server.runWorker();

    const rows = await server.database
      .selectFrom('credentials')
      .select(['state', 'lockedUntil'])
      .where('tenancyId', '=', tenancyId)
      .execute();
    expect(rows).toEqual(credentials.map(() => ({ state: 'active', lockedUntil: null })));
  });

  it('stamps no version', async () => {
    const credential = await createTestCredential(server);
    const { version } = await credential.readRow();

    onTestFinished((await startBlockedIssue(server)).finishRun);

    expect(await credential.readRow()).toMatchObject({ version, lockedUntil: expect.any(String) });
  });

  it('serves one site while every call to another is unanswered', async () => {
    const { manager } = await createTestCredential(server, 'fingerprint');
    const { roomIds } = await manager.createRooms(['101', '102'], { doorSystemSiteId: 'unresponsive' });
    for (const [roomIndex, roomId] of roomIds.entries()) {
      const passcodes = Array.from({ length: 30 }, (_, index) => String(730_000 + roomIndex * 100 + index));
      const credentials = passcodes.map((passcode) => buildPasscodeRequest({ passcode }));
      await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, { credentials }));
    }
    const { issue } = server.door.gateway;
    const unansweredCalls = [];
    vi.spyOn(server.door.gateway, 'issue').mockImplementation((request) =>
      request.address.siteId === 'unresponsive'
        ? new Promise((resolve) => unansweredCalls.push(resolve))
        : issue(request),
    );
    const stopBackgroundTasks = startBackgroundTasks(server.dependencies, server.app.log);
    onTestFinished(async () => {
      for (const resolve of unansweredCalls) resolve({ status: 'confirmed' });
      await stopBackgroundTasks();
    });
    await expect.poll(() => unansweredCalls.length, { timeout: 10_000 }).toBe(50);

    const { credentialId } = await manager.createTenancy();

    await expect
      .poll(() => manager.pullRecord('credentials', credentialId), { timeout: 10_000 })
      .toMatchObject({ state: 'active' });
    expect(unansweredCalls).toHaveLength(50);
  });
});

describe('grants', () => {
  function listGrants() {
    return server.database.selectFrom('doorGrants').select(['orgId', 'credentialId']).execute();
  }

  it('are stored before the door is called', async () => {
    await createTestCredential(server);
    await createTestCredential(server);
    const grantCounts = [];
    vi.spyOn(server.door.gateway, 'issue').mockImplementation(async () => {
      grantCounts.push((await listGrants()).length);
      return { status: 'confirmed' };
    });

    await server.runWorker();

    expect(grantCounts).toEqual([2, 2]);
  });

  it('are deleted only for the refused call when two organisations use one credential id', async () => {
    const request = buildPasscodeRequest();
    for (const manager of [await createManager(server.url), await createManager(server.url)]) {
      await manager.createTenancy({ credentials: [request] });
    }
    const issueSpy = vi
      .spyOn(server.door.gateway, 'issue')
      .mockResolvedValueOnce({ status: 'refused', reason: 'refused' })
      .mockResolvedValueOnce({ status: 'confirmed' });

    await server.runWorker();

    const [confirmedRequest] = issueSpy.mock.lastCall;
    expect(await listGrants()).toEqual([{ orgId: confirmedRequest.address.orgId, credentialId: request.credentialId }]);
  });
});

describe('fingerprint enrolment', () => {
  it.each([
    [1799, { state: 'enrolling', enrolmentDeadline: addSeconds(TEST_START_TIME, 1800) }],
    [1800, { state: 'failed', lastError: 'enrolment_timeout', enrolmentDeadline: null }],
  ])('after a restart and %i seconds without an event is %j', async (seconds, expected) => {
    const credential = await createTestCredential(server, 'fingerprint');
    await server.runWorker();
    const runRestartedWorker = await startAnotherWorker(server);

    server.advanceTime(seconds);
    await runRestartedWorker();

    expect(await credential.pullRecord()).toMatchObject(expected);
  });

  it('gets a new deadline on retry', async () => {
    const credential = await createTestCredential(server, 'fingerprint');
    await server.runWorker();
    server.advanceTime(1800);
    await server.runWorker();

    await credential.retrySync();
    await server.runWorker();

    const enrolmentDeadline = addSeconds(TEST_START_TIME, 3600);
    expect(await credential.pullRecord()).toMatchObject({ state: 'enrolling', enrolmentDeadline });
  });
});
