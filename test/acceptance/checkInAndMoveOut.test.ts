import { addDays, getCalendarDate } from '@lintel/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import {
  enterTenantDetails,
  enterText,
  pickDate,
  pressButton,
  pressControl,
  readShownPasscode,
} from '../support/jest/userActions';
import { buildCheckInPayload, buildPasscodeRequest, PASSCODE } from '../support/payloads';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);
const today = getCalendarDate(new Date().toISOString(), 'Asia/Shanghai');
let roomId, roomIds;

beforeEach(async () => {
  ({ roomId, roomIds } = await manager.createRooms(['101', '102']));
});

describe('check-in', () => {
  async function openCheckIn(openedRoomId = roomId) {
    await phone.startApp(manager, `/room/${openedRoomId}`);
    await pressButton('Check in');
  }

  async function goToAccessStep() {
    await enterTenantDetails();
    await screen.findByText('Rent and deposit');
    await pressButton('Next');
  }

  async function checkInOffline(openedRoomId) {
    await openCheckIn(openedRoomId);
    phone.goOffline();
    await goToAccessStep();
    await pressButton('Confirm');
    return readShownPasscode();
  }

  it('check 4: shows a passcode once, pending and then active, and occupies the room', async () => {
    await server.setDoorResponseMode('timeout');
    await openCheckIn();
    await enterTenantDetails();
    await pressControl('radio', '1 year');
    await pressButton('Next');

    await pressButton('Confirm');
    const passcode = await readShownPasscode();
    expect(passcode).toMatch(/^\d{6}$/);
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    await server.setDoorResponseMode('confirm');
    await server.setClockOffset(60);
    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(await server.isUnlocked(roomId, passcode)).toBe(true);

    await pressButton('Done');
    expect(await screen.findByText('Occupied')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Passcode \d/, { includeHiddenElements: true })).toBeNull();
  });

  it('check 5: shows an inline error for an end date before the start, and cannot go on', async () => {
    await openCheckIn();
    await enterTenantDetails();

    await pickDate('End date', addDays(today, -1));

    expect(await screen.findByRole('alert', { name: 'The end date must be after the start date.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Confirm', disabled: false })).toBeNull();
  });

  it('check 8: queues offline, and issues the passcode after reconnecting', async () => {
    const passcode = await checkInOffline(roomIds[1]);
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect((await manager.pullRecords()).tenancies).toEqual([]);

    phone.goOnline();

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(await server.isUnlocked(roomIds[1], passcode)).toBe(true);
  });

  it("prefills the room's rent", async () => {
    await openCheckIn();

    await enterTenantDetails();

    expect(await screen.findByLabelText('Monthly rent')).toHaveDisplayValue('3,000');
  });

  it('keeps the preset term when the start date changes', async () => {
    await openCheckIn();
    await enterTenantDetails();

    await pickDate('Start date', '2027-03-01');

    expect(await screen.findByRole('button', { name: 'End date, 29 Feb 2028' })).toBeOnTheScreen();
  });

  it('hints at a wrong check character', async () => {
    await openCheckIn();

    await enterText('ID number', '110105194912310021');

    expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();
  });

  it('shares the passcode with the room and the dates', async () => {
    const passcode = await checkInOffline(roomId);

    await pressButton('Share');

    expect(phone.device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(new RegExp(`Maple Court · Building A · 101 is ${passcode}. It works \\d+ \\w+ \\d{4} – `)),
    );
  });

  it('goes one step back on the back button, with the input kept', async () => {
    await openCheckIn();
    await enterTenantDetails('Zhang Min');
    await screen.findByText('Rent and deposit');

    await act(async () => router.back());

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Zhang Min');
  });

  it('asks before the back button discards input', async () => {
    await openCheckIn();
    await enterText('Full name', 'Zhang Min');

    await act(async () => router.back());
    await pressButton('Discard');

    expect(await screen.findByText('Ready to let')).toBeOnTheScreen();
  });

  it('queues one edit on a double tap', async () => {
    await openCheckIn();
    await goToAccessStep();
    const confirmButton = await screen.findByRole('button', { name: 'Confirm', disabled: false });

    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await screen.findByText('Active');

    expect(phone.network.requestedPaths.filter((path) => path === '/outbox')).toHaveLength(1);
  });

  describe('when another phone took the room first', () => {
    beforeEach(async () => {
      await checkInOffline(roomId);
      await pressButton('Done');
      await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));
      phone.goOnline();
      await pressButton(/1 change was not saved/);
    });

    it('says why, and that the passcode will not work', async () => {
      expect(await screen.findByText('The room is no longer vacant.')).toBeOnTheScreen();
      expect(screen.getByText('The passcode that was shown will not work.')).toBeOnTheScreen();
    });

    it('checks the tenant into another room without typing again', async () => {
      await pressButton('Correct');
      await pressButton(/This room is not vacant/);
      await pressButton(/Building A · 102/);
      await pressButton('Next');
      await screen.findByText('Rent and deposit');
      await pressButton('Next');
      await pressButton('Confirm');
      await screen.findByText('Active');

      expect(await server.isUnlocked(roomIds[1], await readShownPasscode())).toBe(true);
    });

    it('asks before a corrected rent is discarded', async () => {
      await pressButton('Correct');
      await pressButton('Next');
      await enterText('Monthly rent', '3200');

      await pressButton('Close');

      expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    });

    it('asks before a corrected access choice is discarded', async () => {
      await pressButton('Correct');
      await pressButton('Next');
      await screen.findByText('Rent and deposit');
      await pressButton('Next');
      await pressControl('checkbox', /^Passcode, /);

      await pressButton('Close');

      expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    });

    it('discards the edit after a confirmation', async () => {
      await pressButton('Discard');
      await pressButton('Discard change');

      expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    });
  });
});

describe('move-out', () => {
  beforeEach(async () => {
    const credentials = [buildPasscodeRequest(), buildPasscodeRequest({ holderName: 'Wang Hao', passcode: '730518' })];
    const lease = {
      startDate: addDays(today, -30),
      endDate: addDays(today, 300),
      deposit: 300_000,
      checkInMeterNote: 'Power 4,120',
    };
    await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, { ...lease, credentials }));
    await phone.startApp(manager, `/room/${roomId}`);
    await waitFor(() => expect(screen.getAllByText('Active')).toHaveLength(2));
    await pressButton('Move out');
  });

  it('check 6: revokes both credentials, vacates the room and ends the tenancy', async () => {
    await enterText('Deduction', '500');

    await pressButton('Confirm move-out');

    await waitFor(() => expect(screen.getAllByText('Revoked')).toHaveLength(2));
    expect(await server.isUnlocked(roomId, PASSCODE)).toBe(false);
    expect(await manager.pullRecord('rooms', roomId)).toMatchObject({ status: 'vacant' });
    expect((await manager.pullRecords()).tenancies).toMatchObject([{ status: 'ended', depositDeduction: 50_000 }]);
  });

  it('check 7: refuses a deduction above the deposit and saves nothing', async () => {
    await enterText('Deduction', '4000');

    expect(
      await screen.findByRole('alert', { name: 'The deduction cannot be more than the deposit.' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm move-out' })).toBeDisabled();
    expect(phone.network.requestedPaths).not.toContain('/outbox');
  });

  it('shows the opening meter note', async () => {
    expect(await screen.findByText('At check-in: Power 4,120')).toBeOnTheScreen();
  });

  it('shares a receipt with the refund', async () => {
    await enterText('Deduction', '500');
    await pressButton('Confirm move-out');

    await pressButton('Share');

    expect(phone.device.shareText).toHaveBeenCalledWith(expect.stringContaining('Deposit refund: ¥2,500'));
  });

  it('shares dates with ordinary spaces', async () => {
    await pressButton('Confirm move-out');

    await pressButton('Share');

    expect(phone.device.shareText).toHaveBeenCalledWith(expect.not.stringContaining('\u00A0'));
  });

  it('says that the door still opens while the move-out is queued', async () => {
    phone.goOffline();

    await pressButton('Confirm move-out');

    expect(await screen.findAllByText('They can still get in until this phone syncs.')).not.toHaveLength(0);
  });

  it('raises the red alert on Home when the door does not confirm', async () => {
    await server.setDoorResponseMode('timeout');
    await pressButton('Confirm move-out');
    await waitFor(() => expect(screen.getAllByText('The door has not confirmed')).toHaveLength(2));

    await pressButton('Done');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Someone may still get in/ })).toBeOnTheScreen();
  });
});
