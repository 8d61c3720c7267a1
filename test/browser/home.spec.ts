import { buildPasscodeRequest } from '../support/payloads';
import { areCredentialsActive, checkInTenant, getDateFromToday } from '../support/tenancyFactories';
import { createManager, createStaff } from '../support/testClient';
import { expect, test } from './support/fixtures';

test('Home leads to what needs attention and to search', async ({ app, context, page, manager, t }) => {
  await app.open(manager);
  await app.waitForText(t('dashboard.needsAttention'));
  await app.pressRow(t('common.allCommunities'));
  await app.waitForText(t('common.chooseCommunity'));
  await app.checkScreen('community-selector');
  await app.pressButton(t('common.close'));
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1000);
  await app.checkScreen('home-scrolled');
  await app.pressButton(t('common.seeAll'));
  await app.checkScreen('attention');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('search.placeholder'));
  await expect(app.findField(t('search.placeholder'))).toBeFocused();
  await app.checkScreen('search-prompt');
  await context.setOffline(true);
  await app.enterText(t('search.placeholder'), 'A-30');
  await app.waitForText('Building A · 301');
  await app.checkScreen('search-rooms');
  await app.enterText(t('search.placeholder'), 'wang');
  await app.waitForText(/^Wang /);
  await app.checkScreen('search-names');
  await app.enterText(t('search.placeholder'), 'zzz');
  await app.waitForText(t('common.noResults'));
  await app.checkScreen('search-no-results');
});

test('Home says so until the door confirms new dates', async ({ app, server, t }) => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  const credentials = [buildPasscodeRequest(), buildPasscodeRequest({ holderName: 'Wang Hao', passcode: '730518' })];
  const { tenancyId } = await checkInTenant(manager, roomId, { credentials });
  await expect.poll(() => areCredentialsActive(manager)).toBe(true);
  await server.setDoorResponseMode('timeout');
  await manager.applyEdit('renewLease', { tenancyId, endDate: getDateFromToday(400), rent: 300_000 });

  await app.open(manager);
  await app.waitForText(t('dashboard.datesUnconfirmed'));
  await app.checkScreen('home-unconfirmed-dates');
  await app.pressRow(t('dashboard.datesUnconfirmed'));
  await app.waitForText('Wang Hao');
  await app.checkScreen('unconfirmed-dates');
  await server.setDoorResponseMode('confirm');
  await server.setClockOffset(300);
  await app.waitForText(t('dashboard.datesConfirmed'));
  await app.checkScreen('unconfirmed-dates-empty');
});

test('staff browse from Home to a room without the actions of a manager', async ({ app, staff, t }) => {
  await app.open(staff);
  await app.waitForText(t('dashboard.needsAttention'));
  await app.checkScreen('home-staff');
  await app.pressControl('tab', t('common.tabs.communities'));
  await app.waitForText('Hangzhou');
  await app.checkScreen('communities-staff');
  await app.pressRow(/Maple Court.*Hangzhou/);
  await app.waitForText(t('rooms.floorShort', { floor: 6 }));
  await app.checkScreen('community-staff');
  await app.pressRow(t('rooms.roomTitle', { number: '601' }));
  await app.waitForText(t('rooms.perMonth'));
  await app.checkScreen('room-staff');
  await expect(app.findControl('button', t('moveOut.title'))).toBeHidden();
});

test('Home tells staff without a community whom to ask', async ({ app, server, t }) => {
  const manager = await createManager(server.url);
  const { communityId } = await manager.createRooms();
  const staff = await createStaff(server.url, manager, [communityId]);
  await manager.applyEdit('deleteCommunity', { communityId });
  await app.open(staff);
  await app.waitForText(t('communities.unassignedMessage'));
  await app.checkScreen('home-unassigned');
});
