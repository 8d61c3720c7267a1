import { expect, it } from 'vitest';

import { buildCheckInPayload } from '../../../test/support/payloads';
import { setUpTestServer, TEST_START_TIME } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';

const server = setUpTestServer();

async function fetchPage(manager, params = {}) {
  return (await manager.http.get('/activity', { params })).data;
}

async function listActions(manager, params = {}) {
  return (await fetchPage(manager, params)).events.map(({ action }) => action);
}

it('says who checked in whom, where and when', async () => {
  const manager = await createManager(server.url);
  await manager.createTenancy();

  expect((await fetchPage(manager)).events[0]).toMatchObject({
    action: 'checkInTenant',
    at: TEST_START_TIME,
    memberName: 'Lin Wei',
    subjectName: 'Li Na',
    communityName: 'Maple Court',
    buildingName: 'Building A',
    roomNumber: '101',
  });
});

it('keeps the names of a deleted room', async () => {
  const manager = await createManager(server.url);
  const { roomId } = await manager.createRooms();

  await manager.applyEdit('deleteRoom', { roomId });

  expect((await fetchPage(manager)).events[0]).toMatchObject({ action: 'deleteRoom', roomNumber: '101' });
});

it('pages without a gap or a repeat while new events arrive', async () => {
  const manager = await createManager(server.url);
  await manager.createTenancy();
  const firstPage = await fetchPage(manager, { limit: 2 });
  await manager.createRooms();

  const secondPage = await fetchPage(manager, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.events).toMatchObject([{ action: 'checkInTenant' }, { action: 'createRooms' }]);
  expect(secondPage).toMatchObject({
    events: [{ action: 'createBuilding' }, { action: 'createCommunity' }],
    nextCursor: null,
  });
});

it('filters by community', async () => {
  const manager = await createManager(server.url);
  const { communityId } = await manager.createRooms();
  await manager.createTenancy();

  expect(await listActions(manager, { communityId })).toEqual(['createRooms', 'createBuilding', 'createCommunity']);
});

it('filters by member', async () => {
  const manager = await createManager(server.url);
  const { communityId, roomId } = await manager.createRooms();
  const staff = await createStaff(server.url, manager, [communityId]);
  await staff.applyEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(await listActions(manager, { memberId: staff.session.memberId })).toEqual([
    'checkInTenant',
    'acceptInvitation',
  ]);
});

it.each([
  ['promoteMember', 'staff', { role: 'manager' }],
  ['demoteMember', 'manager', { role: 'staff' }],
  ['changeMemberScope', 'staff', { communityIds: [] }],
  ['deactivateMember', 'staff', { active: false }],
  ['renameMember', 'staff', { displayName: 'Sun Lei' }],
])('logs %s', async (expectedAction, role, fields) => {
  const manager = await createManager(server.url);
  const { communityId } = await manager.createRooms();
  const { session } = await createStaff(server.url, manager, [communityId], { role });

  await manager.http.patch(`/members/${session.memberId}`, fields);

  expect(await listActions(manager, { limit: 2 })).toEqual([expectedAction, 'acceptInvitation']);
});

it('logs the viewing of an ID number', async () => {
  const manager = await createManager(server.url);
  const { tenantId } = await manager.createTenancy();

  await manager.http.post(`/tenants/${tenantId}/reveal-id-number`, {});

  expect((await fetchPage(manager)).events[0]).toMatchObject({ action: 'revealIdNumber', subjectName: 'Li Na' });
});

it('omits the reading of notifications', async () => {
  const manager = await createManager(server.url);

  await manager.applyEdit('markNotificationsRead', { notificationIds: [] });

  expect(await listActions(manager)).toEqual([]);
});
