import { z } from 'zod';

import type { Building, Room, Timestamp } from '../entities';
import { DomainError } from '../errors';
import { amountSchema, areaSchema, floorSchema, idSchema, roomNumberSchema } from '../input/fieldSchemas';
import { reportCode } from '../input/validation';
import { LIMITS } from '../limits';
import { defineOperation, type EditSubject } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord } from '../operations/recordReader';
import { describeBuilding, loadBuildingWithRooms } from './buildingOperations';
import { assertNotOccupied, deleteRooms, loadRoomContents } from './roomDeletion';
import { getRoomNumberKey } from './roomNumbers';

function describeRoom({ id, communityId, number }: Room): EditSubject {
  return { recordId: id, communityId, roomId: id, name: number };
}

function assertFloorInBuilding(floor: number, building: Building): void {
  if (floor > building.floors) {
    throw new DomainError('floor_out_of_range', `floor ${floor} exceeds the building's ${building.floors} floors`, {
      floors: building.floors,
    });
  }
}

export function assertRoomLimit(roomCount: number): void {
  const limit = LIMITS.roomsPerOrganisation;
  if (roomCount > limit) {
    throw new DomainError('room_limit_exceeded', `an organisation holds at most ${limit} rooms`, { limit });
  }
}

export function buildVacantRoom(
  building: Building,
  fields: Pick<Room, 'id' | 'number' | 'floor' | 'areaM2' | 'rentMonthly'>,
  now: Timestamp,
): Room {
  const parentIds = { buildingId: building.id, communityId: building.communityId };
  return { ...fields, ...parentIds, status: 'vacant', currentTenancyId: null, updatedAt: now, deletedAt: null };
}

export const createRooms = defineOperation({
  payloadSchema: z.object({
    buildingId: idSchema,
    areaM2: areaSchema.nullish(),
    rentMonthly: amountSchema.nullish(),
    rooms: z
      .array(z.object({ roomId: idSchema, number: roomNumberSchema, floor: floorSchema }))
      .min(1, reportCode('required'))
      .max(LIMITS.roomsPerBulkAdd, reportCode('too_many_rooms')),
    /** The bulk-add input that produced `rooms`. No rule reads it; a rejected edit reopens its form from it. */
    range: z.object({ fromFloor: z.int(), toFloor: z.int(), roomsPerFloor: z.int(), pattern: z.string() }).optional(),
  }),
  permission: 'manageProperties',
  async loadRecords(reader, { buildingId }) {
    return { ...(await loadBuildingWithRooms(reader, buildingId)), roomCount: await reader.countRooms() };
  },
  applyRules({ building, rooms: existingRooms, roomCount }, payload, context) {
    const { areaM2 = null, rentMonthly = null } = payload;
    const usedKeys = new Set(existingRooms.map((room) => getRoomNumberKey(room.number)));
    const rooms: Room[] = [];
    for (const { roomId, number, floor } of payload.rooms) {
      assertFloorInBuilding(floor, building);
      if (usedKeys.has(getRoomNumberKey(number))) continue;
      usedKeys.add(getRoomNumberKey(number));
      rooms.push(buildVacantRoom(building, { id: roomId, number, floor, areaM2, rentMonthly }, context.now));
    }
    assertRoomLimit(roomCount + rooms.length);
    return {
      subject: describeBuilding(building),
      created: { rooms },
      result: { addedCount: rooms.length, skippedCount: payload.rooms.length - rooms.length },
    };
  },
});

export const updateRoom = defineOperation({
  payloadSchema: z.object({
    roomId: idSchema,
    number: roomNumberSchema.optional(),
    floor: floorSchema.optional(),
    areaM2: areaSchema.nullish(),
    rentMonthly: amountSchema.nullish(),
  }),
  permission: 'manageProperties',
  async loadRecords(reader, { roomId }) {
    const room = await getRecord(reader, 'rooms', roomId);
    return { room, ...(await loadBuildingWithRooms(reader, room.buildingId)) };
  },
  applyRules(records, { roomId, ...fields }, context) {
    const room = mergeFields(records.room, { ...fields, updatedAt: context.now });
    assertFloorInBuilding(room.floor, records.building);
    const numberKey = getRoomNumberKey(room.number);
    if (records.rooms.some((other) => other.id !== roomId && getRoomNumberKey(other.number) === numberKey)) {
      throw new DomainError('room_number_taken', `building ${room.buildingId} already has room ${room.number}`);
    }
    return { subject: describeRoom(room), updated: { rooms: [room] } };
  },
});

export const setRoomMaintenance = defineOperation({
  payloadSchema: z.object({ roomId: idSchema, isUnderMaintenance: z.boolean() }),
  permission: 'setMaintenance',
  loadRecords: (reader, { roomId }) => getRecord(reader, 'rooms', roomId),
  applyRules(room, { isUnderMaintenance }, context) {
    assertNotOccupied(room);
    const status = isUnderMaintenance ? 'maintenance' : 'vacant';
    return { subject: describeRoom(room), updated: { rooms: [{ ...room, status, updatedAt: context.now }] } };
  },
});

export const deleteRoom = defineOperation({
  payloadSchema: z.object({ roomId: idSchema }),
  permission: 'manageProperties',
  async loadRecords(reader, { roomId }) {
    const room = await getRecord(reader, 'rooms', roomId);
    return { room, contents: await loadRoomContents(reader, [room]) };
  },
  applyRules: ({ room, contents }, _payload, context) => ({
    subject: describeRoom(room),
    ...deleteRooms(contents, context),
  }),
});
