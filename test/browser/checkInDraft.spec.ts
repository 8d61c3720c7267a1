import { expect, test } from './support/fixtures';

test('a check-in reopens when the app restarts from Settings', async ({ app, page, manager, t }) => {
  await app.open(manager);
  await app.pressRow(t('rooms.status.vacant'));
  await app.pressRow('Building B');
  await app.pressButton(t('checkIn.title'));
  await app.enterText(t('checkIn.name'), 'Zhang Min');
  await app.enterText(t('checkIn.phone'), '13800138000');
  await app.enterText(t('checkIn.idNumber'), '11010519491231002X');
  await app.pressButton(t('common.next'));
  await app.waitForText(t('checkIn.rentAndDeposit'));
  await app.pressButton(t('common.next'));
  const faceTile = app.findControl('checkbox', `${t('credentials.types.face')}, Zhang Min`);
  await faceTile.click();
  const settingsNotice = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await app.pressButton(t('access.camera.openSettings'));
  await settingsNotice;

  await app.open(manager);

  await app.waitForText(t('checkInDraft.restored'));
  await expect(faceTile).toBeVisible();
  await app.checkScreen('check-in-restored');
});
