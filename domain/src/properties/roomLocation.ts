import type { Building, Community, Room } from '../entities';
import { getRecord, type RecordReader } from '../operations/recordReader';

export interface RoomLocation {
  room: Room;
  building: Building;
  community: Community;
}

export async function loadRoomLocation(reader: RecordReader, roomId: string): Promise<RoomLocation> {
  const room = await getRecord(reader, 'rooms', roomId);
  return {
    room,
    building: await getRecord(reader, 'buildings', room.buildingId),
    community: await getRecord(reader, 'communities', room.communityId),
  };
}
