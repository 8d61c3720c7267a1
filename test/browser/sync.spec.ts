import { randomUUID } from 'node:crypto';

import { buildCheckInPayload } from '../support/payloads';
import { createManager } from '../support/testClient';
import { test } from './support/fixtures';
import { pauseRequests } from './support/pauseRequests';

test('a check-in that is queued and then rejected', async ({ app, context, server, t }) => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms(['101', '102']);
  await app.open(manager, `/room/${roomId}`);
  await app.pressButton(t('checkIn.title'));
  await context.setOffline(true);
  await app.enterText(t('checkIn.phone'), '138');
  await app.enterText(t('checkIn.idNumber'), '110105194912310021');
  await app.pressButton(t('common.next'));
  await app.waitForText(t('validation.required'));
  await app.checkScreen('check-in-errors');
  await app.enterText(t('checkIn.name'), '阿依古丽·买买提');
  await app.enterText(t('checkIn.phone'), '13800138000');
  await app.pressButton(t('common.next'));
  await app.pressRow(t('checkIn.endDate'));
  await app.enterText(t('checkIn.endDate'), '2020-01-01');
  await app.pressButton(t('common.done'));
  await app.waitForText(t('validation.end_not_after_start'));
  await app.checkScreen('check-in-invalid-dates');
  await app.pressControl('radio', t('checkIn.presets.months6'));
  await app.pressButton(t('common.next'));
  await app.pressButton(t('common.confirm'));
  await app.waitForText(t('sync.passcodeWaits'));
  await app.checkScreen('passcode-queued');
  await app.pressButton(t('common.close'));
  await app.checkScreen('passcode-leave-dialog');
  await app.pressButton(t('credentials.stay'));

  await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));
  await context.setOffline(false);
  await app.waitForText(t('credentials.willNotWork'));
  await app.checkScreen('passcode-rejected');
  await app.pressButton(t('common.done'));
  await app.waitForText(t('sync.passcodeVoid'));
  await app.checkScreen('sync-rejected');
  await app.pressButton(t('sync.correct'));
  await app.waitForText(t('checkIn.roomTaken'));
  await app.checkScreen('check-in-correction');
  await app.pressRow(t('checkIn.roomTaken'));
  await app.checkScreen('room-picker');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.discard'));
  await app.checkScreen('sync-discard-dialog');
  await app.pressButton(t('sync.discardConfirm'));
  await app.waitForText(t('sync.empty'));
  await app.checkScreen('sync-empty');
});

test('a move-out that is queued and then not confirmed by the door', async ({ app, context, server, t }) => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createTenancy();
  await app.open(manager, `/room/${roomId}`);
  await app.pressButton(t('moveOut.title'));
  await context.setOffline(true);
  await app.enterText(t('moveOut.deduction'), '4000');
  await app.checkScreen('move-out-error');
  await app.enterText(t('moveOut.deduction'), '0');
  await app.pressButton(t('moveOut.confirm'));
  await app.waitForText(t('sync.connection.offline'));
  await app.checkScreen('receipt-queued');
  await app.pressButton(t('common.done'));
  await app.checkScreen('room-queued-move-out');
  await app.pressRow(t('sync.connection.offline'));
  await app.checkScreen('sync-queued');

  await server.setDoorResponseMode('timeout');
  await context.setOffline(false);
  await app.pressButton(t('common.back'));
  await app.waitForText(t('credentials.status.revoking'));
  await app.pressButton(t('common.back'));
  await app.waitForText(t('credentials.alertTitle'));
  await app.checkScreen('home-alert');
  await app.pressRow(t('credentials.alertTitle'));
  await app.waitForText(t('credentials.revocationsHint'));
  await app.checkScreen('revocations');
  await server.setDoorResponseMode('confirm');
  await server.setClockOffset(300);
  await app.waitForText(t('credentials.allConfirmed'));
  await app.checkScreen('revocations-empty');
});

test('loading, a failed first load, a missing record and a bad link', async ({ app, page, manager, server, t }) => {
  const firstRequest = new Promise((resolve) => page.route(`${server.url}/sync`, resolve, { times: 1 }));
  await app.open(manager, `/room/${randomUUID()}`);
  const firstRoute = await firstRequest;
  await page.route(`${server.url}/sync`, (route) => route.abort());
  await app.checkScreen('first-sync-loading');
  await firstRoute.abort();
  await app.waitForText(t('sync.firstSyncFailed'));
  await app.checkScreen('first-sync-failed');
  // Paused, so that an automatic retry cannot remove the button before it is pressed.
  const resumeRequests = await pauseRequests(page, `${server.url}/sync`);
  await app.pressButton(t('common.tryAgain'));
  resumeRequests();
  await app.waitForText(t('common.recordGone'));
  await app.checkScreen('record-gone');
  await page.goto('/no-such-screen');
  await app.waitForText(t('common.linkNotFound'));
  await app.checkScreen('link-not-found');
});
