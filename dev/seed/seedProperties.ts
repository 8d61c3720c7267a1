import { randomUUID } from 'node:crypto';

import { DEFAULT_ROOM_NUMBER_PATTERN, generateRoomNumbers } from '@lintel/domain';

import { applyEdit, type SeedContext, type SeededRoom } from './seedContext';

const COMMUNITIES = [
  {
    fields: { name: 'Maple Court', city: 'Hangzhou', address: '128 Wensan Road, Xihu District' },
    buildingNames: ['Building A', 'Building B', 'Building C', 'Building D'],
    floors: 6,
    areaM2: 42,
    rent: 300_000,
  },
  {
    fields: { name: 'Riverside Gardens', city: 'Hangzhou', address: '66 Wentao Road, Binjiang District' },
    buildingNames: ['East Tower', 'West Tower'],
    floors: 12,
    areaM2: 58,
    rent: 420_000,
  },
  {
    fields: { name: '站前公寓', city: '苏州', address: '姑苏区车站路 27 号' },
    buildingNames: ['1栋', '2栋'],
    floors: 6,
    areaM2: 31,
    rent: 215_000,
  },
];

export async function seedProperties(context: SeedContext): Promise<SeededRoom[]> {
  const seededRooms: SeededRoom[] = [];
  for (const { fields, buildingNames, floors, areaM2, rent } of COMMUNITIES) {
    const communityId = randomUUID();
    await applyEdit(context, { op: 'createCommunity', payload: { communityId, ...fields } });
    for (const name of buildingNames) {
      const buildingId = randomUUID();
      const range = { fromFloor: 1, toFloor: floors, roomsPerFloor: 4, pattern: DEFAULT_ROOM_NUMBER_PATTERN };
      const rooms = generateRoomNumbers(range).map((room) => ({ roomId: randomUUID(), ...room }));
      await applyEdit(context, { op: 'createBuilding', payload: { buildingId, communityId, name, floors } });
      await applyEdit(context, { op: 'createRooms', payload: { buildingId, areaM2, rentMonthly: rent, rooms } });
      seededRooms.push(...rooms.map(({ roomId }) => ({ roomId, communityId, rent })));
    }
  }
  return seededRooms;
}
