import type { Database } from '../database/connectDatabase';

export function readRoomNames(database: Database, orgId: string, roomId: string) {
  return database
    .selectFrom('rooms')
    .innerJoin('buildings', (join) =>
      join.onRef('buildings.orgId', '=', 'rooms.orgId').onRef('buildings.id', '=', 'rooms.buildingId'),
    )
    .innerJoin('communities', (join) =>
      join.onRef('communities.orgId', '=', 'rooms.orgId').onRef('communities.id', '=', 'rooms.communityId'),
    )
    .select(['communities.name as communityName', 'buildings.name as buildingName', 'rooms.number as roomNumber'])
    .where('rooms.orgId', '=', orgId)
    .where('rooms.id', '=', roomId)
    .executeTakeFirstOrThrow();
}
