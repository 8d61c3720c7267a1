import { createEmailAddress, createManager, createStaff } from '../support/testClient';
import { expect, test } from './support/fixtures';
import { pauseRequests } from './support/pauseRequests';

const LONG_NAME = 'Alexandria Catherine Montgomery-Featherstonehaugh 阿依古丽·买买提';

test('a manager reviews the staff', async ({ app, manager, t }) => {
  await app.open(manager, '/settings');
  await app.waitForText('Yang Fan');
  await app.checkScreen('settings');
  await app.pressRow('Yang Fan');
  await app.findControl('button', t('staff.withdraw')).click({ trial: true });
  await app.checkScreen('invitation');
  await app.pressButton(t('staff.withdraw'));
  await app.waitForText(t('staff.withdrawTitle'));
  await app.checkScreen('invitation-withdraw');
  await app.pressButton(t('common.cancel'));

  await app.pressRow('Zhou Qiang');
  await app.waitForText('staff@example.com');
  await app.checkScreen('member');
  await app.pressButton(t('staff.deactivate'));
  await app.waitForText(t('staff.deactivateConfirm'));
  await app.checkScreen('member-deactivate');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.edit'));
  await app.waitForText(t('staff.nameHint'));
  await app.checkScreen('member-edit');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await app.pressRow('Lin Wei');
  await app.pressButton(t('common.edit'));
  await app.waitForText(t('staff.lastManager'));
  await app.checkScreen('profile-edit');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('staff.invite'));
  await app.waitForText(t('staff.inviteBy'));
  await app.checkScreen('invite');
  await app.pressButton(t('staff.sendInvitation'));
  await app.waitForText(t('validation.required'));
  await app.checkScreen('invite-invalid');
});

test('a manager reads the activity log', async ({ app, page, context, server, manager, t }) => {
  const resumeRequests = await pauseRequests(page, `${server.url}/activity*`);
  await app.open(manager, '/activity');
  await app.waitForText(t('activity.everyone'));
  await app.checkScreen('activity-loading');
  resumeRequests();
  await app.waitForText('Lin Wei');
  await app.checkScreen('activity');
  await app.pressButton(t('activity.everyone'));
  await app.findControl('radio', 'Sun Lei').click({ trial: true });
  await app.checkScreen('activity-member-filter');
  await app.pressControl('radio', 'Sun Lei');
  await app.waitForText(t('activity.noMatches'));
  await app.checkScreen('activity-no-results');

  await context.setOffline(true);
  await app.pressButton(t('activity.clearFilters'));
  await app.waitForText(t('activity.loadFailed'));
  await app.checkScreen('activity-offline');
  await context.setOffline(false);
  await app.pressButton(t('common.tryAgain'));
  await app.waitForText('Lin Wei');
});

test('a manager edits an organisation, creates a second one and switches back', async ({ app, page, server, t }) => {
  await app.open(await createManager(server.url), '/settings');
  await app.waitForText(t('staff.empty'));
  await app.checkScreen('settings-no-staff');
  await app.pressRow(t('activity.title'));
  await app.waitForText(t('activity.empty'));
  await app.checkScreen('activity-empty');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('settings.switchOrganisation'));
  await app.pressButton(t('settings.newOrganisation'));
  await app.enterText(t('auth.organisationName'), 'Lakeside Homes');
  await app.checkScreen('organisation-new');
  await app.pressButton(t('settings.createOrganisation'));

  await app.pressButton(t('dashboard.account'));
  await app.pressRow(t('settings.organisation'));
  await expect(page.getByText(t('settings.nowIn', { name: 'Lakeside Homes' }))).toBeHidden();
  await app.checkScreen('organisation-edit');
  await app.pressRow(t('settings.timeZone'));
  await page.getByRole('radio').nth(2).click({ trial: true });
  await app.checkScreen('time-zones');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.close'));
  await app.pressRow(t('settings.switchOrganisation'));
  await app.waitForText(t('settings.organisationsHint'));
  await app.checkScreen('organisations');
  await app.pressRow('Anju Apartments');
  await app.waitForText(t('settings.nowIn', { name: 'Anju Apartments' }));
  await app.waitForText(t('communities.createFirst'));
});

test('a large team has a list with search, which stays readable offline', async ({ app, page, context, server, t }) => {
  const manager = await createManager(server.url);
  const { communityId } = await manager.createTenancy();
  const formerStaff = await createStaff(server.url, manager, [communityId], { displayName: LONG_NAME });
  await manager.http.patch(`/members/${formerStaff.session.memberId}`, { active: false });
  await createStaff(server.url, manager, [], { displayName: 'Chen Jing', role: 'manager' });
  for (const displayName of ['Han Mei', 'Sun Lei', '周强']) {
    await createStaff(server.url, manager, [communityId], { displayName });
  }
  await manager.http.post('/invitations', {
    email: createEmailAddress(),
    displayName: 'Yang Fan',
    role: 'staff',
    communityIds: [],
  });
  await server.setClockOffset(15 * 24 * 3600);

  await app.open(manager, '/settings');
  await app.pressRow(t('common.seeAll'));
  await app.findField(t('staff.search')).waitFor();
  await app.checkScreen('staff');
  await page.getByRole('button', { name: 'Yang Fan' }).last().click();
  await app.findControl('button', t('staff.sendAgain')).click({ trial: true });
  await app.checkScreen('invitation-expired');
  await app.pressButton(t('common.close'));
  await app.enterText(t('staff.search'), 'Nobody');
  await app.waitForText(t('common.noResults'));
  await app.checkScreen('staff-no-results');
  await app.enterText(t('staff.search'), 'alex');
  await app.pressRow('Alexandria');
  await app.waitForText(formerStaff.session.address);
  await app.checkScreen('member-deactivated');

  await context.route(`${server.url}/**`, (route) => route.abort());
  await app.open(manager, '/settings');
  await app.waitForText(t('staff.invitationsFailed'));
  await app.checkScreen('settings-offline');
  await app.pressRow(t('settings.switchOrganisation'));
  await app.waitForText(t('settings.organisationsFailed'));
  await app.checkScreen('organisations-offline');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('settings.organisation'));
  await app.waitForText(t('staff.needsConnection'));
  await app.checkScreen('organisation-edit-offline');
});

test('staff see their own settings only', async ({ app, staff, t }) => {
  await app.open(staff, '/activity');
  await app.waitForText(t('staff.managersOnly'));
  await app.checkScreen('managers-only');
  await app.pressButton(t('common.goBack'));
  await app.pressButton(t('dashboard.account'));
  await app.waitForText(t('settings.appearance'));
  await app.checkScreen('settings-staff');
  await app.pressRow('Zhou Qiang');
  await app.waitForText(t('staff.myProfile'));
  await app.checkScreen('profile-staff');
  await app.pressButton(t('common.back'));
  await app.pressRow(t('settings.appearance'));
  await app.findControl('radio', t('settings.appearances.dark')).click({ trial: true });
  await app.checkScreen('appearance');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('auth.signOut'));
  await app.waitForText(t('auth.signOutMessage'));
  await app.checkScreen('sign-out');
});
