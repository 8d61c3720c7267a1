import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton } from '../support/jest/userActions';
import { buildPasscodeRequest } from '../support/payloads';
import {
  areCredentialsActive,
  checkInTenant,
  getDateFromToday,
  importTenant,
  moveOutTenant,
} from '../support/tenancyFactories';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);

async function searchFromHome(query) {
  await pressButton('Room, tenant or phone');
  await enterText('Room, tenant or phone', query);
}

it('finds a tenant by part of the phone number while offline', async () => {
  const { roomIds } = await manager.createRooms(['101', '102']);
  await checkInTenant(manager, roomIds[0], { name: 'Li Na', phone: '13800138000' });
  await checkInTenant(manager, roomIds[1], { name: 'Zhao Lei', phone: '13912345678' });
  await phone.startApp(manager);
  await screen.findByText('Needs attention');
  phone.goOffline();

  await searchFromHome('1234 56');

  expect(await screen.findByText('Zhao Lei')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

it('lists the results that do not fit above the keyboard too', async () => {
  await manager.createRooms(['101', '102', '103', '104', '105', '106', '107', '108']);
  await phone.startApp(manager);

  await searchFromHome('10');

  expect(await screen.findByText('Building A · 108')).toBeOnTheScreen();
});

it('moves a tenant out in four taps from Home', async () => {
  await checkInTenant(manager, (await manager.createRooms()).roomId);
  await phone.startApp(manager);

  await searchFromHome('lina');
  await pressButton(/Li Na/);
  await pressButton('Move out');
  await pressButton('Confirm move-out');

  expect(await screen.findByText('Li Na has moved out')).toBeOnTheScreen();
});

it('lists urgent repairs, then overdue leases, then ending leases, and nothing else', async () => {
  const { roomId, roomIds } = await manager.createRooms(['101', '102', '103']);
  await checkInTenant(manager, roomIds[0], { remainingDays: 9 });
  await checkInTenant(manager, roomIds[1], { remainingDays: -3 });
  await checkInTenant(manager, roomIds[2], { remainingDays: 31 });
  for (const priority of ['urgent', 'normal']) {
    const ticket = { ticketId: randomUUID(), roomId, category: 'plumbing', photoRefs: [] };
    await manager.applyEdit('createRepairTicket', { ...ticket, priority, description: `Leak, ${priority}` });
  }

  await phone.startApp(manager);

  const rows = await screen.findAllByText(/^(Leak|Lease)/);
  expect(rows.map(({ props }) => props.children)).toEqual([
    'Leak, urgent',
    'Lease ended 3 days ago',
    'Lease ends in 9 days',
  ]);
});

it('shows a notice while the door has not confirmed new dates', async () => {
  const { roomId } = await manager.createRooms();
  const { tenancyId } = await checkInTenant(manager, roomId, { credentials: [buildPasscodeRequest()] });
  await waitFor(async () => expect(await areCredentialsActive(manager)).toBe(true));
  await server.setDoorResponseMode('timeout');
  await manager.applyEdit('renewLease', { tenancyId, endDate: getDateFromToday(400), rent: 300_000 });

  await phone.startApp(manager);

  expect(await screen.findByText('Building A · 101 · 1 update is waiting')).toBeOnTheScreen();
});

it("ends the red alert when an imported tenant's old access is recorded as removed", async () => {
  const { tenancyId } = await importTenant(manager);
  await moveOutTenant(manager, tenancyId);
  await phone.startApp(manager);

  await pressButton(/may still get in/);
  await pressButton(/Li Na/);
  await pressButton('Record as removed');
  await pressButton('Yes, it is removed');
  await screen.findByText('They can no longer open the door.');
  await pressButton('Done');
  await pressButton('Back');

  await screen.findByText('Needs attention');
  expect(screen.queryByText(/may still get in/)).not.toBeOnTheScreen();
});
