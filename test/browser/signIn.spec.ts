import { createEmailAddress, createManager, createStaff, readVerificationCode, signIn } from '../support/testClient';
import { test } from './support/fixtures';

test('a new account signs in and names its organisation', async ({ app, context, server, t }) => {
  const email = createEmailAddress();
  await app.open();
  await app.waitForText(t('auth.signInMessage'));
  await app.checkScreen('sign-in');
  await app.enterText(t('auth.phoneNumber'), '138');
  await app.pressButton(t('auth.sendCode'));
  await app.waitForText(t('validation.invalid_phone'));
  await app.checkScreen('sign-in-invalid');

  await app.pressControl('radio', t('auth.methods.email'));
  await app.enterText(t('auth.emailAddress'), email);
  await context.setOffline(true);
  await app.pressButton(t('auth.sendCode'));
  await app.waitForText(t('errors.connection'));
  await app.checkScreen('sign-in-offline');
  await context.setOffline(false);
  await app.pressButton(t('auth.sendCode'));
  await app.waitForText(t('auth.enterCode'));
  await app.checkScreen('code');

  const code = await readVerificationCode(server.url, email);
  await app.enterText(t('auth.verificationCode'), code === '000000' ? '000001' : '000000');
  await app.waitForText(t('errors.wrong_code'));
  await app.checkScreen('code-wrong');
  await app.enterText(t('auth.verificationCode'), code);
  await app.waitForText(t('auth.organisationName'));
  await app.checkScreen('welcome');
  await app.pressButton(t('auth.createOrganisation'));
  await app.waitForText(t('validation.required'));
  await app.checkScreen('welcome-invalid');
  await app.enterText(t('auth.organisationName'), 'Anju Apartments');
  await app.pressButton(t('auth.createOrganisation'));
  await app.waitForText(t('communities.createFirst'));
});

test('an invitee declines one invitation and accepts another', async ({ app, page, server, t }) => {
  const email = createEmailAddress();
  for (const name of ['Anju Apartments', 'Hangzhou West Lake Long-Term Residential Lettings and Management']) {
    const manager = await createManager(server.url, { name });
    await manager.http.post('/invitations', { email, displayName: 'Yang Fan', role: 'staff', communityIds: [] });
  }
  await app.open(await signIn(server.url, email));
  await app.waitForText(t('auth.joinTeam'));
  await app.checkScreen('welcome-invited');

  await app.pressButton(t('auth.decline'));
  await app.waitForText(t('auth.declineTitle'));
  await app.checkScreen('invitation-decline');
  await app.pressButton(t('auth.declineConfirm'));
  await page.getByText(t('auth.declineTitle')).waitFor({ state: 'hidden' });
  await app.pressButton(t('auth.accept'));
  await app.waitForText(t('communities.unassigned'));
});

test('a deactivated member is told why, and returns after reactivation', async ({ app, server, t }) => {
  const manager = await createManager(server.url);
  const staff = await createStaff(server.url, manager, []);
  const memberPath = `/members/${staff.session.memberId}`;
  await staff.http.post('/organisations', { name: 'Zhou Lettings', timeZone: 'Asia/Shanghai' });
  await manager.http.patch(memberPath, { active: false });
  await app.open(staff);
  await app.waitForText(t('auth.deactivatedIn', { name: 'Anju Apartments' }));
  await app.checkScreen('deactivated');

  await manager.http.patch(memberPath, { active: true });
  await app.waitForText(t('communities.unassigned'));
});
