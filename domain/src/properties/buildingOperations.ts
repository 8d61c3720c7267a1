import { z } from 'zod';

import type { Building } from '../entities';
import { DomainError } from '../errors';
import { floorSchema, idSchema, nameSchema, optionalNameSchema } from '../input/fieldSchemas';
import { defineOperation, type EditSubject } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord, isNotDeleted, type RecordReader } from '../operations/recordReader';
import { deleteRooms, loadRoomContents } from './roomDeletion';

export const buildingFieldsSchema = z.object({
  name: nameSchema,
  floors: floorSchema,
  gatewayId: optionalNameSchema,
});

export function describeBuilding({ id, communityId, name }: Building): EditSubject {
  return { recordId: id, communityId, roomId: null, name };
}

export async function loadBuildingWithRooms(reader: RecordReader, buildingId: string) {
  const building = await getRecord(reader, 'buildings', buildingId);
  const rooms = await reader.listRecords('rooms', 'buildingId', [buildingId]);
  return { building, rooms: rooms.filter(isNotDeleted) };
}

export const createBuilding = defineOperation({
  payloadSchema: buildingFieldsSchema.extend({ buildingId: idSchema, communityId: idSchema }),
  permission: 'manageProperties',
  loadRecords: (reader, { communityId }) => getRecord(reader, 'communities', communityId),
  applyRules(_community, { buildingId, gatewayId = null, ...fields }) {
    const building: Building = { id: buildingId, ...fields, gatewayId, deletedAt: null };
    return { subject: describeBuilding(building), created: { buildings: [building] } };
  },
});

export const updateBuilding = defineOperation({
  payloadSchema: buildingFieldsSchema.partial().extend({ buildingId: idSchema }),
  permission: 'manageProperties',
  loadRecords: (reader, { buildingId }) => loadBuildingWithRooms(reader, buildingId),
  applyRules(records, { buildingId, ...fields }) {
    const building = mergeFields(records.building, fields);
    const highestFloor = Math.max(0, ...records.rooms.map((room) => room.floor));
    if (building.floors < highestFloor) {
      throw new DomainError('floor_has_rooms', `floors ${building.floors} excludes rooms on floor ${highestFloor}`, {
        floor: highestFloor,
      });
    }
    return { subject: describeBuilding(building), updated: { buildings: [building] } };
  },
});

export const deleteBuilding = defineOperation({
  payloadSchema: z.object({ buildingId: idSchema }),
  permission: 'manageProperties',
  async loadRecords(reader, { buildingId }) {
    const { building, rooms } = await loadBuildingWithRooms(reader, buildingId);
    return { building, contents: await loadRoomContents(reader, rooms) };
  },
  applyRules({ building, contents }, _payload, context) {
    const { created, updated } = deleteRooms(contents, context);
    return {
      subject: describeBuilding(building),
      created,
      updated: { ...updated, buildings: [{ ...building, deletedAt: context.now }] },
    };
  },
});
