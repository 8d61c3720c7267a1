import { randomUUID } from 'node:crypto';

import { drawRepairPhoto } from '../../dev/seed/repairPhotos';
import { buildTicketPayload } from '../support/repairPayloads';
import { createManager } from '../support/testClient';
import { expect, test } from './support/fixtures';

function waitForPhoto(container) {
  return expect(container.locator('img').first()).toHaveJSProperty('naturalWidth', 1200);
}

test('a manager browses repairs, their photos and the inbox', async ({ app, page, manager, t }) => {
  await app.open(manager, '/repairs');
  await app.waitForText('Lock will not latch');
  await app.checkScreen('repairs');
  await app.pressButton(t('repairs.filter.status'));
  await app.checkScreen('repairs-status-sheet');
  await app.pressControl('radio', t('repairs.status.done'));
  await app.enterText(t('repairs.search'), 'chimney');
  await app.waitForText(t('common.noResults'));
  await app.checkScreen('repairs-no-results');
  await app.pressButton(t('repairs.searchAll'));
  await app.enterText(t('repairs.search'), 'kitchen');
  await app.pressRow('The kitchen tap');
  const thumbnail = app.findControl('button', t('repairs.photo.position', { position: 1, total: 2 }));
  await waitForPhoto(thumbnail);
  await app.checkScreen('repair-in-progress');
  await thumbnail.click();
  await app.pressButton(t('repairs.photo.next'));
  await app.waitForText(t('repairs.photo.position', { position: 2, total: 2 }));
  await waitForPhoto(page.getByRole('dialog'));
  await app.checkScreen('repair-photo-viewer');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('common.moreActions', { name: t('repairs.repair') }));
  await app.checkScreen('repair-menu');
  await app.pressButton(t('repairs.openRoom'));
  await page.getByText(t('repairs.link.summary')).scrollIntoViewIfNeeded();
  await app.waitForText('¥145');
  await app.checkScreen('room-repairs');
  await app.pressRow('Hall light flickers');
  await app.checkScreen('repair-closed');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('repairs.link.title'));
  await expect(app.findControl('img', t('repairs.link.qrCode'))).toBeVisible();
  await app.checkScreen('repair-link');

  await page.goto('/');
  await app.waitForText(t('dashboard.openRepairs'));
  await app.checkScreen('home-bell');
  await app.pressRow(t('notifications.title'));
  await app.waitForText(t('notifications.kind.tenant_report'));
  await app.checkScreen('notifications');
});

test('a repair with a photo is reported and finished offline', async ({ app, page, context, server, t }) => {
  const manager = await createManager(server.url);
  await manager.createTenancy();
  await app.open(manager, '/repairs');
  await app.waitForText(t('repairs.empty'));
  await app.checkScreen('repairs-empty');
  await context.setOffline(true);

  await app.pressButton(t('repairs.new'));
  await app.waitForText(t('repairs.chooseRoom'));
  await app.checkScreen('repair-room-picker');
  await app.pressRow('101');
  await app.pressButton(t('repairs.create'));
  await app.waitForText(t('repairs.categoryRequired'));
  await app.checkScreen('repair-new-errors');
  await app.pressControl('radio', t('repairs.category.plumbing'));
  await app.enterText(t('repairs.field.description'), 'Kitchen tap drips');
  await app.pressButton(t('repairs.photo.add'));
  await app.checkScreen('repair-photo-sources');
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton(t('repairs.photo.choose'));
  await (await fileChooser).setFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer: await drawRepairPhoto('tap') });
  const thumbnail = app.findControl('button', t('repairs.photo.position', { position: 1, total: 1 }));
  await waitForPhoto(thumbnail);
  await app.pressControl('radio', t('repairs.priority.urgent'));
  await app.pressControl('checkbox', `${t('repairs.tenant')} · Li Na`);
  await app.checkScreen('repair-new');
  await app.pressButton(t('repairs.create'));
  await app.waitForText(t('repairs.created'));
  await expect(page.getByText(t('repairs.created'))).toBeHidden();
  await waitForPhoto(thumbnail);
  await app.checkScreen('repair-queued');
  await app.pressButton(t('common.back'));
  await app.checkScreen('repairs-queued');
  await app.pressRow('Kitchen tap drips');

  await app.pressButton(t('repairs.assignAndStart'));
  await app.pressRow(t('repairs.noCost'));
  await app.enterText(t('repairs.field.cost'), '85.50');
  await app.checkScreen('repair-cost');
  await app.pressButton(t('common.save'));
  await app.pressButton(t('repairs.noteForm.done.title'));
  await app.checkScreen('repair-done-form');
  await app.enterText(t('repairs.noteForm.done.label'), 'Replaced the cartridge');
  await app.pressButton(t('repairs.noteForm.done.title'));
  await app.waitForText(t('repairs.event.done'));
  await context.setOffline(false);
  await expect(page.getByText(t('common.queued')).filter({ visible: true })).toHaveCount(0);
  await app.pressButton(t('common.back'));
  await app.waitForText(t('repairs.allDone'));
  await app.checkScreen('repairs-all-done');

  const [ticket] = (await manager.pullRecords()).repairTickets;
  expect(ticket).toMatchObject({ status: 'done', priority: 'urgent', cost: 8550, reportedBy: 'Li Na' });
  expect((await manager.http.get(`/photos/${ticket.photoRefs[0]}`)).status).toBe(200);
});

test('long texts, an overtaken edit and failures fit their screens', async ({ app, page, context, server, t }) => {
  const manager = await createManager(server.url, { displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  const { roomId, communityId } = await manager.createTenancy();
  await manager.applyEdit('updateCommunity', {
    communityId,
    name: 'Qiantang Riverside International Residences Phase Two',
  });
  const description = 'The bathroom ceiling leaks whenever the neighbour upstairs takes a shower. '.repeat(3);
  const { ticketId } = await manager.applyEdit('createRepairTicket', buildTicketPayload(roomId, { description }));
  await manager.applyEdit('startRepairTicket', { ticketId });
  await app.open(manager);
  await app.pressButton(t('notifications.title'));
  await app.waitForText(t('notifications.empty'));
  await app.checkScreen('notifications-empty');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('dashboard.openRepairs'));
  await app.checkScreen('repairs-long');
  await app.pressRow('The bathroom ceiling');
  await app.checkScreen('repair-long');
  await app.pressRow(t('repairs.field.assignee'));
  await app.checkScreen('repair-assignee-sheet');
  await app.pressButton(t('common.close'));

  await context.setOffline(true);
  const menuLabel = t('common.moreActions', { name: t('repairs.repair') });
  await app.pressButton(menuLabel);
  await app.pressButton(t('repairs.noteForm.cancelled.title'));
  await app.enterText(t('repairs.noteForm.cancelled.label'), 'The neighbour fixed it');
  await app.checkScreen('repair-cancel-form');
  await app.pressButton(t('repairs.noteForm.cancelled.title'));
  await page.getByText(t('repairs.notesEmpty')).scrollIntoViewIfNeeded();
  await app.checkScreen('repair-cancelled-queued');
  await app.pressButton(menuLabel);
  await app.pressButton(t('repairs.openRoom'));
  await app.pressRow(t('repairs.link.title'));
  await app.waitForText(t('errors.connection'));
  await app.checkScreen('repair-link-offline');
  await app.pressButton(t('common.back'));

  await manager.applyEdit('transitionRepairTicket', { ticketId, toStatus: 'done', note: 'Sealed the drain' });
  await context.setOffline(false);
  await app.pressRow(t('sync.rejectedHint'));
  await app.pressButton(t('sync.correct'));
  await app.waitForText(t('repairs.noteKept'));
  await app.checkScreen('repair-overtaken');

  await page.goto(`/repair/${randomUUID()}`);
  await app.waitForText(t('common.recordGone'));
  await app.checkScreen('repair-missing');
});

test('staff see only the repairs of their communities', async ({ app, page, staff, t }) => {
  await app.open(staff, '/repairs');
  await app.waitForText('Lock will not latch');
  await expect(page.getByText('Air conditioner does not heat')).toBeHidden();
  await app.pressControl('checkbox', t('repairs.filter.mine'));
  await app.checkScreen('repairs-staff');
});
