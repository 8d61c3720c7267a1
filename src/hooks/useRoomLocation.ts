import type { RoomLocation } from '@lintel/domain';

import { useRecord } from './useRecords';

/** The room with its building and community, even if they are soft-deleted, since history keeps the names. */
export function useRoomLocation(roomId: string | null | undefined) {
  const room = useRecord('rooms', roomId);
  const building = useRecord('buildings', room?.buildingId);
  const community = useRecord('communities', room?.communityId);
  return room && building && community ? { room, building, community } : undefined;
}

/** For example `Building A · 301`. */
export function formatRoomLabel({ room, building }: RoomLocation): string {
  return `${building.name} · ${room.number}`;
}

/** For example `Maple Court · Building A · 301`. */
export function formatRoomAddress(location: RoomLocation): string {
  return `${location.community.name} · ${formatRoomLabel(location)}`;
}
