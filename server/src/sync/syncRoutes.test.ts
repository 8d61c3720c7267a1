import { countRecords } from '@lintel/domain';
import { beforeEach, expect, it } from 'vitest';

import { buildCheckInPayload, buildRoomsPayload, ID_NUMBER } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';

const server = setUpTestServer();
let manager, communityId, buildingId, roomId, roomIds;

beforeEach(async () => {
  manager = await createManager(server.url);
  ({ communityId, buildingId, roomId, roomIds } = await manager.createRooms(['101', '102', '103', '104', '105']));
});

async function pullPage(cursor?, limit?) {
  return (await manager.http.get('/sync', { params: { cursor, limit } })).data;
}

async function pullPages(cursor, limit) {
  const pages = [await pullPage(cursor, limit)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(pages.at(-1).cursor, limit));
  return pages;
}

function listRooms(pages) {
  return pages.flatMap((page) => page.records.rooms);
}

it('sends nothing on a second pull', async () => {
  const { cursor } = await pullPage();

  const page = await pullPage(cursor);

  expect(countRecords(page.records)).toBe(0);
  expect(page).toMatchObject({ cursor, appliedItemIds: [], hasMore: false, requiresFullSync: false });
});

it('sends only the record that changed', async () => {
  const { cursor } = await pullPage();
  await manager.applyEdit('updateRoom', { roomId, rentMonthly: 1 });

  const { records } = await pullPage(cursor);

  expect(Object.values(records).flat()).toMatchObject([{ id: roomId, rentMonthly: 1 }]);
});

it('carries a deletion', async () => {
  const { cursor } = await pullPage();
  await manager.applyEdit('deleteRoom', { roomId });

  expect((await pullPage(cursor)).records.rooms).toMatchObject([{ id: roomId, deletedAt: server.getNow() }]);
});

it("lists the member's own applied items, and no refused one", async () => {
  const staff = await createStaff(server.url, manager, [communityId]);
  const { cursor } = await pullPage();
  const { data } = await manager.sendEdit('updateRoom', { roomId, rentMonthly: 1 });
  await manager.sendEdit('updateRoom', { roomId, floor: 99 });
  await staff.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: true });

  expect((await pullPage(cursor)).appliedItemIds).toEqual([data.id]);
});

it.each([1, 2, 3])('sends each row once when pages of %i end inside a version', async (limit) => {
  const rooms = listRooms(await pullPages(undefined, limit));

  expect(rooms.map(({ id }) => id).sort()).toEqual(roomIds.sort());
});

it('tells the size of a full sync on its first page', async () => {
  const expectedCount = countRecords(await manager.pullRecords());

  expect((await pullPage(undefined, 2)).totalRecordCount).toBe(expectedCount);
});

it('sends a row again when it changes between two pages', async () => {
  const firstPage = await pullPage(undefined, 4);
  const [{ id }] = firstPage.records.rooms;
  await manager.applyEdit('updateRoom', { roomId: id, rentMonthly: 1 });

  const rooms = listRooms(await pullPages(firstPage.cursor, 4));

  expect(rooms).toContainEqual(expect.objectContaining({ id, rentMonthly: 1 }));
});

it('misses no row while eight writers commit', async () => {
  const pages = [await pullPage()];
  let isWriting = true;
  const writing = Promise.all(
    Array.from({ length: 8 }, async (_value, writerIndex) => {
      for (let index = 0; index < 15; index++) {
        await manager.applyEdit('createRooms', buildRoomsPayload(buildingId, [`${writerIndex}-${index}`]));
      }
    }),
  ).finally(() => (isWriting = false));

  while (isWriting) pages.push(await pullPage(pages.at(-1).cursor, 7));
  await writing;
  pages.push(...(await pullPages(pages.at(-1).cursor, 7)));

  expect(listRooms(pages)).toHaveLength(roomIds.length + 8 * 15);
});

it('starts again from an unreadable cursor', async () => {
  const page = await pullPage('not-a-cursor');

  expect(page.requiresFullSync).toBe(true);
  expect(page.records.rooms).toHaveLength(roomIds.length);
});

it('starts again from a cursor that is ahead of the database', async () => {
  const { cursor, profile } = await pullPage();
  await server.database
    .updateTable('organisations')
    .set({ version: 1 })
    .where('id', '=', profile.organisation.id)
    .execute();

  expect((await pullPage(cursor)).requiresFullSync).toBe(true);
});

it("returns lease dates unshifted by the server's time zone", async () => {
  const { tenancyId, startDate, endDate } = await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(await manager.pullRecord('tenancies', tenancyId)).toMatchObject({ startDate, endDate });
});

it('sends no hash, ciphertext or full ID number', async () => {
  await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(JSON.stringify(await pullPage())).not.toMatch(new RegExp(`secretHash|Ciphertext|${ID_NUMBER}`));
});
