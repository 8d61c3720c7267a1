import { screen, waitFor } from '@testing-library/react-native';

import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pickDate, pressButton, pressControl } from '../support/jest/userActions';
import { buildPasscodeRequest, ID_NUMBER, PASSCODE } from '../support/payloads';
import {
  areCredentialsActive,
  checkInTenant,
  getDateFromToday,
  importTenant,
  moveOutTenant,
} from '../support/tenancyFactories';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);

/** Opens Li Na, whose lease ends in 10 days and whose passcode is on the door. */
async function openTenant() {
  const { roomId } = await manager.createRooms();
  const ids = await checkInTenant(manager, roomId, { remainingDays: 10, credentials: [buildPasscodeRequest()] });
  await phone.startApp(manager, `/tenant/${ids.tenancyId}`);
  await screen.findByText('138 0013 8000');
  await waitFor(async () => expect(await areCredentialsActive(manager)).toBe(true));
  return { roomId, ...ids };
}

function waitForRecord(table, id, expectedFields) {
  return waitFor(async () => expect(await manager.pullRecord(table, id)).toMatchObject(expectedFields));
}

function isUnlockedInDays(roomId, dayCount) {
  return server.isUnlocked(roomId, PASSCODE, `${getDateFromToday(dayCount)}T04:00:00.000Z`);
}

describe('the Tenants tab', () => {
  beforeEach(async () => {
    const { roomIds } = await manager.createRooms(['101', '102', '103', '104', '105']);
    await checkInTenant(manager, roomIds[0], { name: 'Li Na', remainingDays: 31 });
    await checkInTenant(manager, roomIds[1], { name: 'Zhao Lei', remainingDays: 30 });
    await checkInTenant(manager, roomIds[2], { name: 'Sun Yue', remainingDays: 0 });
    await checkInTenant(manager, roomIds[3], { name: 'Chen Jing', remainingDays: -1 });
    await moveOutTenant(manager, (await checkInTenant(manager, roomIds[4], { name: 'Qian Kun' })).tenancyId);
    await phone.startApp(manager, '/tenants');
    await screen.findByText('Li Na');
  });

  function listShownNames() {
    return screen.getAllByText(/^(Li Na|Zhao Lei|Sun Yue|Chen Jing|Qian Kun)$/).map(({ props }) => props.children);
  }

  it.each([
    ['Current 4', ['Li Na', 'Zhao Lei', 'Sun Yue', 'Chen Jing']],
    ['Ending 2', ['Sun Yue', 'Zhao Lei']],
    ['Overdue 1', ['Chen Jing']],
    ['Former 1', ['Qian Kun']],
  ])('lists the tenants of %s', async (chipLabel, expectedNames) => {
    await pressControl('radio', chipLabel);

    await waitFor(() => expect(listShownNames().sort()).toEqual([...expectedNames].sort()));
  });

  it('finds a tenant by room number', async () => {
    await enterText('Name, room or phone', '102');

    await waitFor(() => expect(listShownNames()).toEqual(['Zhao Lei']));
  });

  it('starts a check-in with the vacant rooms', async () => {
    await pressButton('Check in');
    await pressButton(/Building A · 105/);

    expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  it('keeps the same passcode working after the old end date', async () => {
    const { roomId } = await openTenant();
    expect(await isUnlockedInDays(roomId, 11)).toBe(false);

    await pressButton('Renew lease');
    await pressButton('Confirm renewal');

    await waitFor(async () => expect(await isUnlockedInDays(roomId, 11)).toBe(true));
  });

  it('shows the new rent and the earlier term while offline', async () => {
    await openTenant();
    phone.goOffline();

    await pressButton('Renew lease');
    await enterText('Monthly rent', '3200');
    await pressButton('Confirm renewal');

    expect(await screen.findByText('Earlier terms')).toBeOnTheScreen();
    expect(screen.getByText('¥3,000 a month')).toBeOnTheScreen();
    expect(screen.getByText('¥3,200')).toBeOnTheScreen();
  });

  it('cannot be confirmed with a term above 36 months', async () => {
    await openTenant();

    await pressButton('Renew lease');
    await pickDate('New end date', getDateFromToday(1200));

    expect(await screen.findByText('A term can be at most 36 months.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm renewal' })).toBeDisabled();
  });
});

describe('corrections', () => {
  it('sends a corrected end date to the door', async () => {
    const { roomId } = await openTenant();

    await pressButton('Correct lease');
    await pickDate('End date', getDateFromToday(5));
    await pressButton('Save');

    await waitFor(async () => expect(await isUnlockedInDays(roomId, 6)).toBe(false));
  });

  it('keeps the ID number when its field stays empty', async () => {
    const { tenantId } = await openTenant();

    await pressButton('Edit details');
    await enterText('Phone number', '139-0013-9000');
    await pressButton('Save');

    await waitForRecord('tenants', tenantId, { phone: '+8613900139000', idNumberLastFour: '002X' });
  });

  it('asks for the number of another document type', async () => {
    await openTenant();

    await pressButton('Edit details');
    await pressControl('radio', 'Other document');
    await pressButton('Save');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  it('reopens a rejected lease correction with its input', async () => {
    const { tenancyId } = await openTenant();
    phone.goOffline();
    await pressButton('Correct lease');
    await enterText('Deposit', '4500');
    await pressButton('Save');
    await moveOutTenant(manager, tenancyId);

    phone.goOnline();
    await pressButton(/1 change was not saved/);
    await pressButton('Correct');

    expect(await screen.findByLabelText('Deposit')).toHaveDisplayValue('4,500');
  });

  it("completes an imported tenant's ID number without a phone number", async () => {
    const { tenancyId } = await importTenant(manager);
    await phone.startApp(manager, `/tenant/${tenancyId}`);

    await pressButton(/Details are incomplete/);
    await enterText('ID number', ID_NUMBER);
    await pressButton('Save');

    expect(await screen.findByText('No phone number yet.')).toBeOnTheScreen();
  });
});

describe('tenant detail', () => {
  it('calls the tenant', async () => {
    await openTenant();

    await pressButton('Call Li Na');

    expect(phone.device.callPhone).toHaveBeenCalledWith('+8613800138000');
  });

  it('shows the full ID number only until the manager leaves the screen', async () => {
    await openTenant();
    await pressButton('Show');
    await screen.findByText('110105 19491231 002X');

    await pressButton('Correct lease');
    await pressButton('Close');

    expect(await screen.findByText('•••• 002X')).toBeOnTheScreen();
  });

  it('says that showing the ID number needs the server', async () => {
    await openTenant();
    phone.goOffline();

    await pressButton('Show');

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });
});
