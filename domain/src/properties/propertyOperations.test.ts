import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload, buildRoomsPayload } from '../../../test/support/payloads';

let runOperation, findRecord, checkInTenant, communityId, buildingId, roomId;

beforeEach(async () => {
  ({ runOperation, findRecord, checkInTenant, communityId, buildingId, roomId } = await createMemoryOrganisation());
});

it('skips room numbers that exist, in any case or width', async () => {
  const { result } = await runOperation('createRooms', buildRoomsPayload(buildingId, ['１０１', '10A', '10a']));

  expect(result).toEqual({ addedCount: 1, skippedCount: 2 });
});

it("rejects a room above the building's floors", async () => {
  await expect(runOperation('updateRoom', { roomId, floor: 7 })).rejects.toMatchObject({
    errorCode: 'floor_out_of_range',
  });
});

it("rejects another room's number", async () => {
  await runOperation('createRooms', buildRoomsPayload(buildingId, ['102']));

  await expect(runOperation('updateRoom', { roomId, number: '102' })).rejects.toMatchObject({
    errorCode: 'room_number_taken',
  });
});

it('rejects removing a floor that has rooms', async () => {
  await runOperation('updateRoom', { roomId, floor: 6 });

  await expect(runOperation('updateBuilding', { buildingId, floors: 5 })).rejects.toMatchObject({
    errorCode: 'floor_has_rooms',
  });
});

it('changes only the fields that an update carries', async () => {
  await runOperation('updateCommunity', { communityId, doorSystemSiteId: 'site-1' });

  await runOperation('updateCommunity', { communityId, city: 'Suzhou' });

  expect(findRecord('communities', communityId)).toMatchObject({
    name: 'Maple Court',
    city: 'Suzhou',
    doorSystemSiteId: 'site-1',
  });
});

it('rejects maintenance on an occupied room', async () => {
  await checkInTenant();

  await expect(runOperation('setRoomMaintenance', { roomId, isUnderMaintenance: true })).rejects.toMatchObject({
    errorCode: 'room_occupied',
  });
});

it("frees a deleted room's number", async () => {
  await runOperation('deleteRoom', { roomId });

  const { result } = await runOperation('createRooms', buildRoomsPayload(buildingId, ['101']));

  expect(result.addedCount).toBe(1);
});

describe.each(['deleteCommunity', 'deleteBuilding', 'deleteRoom'])('%s', (op) => {
  const runDeletion = () => runOperation(op, { communityId, buildingId, roomId });

  it('is blocked while the room is occupied', async () => {
    await checkInTenant();

    await expect(runDeletion()).rejects.toMatchObject({ errorCode: 'room_occupied' });
  });

  it('keeps the room and its number for history', async () => {
    await runDeletion();

    expect(findRecord('rooms', roomId)).toMatchObject({ number: '101', deletedAt: expect.any(String) });
  });

  it('cancels an open ticket', async () => {
    const ticketId = randomUUID();
    await runOperation('createRepairTicket', {
      ticketId,
      roomId,
      category: 'other',
      priority: 'low',
      description: 'Paint',
      photoRefs: [],
    });

    await runDeletion();

    expect(findRecord('repairTickets', ticketId).status).toBe('cancelled');
  });

  it('lets an unconfirmed revocation continue', async () => {
    const { tenancyId, credentialId } = await checkInTenant();
    await runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

    await runDeletion();

    expect(findRecord('credentials', credentialId)).toMatchObject({
      state: 'revoking',
      nextAttemptAt: expect.any(String),
    });
  });
});
