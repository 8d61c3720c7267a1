import { screen, waitFor } from '@testing-library/react-native';

import {
  buildVisitorPayload,
  createCurrentTenancy,
  issueFingerprint,
  pullCredentialState,
} from '../support/credentialFactories';
import { pickTime } from '../support/jest/pickTime';
import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pickDate, pressButton, pressControl, readShownPasscode } from '../support/jest/userActions';
import { buildCheckInPayload, buildPasscodeRequest, PASSCODE } from '../support/payloads';
import { getDateFromToday } from '../support/tenancyFactories';
import { createStaff } from '../support/testClient';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);

function waitForState(credentialId, expectedState) {
  return waitFor(async () => expect(await pullCredentialState(manager, credentialId)).toBe(expectedState));
}

/** Li Na in room 101, with an active passcode. */
async function createActivePasscode() {
  const tenancy = await createCurrentTenancy(manager);
  await waitForState(tenancy.credentialId, 'active');
  return tenancy;
}

async function issueRefusedPasscode(tenancyId) {
  await server.setDoorResponseMode('capacity_exceeded');
  const request = buildPasscodeRequest({ holderName: 'Qian Kun', passcode: '715039' });
  await manager.applyEdit('issueCredential', { tenancyId, ...request });
  await waitForState(request.credentialId, 'failed');
  await server.setDoorResponseMode('confirm');
}

async function readActivePasscode() {
  const passcode = await readShownPasscode();
  await screen.findByText('Active');
  return passcode;
}

describe('the Access tab', () => {
  it('shows the failed credentials every time that Home opens it', async () => {
    await issueRefusedPasscode((await createActivePasscode()).tenancyId);
    await phone.startApp(manager);
    await pressButton('Failed to sync, 1');
    await pressControl('radio', 'All');
    await enterText('Holder or room', 'Li Na');
    await pressControl('tab', 'Home');

    await pressButton('Failed to sync, 1');

    expect(await screen.findByRole('button', { name: /Qian Kun/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Li Na/ })).toBeNull();
  });

  it('finds a credential by its room number', async () => {
    await createActivePasscode();
    const { roomId } = await manager.createRooms(['502']);
    await manager.applyEdit('issueVisitorPasscode', buildVisitorPayload(roomId));
    await phone.startApp(manager, '/access');

    await enterText('Holder or room', '502');

    expect(await screen.findByRole('button', { name: /Cleaner/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Li Na/ })).toBeNull();
  });

  it('lets staff retry a failed passcode with a new code', async () => {
    const { tenancyId, communityId, roomId } = await createActivePasscode();
    await issueRefusedPasscode(tenancyId);
    await phone.startApp(await createStaff(server.url, manager, [communityId]), '/access');
    await screen.findByText('The door has no space for more people');

    await pressButton('Get a new code');
    await pressButton('Show new passcode');

    expect(await server.isUnlocked(roomId, await readActivePasscode())).toBe(true);
  });

  it('offers a reset for a passcode that someone else has seen', async () => {
    const { tenancyId, roomId, credentialId } = await createActivePasscode();
    await manager.applyEdit('issueCredential', { tenancyId, ...buildPasscodeRequest({ holderName: 'Qian Kun' }) });
    await phone.startApp(manager, '/access');
    await screen.findByText('Someone else has seen this passcode');

    await pressButton('Reset passcode');
    await pressButton('Reset');

    expect(await server.isUnlocked(roomId, await readActivePasscode())).toBe(true);
    await waitForState(credentialId, 'revoked');
    expect(await server.isUnlocked(roomId, PASSCODE)).toBe(false);
  });
});

describe('a credential', () => {
  it('says that the door still opens until an offline revocation is sent', async () => {
    const { credentialId, roomId } = await createActivePasscode();
    await phone.startApp(manager, `/credential/${credentialId}`);
    await pressButton('Revoke');
    phone.goOffline();
    await pressButton('Revoke access');
    await screen.findByText('They can still get in until this phone syncs.');

    phone.goOnline();

    await screen.findByText('The door has removed it');
    expect(await server.isUnlocked(roomId, PASSCODE)).toBe(false);
  });

  it('offers staff neither reset nor revoke', async () => {
    const { credentialId, communityId } = await createActivePasscode();

    await phone.startApp(await createStaff(server.url, manager, [communityId]), `/credential/${credentialId}`);

    await screen.findByText('Confirmed by the door');
    expect(screen.queryByRole('button', { name: /Reset|Revoke/ })).toBeNull();
  });

  it('shows who recorded the consent', async () => {
    const { credentialId } = await issueFingerprint(manager, (await createCurrentTenancy(manager)).tenancyId);

    await phone.startApp(manager, `/credential/${credentialId}`);

    expect(await screen.findByText('Version 1')).toBeOnTheScreen();
    expect(screen.getByText('Lin Wei')).toBeOnTheScreen();
  });

  it('says that the door has not confirmed the dates of a renewal', async () => {
    const { credentialId, tenancyId } = await createActivePasscode();
    await server.setDoorResponseMode('timeout');
    await manager.applyEdit('renewLease', { tenancyId, endDate: getDateFromToday(700), rent: 300_000 });

    await phone.startApp(manager, `/credential/${credentialId}`);

    expect(await screen.findByText('The door has not confirmed the new dates')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry sync' })).toBeOnTheScreen();
  });

  it('can be recorded as removed by hand after its room was deleted', async () => {
    const { roomId } = await manager.createRooms();
    const { credentialId } = await manager.applyEdit('issueVisitorPasscode', buildVisitorPayload(roomId));
    await server.setDoorResponseMode('timeout');
    await manager.applyEdit('deleteRoom', { roomId });
    await waitFor(async () => expect((await manager.pullRecord('credentials', credentialId)).attempts).toBe(1));
    await phone.startApp(manager, '/revocations');

    await pressButton(/Cleaner/);
    await pressButton('Record as removed');
    await pressButton('Yes, it is removed');

    expect(await screen.findByText('Recorded as removed by hand')).toBeOnTheScreen();
    await waitForState(credentialId, 'revoked');
  });
});

describe('issuing to a resident', () => {
  async function chooseLastDay(lastDay) {
    const { roomId } = await createCurrentTenancy(manager);
    await phone.startApp(manager, `/room/${roomId}`);
    await pressButton('Issue');
    await pressButton(/For someone who lives there/);
    await pressControl('radio', 'An earlier day');
    await pickDate('Last day', lastDay);
    return roomId;
  }

  it('ends a passcode at midnight on an earlier last day', async () => {
    const lastDay = getDateFromToday(3);
    const roomId = await chooseLastDay(lastDay);

    await pressButton('Issue access');

    const passcode = await readActivePasscode();
    expect(await server.isUnlocked(roomId, passcode, `${lastDay}T15:59:59Z`)).toBe(true);
    expect(await server.isUnlocked(roomId, passcode, `${lastDay}T16:00:00Z`)).toBe(false);
  });

  it('refuses a last day after the lease', async () => {
    await chooseLastDay(getDateFromToday(700));

    expect(await screen.findByText('The last day must be within the lease.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Issue access' })).toBeDisabled();
  });
});

describe('a visitor passcode', () => {
  async function openVisitorForm() {
    const { roomId, communityId } = await manager.createRooms();
    await phone.startApp(await createStaff(server.url, manager, [communityId]), `/room/${roomId}`);
    await pressButton('Let a visitor in');
    await pressControl('radio', 'Cleaner');
    return roomId;
  }

  it('opens the door only during the chosen hours', async () => {
    const roomId = await openVisitorForm();
    const date = getDateFromToday(2);
    await pressControl('radio', 'At a set time');
    await pickDate('Day', date);
    await pickTime('Time', '14:30');
    await pressControl('radio', '4 h');

    await pressButton('Issue passcode');

    const passcode = await readActivePasscode();
    const isUnlockedAt = (time) => server.isUnlocked(roomId, passcode, `${date}T${time}:00+08:00`);
    expect(await Promise.all(['14:29', '14:30', '18:29', '18:30'].map(isUnlockedAt))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('is rejected, with its input kept, when the room was let while it was queued', async () => {
    const roomId = await openVisitorForm();
    phone.goOffline();
    await pressButton('Issue passcode');
    await readShownPasscode();
    await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));

    phone.goOnline();

    await screen.findByText('This passcode will not work');
    await pressButton('Done');
    await pressButton('Correct');
    expect(await screen.findByLabelText('Visitor or purpose')).toHaveDisplayValue('Cleaner');
    expect(await screen.findByText('Only a manager can let a visitor into an occupied room.')).toBeOnTheScreen();
  });
});
