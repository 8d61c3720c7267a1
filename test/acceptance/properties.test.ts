import { screen, waitFor } from '@testing-library/react-native';

import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton } from '../support/jest/userActions';
import { buildBuildingPayload, buildCommunityPayload } from '../support/payloads';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);
const ROOM_NUMBERS = [1, 2, 3, 4, 5, 6].flatMap((floor) => [1, 2, 3, 4].map((position) => `${floor}0${position}`));

async function expectServerRecords(table, expected) {
  await waitFor(async () => expect((await manager.pullRecords())[table]).toMatchObject(expected));
}

describe('bulk-add', () => {
  async function openBulkAdd(communityId, roomsPerFloor) {
    await phone.startApp(manager, `/community/${communityId}`);
    await pressButton('Add rooms');
    await enterText('Rooms per floor', roomsPerFloor);
  }

  it('check 2: creates 24 vacant rooms, 101 to 604', async () => {
    const { communityId } = await manager.applyEdit('createCommunity', buildCommunityPayload());
    await manager.applyEdit('createBuilding', buildBuildingPayload(communityId, { floors: 6 }));
    await openBulkAdd(communityId, '4');

    await pressButton('Add rooms');

    expect(await screen.findByRole('button', { name: 'Room 604, Vacant' })).toBeOnTheScreen();
    const { rooms } = await manager.pullRecords();
    expect(rooms.map(({ number, status }) => `${number} ${status}`).sort()).toEqual(
      ROOM_NUMBERS.map((number) => `${number} vacant`),
    );
  });

  it('check 3: adds none and says that 24 were skipped', async () => {
    const { communityId } = await manager.createRooms(ROOM_NUMBERS);
    await openBulkAdd(communityId, '4');

    await pressButton('Add rooms');

    expect(await screen.findByText('0 rooms added, 24 skipped')).toBeOnTheScreen();
    expect((await manager.pullRecords()).rooms).toHaveLength(24);
  });

  it('previews the added and skipped counts', async () => {
    const { communityId } = await manager.createRooms(['101']);

    await openBulkAdd(communityId, '2');

    expect(await screen.findByText('11 to add')).toBeOnTheScreen();
    expect(screen.getByText('1 to skip')).toBeOnTheScreen();
  });

  it.each([
    ['Number pattern', '{nn}', /gives two rooms the same number/],
    ['Rooms per floor', '400', 'Add at most 2000 rooms at a time.'],
    ['To floor', '7', 'The building has no such floor.'],
  ])('shows an inline error when %s is %s', async (label, text, expectedError) => {
    const { communityId } = await manager.createRooms();
    await openBulkAdd(communityId, '2');

    await enterText(label, text);
    await pressButton('Add rooms');

    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });
});

it('leads from the empty Home to a first room', async () => {
  await phone.startApp(manager);

  await pressButton('Create your first community');
  await enterText('Name', 'Maple Court');
  await enterText('City', 'Hangzhou');
  await pressButton('Save');
  await pressButton('Add building');
  await enterText('Building name', 'Building A');
  await enterText('Number of floors', '６');
  await pressButton('Save');
  await pressButton('Actions for Building A');
  await pressButton('Add one room');
  await enterText('Room number', '10A');
  await enterText('Floor', '1');
  await enterText('Monthly rent', '1150.10');
  await pressButton('Save');

  await expectServerRecords('rooms', [{ number: '10A', floor: 1, rentMonthly: 115010, areaM2: null }]);
});

it("keeps another member's change to a field that the form did not touch", async () => {
  const { roomId } = await manager.createRooms();
  await phone.startApp(manager, `/room/edit?roomId=${roomId}`);
  await enterText('Monthly rent', '3,500');
  await manager.applyEdit('updateRoom', { roomId, areaM2: 50 });

  await pressButton('Save');

  await expectServerRecords('rooms', [{ rentMonthly: 350_000, areaM2: 50 }]);
});

it('deletes a community after a confirmation', async () => {
  await manager.createRooms();
  await phone.startApp(manager, '/communities');

  await pressButton('Actions for Maple Court');
  await pressButton('Delete community');
  await pressButton('Delete');

  await expectServerRecords('communities', [{ deletedAt: expect.any(String) }]);
});

it('says why a community with an occupied room cannot be deleted', async () => {
  await manager.createTenancy();
  await phone.startApp(manager, '/communities');

  await pressButton('Actions for Maple Court');

  expect(await screen.findByText('1 room is occupied. Move the tenant out first.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete community' })).toBeNull();
});

it('opens the list of the count that was pressed', async () => {
  const { roomId } = await manager.createRooms(['101', '102']);
  await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: true });
  await phone.startApp(manager);

  await pressButton('Maintenance, 1');

  expect(await screen.findByText('Building A · 101')).toBeOnTheScreen();
  expect(screen.queryByText('Building A · 102')).toBeNull();
});

it('keeps the input and says so when storage is full', async () => {
  await phone.startApp(manager, '/community/new');
  await enterText('Name', 'Maple Court');
  await enterText('City', 'Hangzhou');
  jest.spyOn(phone.device.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save');

  expect(await screen.findByText(/This phone could not save the change/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maple Court');
  expect(await screen.findByRole('button', { name: 'Save', disabled: false })).toBeOnTheScreen();
});

it('offers to try again when storage cannot be read', async () => {
  jest.spyOn(phone.device.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await phone.startApp(manager);
  await screen.findByText('Cannot read this phone’s storage');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Vacant, 0' })).toBeOnTheScreen();
});
