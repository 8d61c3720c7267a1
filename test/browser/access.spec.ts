import {
  buildVisitorPayload,
  createCurrentTenancy,
  issueFace,
  issueFingerprint,
  pullCredentialState,
} from '../support/credentialFactories';
import { buildCheckInPayload, buildPasscodeRequest } from '../support/payloads';
import { getDateFromToday } from '../support/tenancyFactories';
import { createManager } from '../support/testClient';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Maria Fernanda de los Ángeles Rodríguez-Villanueva 阿依古丽·买买提';

async function giveConsent({ app, t }, type, name) {
  await app.pressControl('checkbox', t(`access.consent.agreement.${type}`, { name }));
  await app.pressButton(t('access.consent.accept'));
}

function waitForState(manager, { credentialId }, expectedState) {
  return expect.poll(() => pullCredentialState(manager, credentialId)).toBe(expectedState);
}

test('the Access tab filters, searches and opens credentials', async ({ app, manager, t }) => {
  await app.open(manager, '/access');
  await app.waitForText(t('credentials.errors.no_face'));
  await app.checkScreen('access');
  await app.pressRow(t('credentials.errors.no_face'));
  await app.waitForText(t('access.advice.no_face'));
  await app.checkScreen('credential-no-face');
  await app.pressRow(t('access.consent.notice'));
  await app.waitForText(t('access.consent.withdrawal'));
  await app.checkScreen('credential-notice');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await app.pressButton(t('access.type'));
  await app.checkScreen('access-type-sheet');
  await app.pressControl('radio', t('credentials.visitorPasscode'));
  await app.enterText(t('access.search'), 'nobody');
  await app.waitForText(t('common.noResults'));
  await app.checkScreen('access-no-results');
  await app.pressButton(t('access.issue.action'));
  await app.waitForText(t('access.issue.forResidentHint'));
  await app.checkScreen('access-issue-sheet');
  await app.pressRow(t('access.issue.forResident'));
  await app.pressRow('Building A');
  await app.pressControl('radio', t('access.issue.endOptions.earlier'));
  await app.checkScreen('credential-issue');
});

test('check-in takes a face photo and leads on to enrolment', async ({ app, context, server, t }) => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  const chooseType = (type) => app.pressControl('checkbox', `${t(`credentials.types.${type}`)}, Zhang Min`);
  await app.open(manager, `/check-in?roomId=${roomId}`);
  await app.enterText(t('checkIn.name'), 'Zhang Min');
  await app.enterText(t('checkIn.phone'), '13800138000');
  await app.enterText(t('checkIn.idNumber'), '11010519491231002X');
  await app.pressButton(t('common.next'));
  await app.waitForText(t('checkIn.rentAndDeposit'));
  await app.pressButton(t('common.next'));

  await chooseType('face');
  await app.waitForText(t('access.camera.denied'));
  await app.checkScreen('camera-denied');
  await app.pressButton(t('access.camera.notNow'));
  await context.grantPermissions(['camera']);
  await chooseType('face');
  await app.waitForText(t('access.consent.title.face'));
  await app.checkScreen('consent');
  await giveConsent({ app, t }, 'face', 'Zhang Min');
  await app.pressButton(t('access.camera.switchTo.front'));
  await expect(app.findControl('button', t('access.camera.capture'))).toBeEnabled();
  await app.checkScreen('camera');
  await app.pressButton(t('access.camera.capture'));
  await app.waitForText(t('access.camera.review'));
  await app.checkScreen('camera-review');
  await app.pressButton(t('access.camera.accept'));
  await chooseType('fingerprint');
  await giveConsent({ app, t }, 'fingerprint', 'Zhang Min');
  await app.checkScreen('check-in-biometrics');

  await app.pressButton(t('common.confirm'));
  await app.pressButton(t('access.actions.enrol'));
  await app.waitForText(t('access.enrolment.waiting'));
  await app.checkScreen('enrolment');
  await server.setClockOffset(31 * 60);
  await app.waitForText(t('access.enrolment.failed'));
  await app.checkScreen('enrolment-failed');
  await context.setOffline(true);
  await app.pressButton(t('access.actions.retryEnrolment'));
  await app.waitForText(t('sync.connection.offline'));
  await app.checkScreen('enrolment-queued');
  await context.setOffline(false);
  await app.waitForText(t('access.enrolment.waiting'));
  const { credentials } = await manager.pullRecords();
  await manager.http.post('/dev/door/fingerprint', {
    credentialId: credentials.find(({ type }) => type === 'fingerprint').id,
  });
  await app.waitForText(t('access.enrolment.enrolled'));
  await app.checkScreen('enrolment-done');
  expect(credentials.find(({ type }) => type === 'face').state).toBe('active');
});

test('each problem shows its cause and its action', async ({ app, context, server, t }) => {
  const manager = await createManager(server.url);
  const tenancy = await createCurrentTenancy(manager);
  const { tenancyId } = tenancy;
  await waitForState(manager, await issueFace(manager, tenancyId), 'active');
  await manager.applyEdit('issueCredential', { tenancyId, ...buildPasscodeRequest({ holderName: LONG_NAME }) });
  await server.setDoorResponseMode('door_not_found');
  await waitForState(manager, await issueFingerprint(manager, tenancyId), 'failed');
  await server.setDoorResponseMode('timeout');
  await manager.applyEdit('renewLease', { tenancyId, endDate: getDateFromToday(700), rent: 300_000 });
  const { roomId: deletedRoomId } = await manager.createRooms(['502'], { name: 'Station Lofts' });
  await manager.applyEdit('issueVisitorPasscode', buildVisitorPayload(deletedRoomId));
  await manager.applyEdit('deleteRoom', { roomId: deletedRoomId });

  await app.open(manager, '/access?filter=problems');
  await app.waitForText(t('credentials.status.revoking'));
  await app.checkScreen('access-problems');
  for (const [name, rowText] of [
    ['door-not-found', t('credentials.errors.door_not_found')],
    ['needs-reset', t('credentials.needsReset')],
    ['new-dates', t('credentials.validityUnconfirmed')],
  ]) {
    await app.pressRow(rowText);
    await app.waitForText(t('access.detail.issued'));
    await app.checkScreen(`credential-${name}`);
    await app.pressButton(t('common.back'));
  }
  await server.setDoorResponseMode('reject');
  await app.pressButton(t('access.actions.retryPasscode'));
  await app.waitForText(t('access.dialogs.retryPasscode.title'));
  await app.checkScreen('credential-retry-dialog');
  await app.pressButton(t('access.dialogs.retryPasscode.confirm'));
  await app.waitForText(t('credentials.willNotWork'));
  await app.checkScreen('credential-void-passcode');
  await app.pressButton(t('common.done'));

  await app.pressRow(t('credentials.status.revoking'));
  await app.waitForText(t('access.advice.unconfirmed'));
  await app.checkScreen('credential-unconfirmed');
  await context.setOffline(true);
  await app.pressButton(t('access.actions.recordRemoved'));
  await app.checkScreen('credential-removed-dialog');
  await app.pressButton(t('access.dialogs.recordRemoved.confirm'));
  await app.waitForText(t('sync.connection.offline'));
  await app.checkScreen('credential-removed');
});

test('a visitor passcode is issued, revoked and kept in the history', async ({ app, page, server, t }) => {
  const manager = await createManager(server.url);
  await manager.createRooms();
  await app.open(manager, '/access');
  await app.waitForText(t('access.empty.all'));
  await app.checkScreen('access-empty');
  await app.pressButton(t('access.issue.action'));
  await app.pressRow(t('credentials.visitorPasscode'));
  await app.pressRow('Building A');
  await app.enterText(t('access.visitor.hours'), '73');
  await app.pressButton(t('access.visitor.submit'));
  await app.waitForText(t('validation.required'));
  await app.checkScreen('visitor-errors');
  await app.pressControl('radio', t('access.visitor.purposes.cleaner'));
  await app.pressControl('radio', t('access.visitor.hourCount', { hours: 4 }));
  await app.pressControl('radio', t('access.visitor.startOptions.scheduled'));
  await app.checkScreen('visitor');
  await app.pressButton(t('access.visitor.submit'));
  await app.waitForText(t('credentials.status.active'));
  await app.checkScreen('visitor-passcode');
  await app.pressButton(t('common.done'));

  await app.pressRow(t('access.visitor.purposes.cleaner'));
  await app.waitForText(t('access.detail.issued'));
  await app.checkScreen('credential-visitor');
  await app.pressButton(t('access.actions.revoke'));
  await app.checkScreen('credential-revoke-dialog');
  await app.pressButton(t('access.dialogs.revoke.confirm'));
  await app.waitForText(t('access.detail.meanings.revoked'));
  await app.pressRow('Building A');
  await app.waitForText(t('access.history'));
  await app.checkScreen('room-with-access-history');
  await app.pressRow(t('access.history'));
  await app.waitForText(t('credentials.status.revoked'));
  await app.checkScreen('access-history');

  await page.goto('/credential/unknown');
  await app.waitForText(t('common.recordGone'));
  await app.checkScreen('credential-missing');
});

test('a visitor passcode queued for an empty room is rejected once it is let', async ({ app, context, server, t }) => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  const overdueLease = { startDate: getDateFromToday(-300), endDate: getDateFromToday(-2) };
  await app.open(manager, `/room/${roomId}`);
  await app.pressButton(t('access.issue.forVisitor'));
  await app.enterText(t('access.visitor.name'), LONG_NAME);
  await context.setOffline(true);
  await app.pressButton(t('access.visitor.submit'));
  await app.waitForText(t('sync.passcodeWaits'));
  await app.checkScreen('visitor-queued');

  await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, overdueLease));
  await context.setOffline(false);
  await app.waitForText(t('credentials.willNotWork'));
  await app.pressButton(t('common.done'));
  await app.pressButton(t('sync.correct'));
  await app.waitForText(t('access.visitor.occupiedWarning'));
  await app.checkScreen('visitor-rejected');

  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('access.issue.action'));
  await app.pressRow(t('access.issue.forResident'));
  await app.waitForText(t('access.issue.leaseOverdueMessage'));
  await app.checkScreen('credential-issue-overdue');
  await app.pressRow(t('access.issue.leaseOverdueMessage'));
  await app.pressButton(t('tenants.renewal.confirm'));
  await expect(app.findControl('button', t('access.issue.submit'))).toBeEnabled();
});

test('staff see a passcode without its actions', async ({ app, staff, t }) => {
  await app.open(staff, '/access');
  await app.pressRow('Plumber');
  await app.waitForText(t('access.detail.issued'));
  await app.checkScreen('credential-staff');
  await expect(app.findControl('button', t('access.actions.revoke'))).toBeHidden();
});

test('a selected filter is scrolled into view', async ({ app, manager, page, t }) => {
  await app.open(manager, '/access?filter=revoked');

  await expect(page.getByRole('radio', { name: t('access.filters.revoked') })).toBeInViewport({ ratio: 0.99 });
});
