import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton, pressControl } from '../support/jest/userActions';
import { buildTicketPayload, createTicket, fetchRepairLink } from '../support/repairPayloads';
import { createManager, createStaff } from '../support/testClient';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { server, phone } = setUpPhone();

async function openNewTicket(overrides = {}) {
  const manager = await createManager(server.url);
  const { ticketId } = await createTicket(manager, overrides);
  await phone.startApp(manager, `/repair/${ticketId}`);
  await screen.findByText('Timeline');
  return { manager, ticketId };
}

/** Opens the tab on an urgent ticket in room 101, and a newer one in room 202 that the manager has started. */
async function openRepairList() {
  const manager = await createManager(server.url);
  const { roomIds } = await manager.createRooms(['101', '202']);
  await manager.applyEdit('createRepairTicket', buildTicketPayload(roomIds[0], { priority: 'urgent' }));
  const { ticketId } = await manager.applyEdit('createRepairTicket', buildTicketPayload(roomIds[1]));
  await manager.applyEdit('startRepairTicket', { ticketId });
  await phone.startApp(manager, '/repairs');
  await screen.findByText('To do 2');
}

function listRoomNumbers() {
  return screen.queryAllByText(/^Building A · \d+ · Maple Court/).map(({ props }) => props.children.split(' · ')[1]);
}

function waitForRecords(client, expectedRecords) {
  return waitFor(async () => expect(await client.pullRecords()).toMatchObject(expectedRecords));
}

it('check 9: blocks done until a note is added, then shows 3 events', async () => {
  const { manager } = await openNewTicket({ category: 'door_lock', priority: 'urgent' });
  await pressButton(/Assignee/);
  await pressControl('radio', 'Lin Wei (me)');
  await pressButton('Start work');
  await pressButton('Mark as done');

  expect(await screen.findByText('Add a note about the work before marking it done.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as done' })).toBeDisabled();

  await enterText('What was done?', 'Replaced the latch');
  await pressButton('Mark as done');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
  await waitForRecords(manager, { repairTickets: [{ status: 'done' }] });
  expect((await manager.pullRecords()).repairEvents).toHaveLength(3);
});

it('names the present status of an overtaken transition and keeps its note', async () => {
  const { manager, ticketId } = await openNewTicket();
  await pressButton('Assign to me and start');
  await waitForRecords(manager, { repairTickets: [{ status: 'in_progress' }] });
  phone.goOffline();
  await pressButton('Mark as done');
  await enterText('What was done?', 'Replaced the latch');
  await pressButton('Mark as done');
  await screen.findByText('Marked as done');
  await manager.applyEdit('transitionRepairTicket', { ticketId, toStatus: 'cancelled' });

  phone.goOnline();
  await phone.restartApp('/sync');
  await screen.findByText('This repair has moved on. Its status is now “Cancelled”.');
  await pressButton('Correct');
  await pressButton('Save');

  await waitForRecords(manager, { repairNotes: [{ ticketId, text: 'Replaced the latch' }] });
});

it('lists an urgent repair before a newer one', async () => {
  await openRepairList();

  expect(listRoomNumbers()).toEqual(['101', '202']);
});

it.each([
  ['Status', 'In progress', ['202']],
  ['Priority', 'Urgent', ['101']],
])('filters by %s', async (filterLabel, optionLabel, expectedRoomNumbers) => {
  await openRepairList();

  await pressButton(filterLabel);
  await pressControl('radio', optionLabel);

  expect(listRoomNumbers()).toEqual(expectedRoomNumbers);
});

it('filters by the repairs assigned to the member', async () => {
  await openRepairList();

  await pressControl('checkbox', 'Mine');

  expect(listRoomNumbers()).toEqual(['202']);
});

it('counts only the unfinished repairs that match the other filters', async () => {
  await openRepairList();

  await pressControl('checkbox', 'Mine');

  expect(screen.getByRole('checkbox', { name: 'To do 1' })).toBeChecked();
});

it('offers to search all repairs when a filter excludes the match', async () => {
  await openRepairList();
  await pressControl('checkbox', 'Mine');
  await enterText('Room or problem', '101');

  await pressButton('Search all repairs');

  expect(listRoomNumbers()).toEqual(['101']);
});

it('searches by room number', async () => {
  await openRepairList();

  await enterText('Room or problem', '２０２');

  expect(listRoomNumbers()).toEqual(['202']);
});

it('clears the filters each time that Home opens the tab', async () => {
  await openRepairList();

  for (let visitIndex = 0; visitIndex < 2; visitIndex++) {
    await pressControl('checkbox', 'Mine');
    expect(listRoomNumbers()).toEqual(['202']);
    await pressControl('tab', 'Home');
    await pressButton('Open repairs, 2');
    // FlashList recycles rows, so their order in the tree is no longer their order on screen.
    expect(listRoomNumbers().sort()).toEqual(['101', '202']);
  }
});

it('keeps the input of a new repair when its room is changed', async () => {
  const manager = await createManager(server.url);
  const { roomIds } = await manager.createRooms(['101', '202']);
  await phone.startApp(manager, `/room/${roomIds[0]}`);
  await pressButton('New repair');
  await pressControl('radio', 'Plumbing');
  await enterText('What is wrong?', 'Tap drips');

  await pressButton(/Building A · 101/);
  await pressButton(/Building A · 202/);
  await pressButton('Report repair');

  await waitForRecords(manager, {
    repairTickets: [{ roomId: roomIds[1], category: 'plumbing', description: 'Tap drips' }],
  });
});

it('reopens a rejected repair with its input', async () => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();
  await phone.startApp(manager, `/room/${roomId}`);
  await pressButton('New repair');
  await pressControl('radio', 'Plumbing');
  await enterText('What is wrong?', 'Tap drips');
  await manager.applyEdit('deleteRoom', { roomId });
  await pressButton('Report repair');

  await pressButton(/not saved|rejected/);
  await pressButton('Correct');

  expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('Tap drips');
  expect(screen.getByRole('radio', { name: 'Plumbing' })).toBeChecked();
});

it('opens a ticket from the inbox and marks its entry as read', async () => {
  const manager = await createManager(server.url);
  const { ticketId, communityId } = await createTicket(manager);
  const staff = await createStaff(server.url, manager, [communityId]);
  await manager.applyEdit('assignRepairTicket', { ticketId, assigneeId: staff.session.memberId });
  await phone.startApp(staff);

  await pressButton('Notifications, 1 unread');
  await pressButton(/Assigned to you/);

  expect(await screen.findByRole('button', { name: 'Start work' })).toBeOnTheScreen();
  await waitForRecords(staff, { notifications: [{ readAt: expect.any(String) }] });
});

it('scales a library photo down and shows it while offline', async () => {
  await openNewTicket();
  phone.goOffline();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }] });
  phone.device.encodeJpeg.mockResolvedValue(new Uint8Array(1000));

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(phone.device.encodeJpeg).toHaveBeenCalledWith('file:///photo.heic', { width: 1200, quality: 0.8 });
});

it.each([
  ['is saved', async () => new Uint8Array(1000)],
  ['cannot be decoded', () => Promise.reject(new Error('the image is corrupt'))],
])("deletes the picker's copy of a photo that %s", async (_description, encodeJpeg) => {
  await openNewTicket();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }] });
  phone.device.encodeJpeg.mockImplementation(encodeJpeg);

  await pressButton('Add photo');
  await pressButton('Choose from library');

  await waitFor(() => expect(phone.device.deleteTemporaryFile).toHaveBeenCalledWith('file:///photo.heic'));
});

it('links to Settings when the camera is denied', async () => {
  await openNewTicket();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(phone.device.openSettings).toHaveBeenCalled();
});

it('shares the tenant link from room detail', async () => {
  const manager = await createManager(server.url);
  const { roomId, tenancyId } = await manager.createTenancy();
  await phone.startApp(manager, `/room/${roomId}`);

  await pressButton(/Tenant repair link/);
  await pressButton('Share');

  expect(phone.device.shareText).toHaveBeenCalledWith(
    expect.stringContaining(await fetchRepairLink(manager, tenancyId)),
  );
});
