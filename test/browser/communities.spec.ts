import { test } from './support/fixtures';

test('communities, buildings and their forms', async ({ app, manager, t }) => {
  await app.open(manager, '/communities');
  await app.waitForText('Maple Court');
  await app.checkScreen('communities');
  await app.pressButton(t('common.moreActions', { name: 'Maple Court' }));
  await app.waitForText(t('communities.delete'));
  await app.checkScreen('community-menu');
  await app.pressButton(t('communities.edit'));
  await app.enterText(t('communities.city'), 'Ningbo');
  await app.checkScreen('community-edit');
  await app.pressButton(t('common.close'));
  await app.checkScreen('discard-dialog');
  await app.pressButton(t('common.discard'));
  await app.pressRow('Maple Court');
  await app.waitForText('Building B');
  await app.checkScreen('community');
  await app.pressButton(t('rooms.addRooms'));
  await app.enterText(t('rooms.roomsPerFloor'), '5');
  await app.checkScreen('rooms-bulk');
});
