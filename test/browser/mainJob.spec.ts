import { expect, test } from './support/fixtures';

test('a passcode from check-in opens the door until move-out', async ({ app, page, manager, server, t }) => {
  await app.open(manager);
  await app.waitForText(t('dashboard.openRepairs'));
  await app.checkScreen('home');
  await app.pressRow(t('rooms.status.vacant'));
  await app.waitForText(t('rooms.title'));
  await app.checkScreen('rooms-vacant');
  await app.pressRow('Building B');
  await app.waitForText(t('rooms.readyToLet'));
  await app.checkScreen('room-vacant');
  const roomId = page.url().split('/').at(-1);

  await app.pressButton(t('checkIn.title'));
  await app.enterText(t('checkIn.name'), 'Zhang Min');
  await app.enterText(t('checkIn.phone'), '+86 138 0013 8000');
  await app.enterText(t('checkIn.idNumber'), '11010519491231002x');
  await app.pressButton(t('common.increase', { label: t('checkIn.headcount') }));
  await app.checkScreen('check-in-tenant');
  await app.pressButton(t('common.next'));
  await app.waitForText(t('checkIn.rentAndDeposit'));
  await app.enterText(t('checkIn.meterNote'), 'Power 4,120 · water 198');
  await app.checkScreen('check-in-lease');
  await app.pressButton(t('common.next'));
  await app.enterText(t('checkIn.occupantName', { position: 2 }), 'Liu Yang');
  await app.checkScreen('check-in-access');
  await app.pressButton(t('common.confirm'));
  await app.waitForText(t('credentials.status.active'));
  await app.checkScreen('check-in-passcode');
  await app.pressButton(t('common.copy'));
  await app.waitForText(t('common.copied'));
  const passcode = await page.evaluate(() => navigator.clipboard.readText());
  expect(await server.isUnlocked(roomId, passcode)).toBe(true);

  await app.pressButton(t('credentials.nextPasscode'));
  await app.pressButton(t('common.done'));
  await expect(page.getByText(t('common.copied'))).toBeHidden();
  await app.checkScreen('room-occupied');
  await app.pressButton(t('moveOut.title'));
  await app.enterText(t('moveOut.deduction'), '500');
  await app.enterText(t('moveOut.reason'), 'Broken wardrobe door');
  await app.checkScreen('move-out');
  await app.pressButton(t('moveOut.confirm'));
  await app.waitForText(t('moveOut.outcome.confirmed'));
  await app.checkScreen('receipt');
  expect(await server.isUnlocked(roomId, passcode)).toBe(false);
});
