import type { RoomLocation } from '@lintel/domain';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/redux/hooks';
import { selectChunks } from '@/redux/selectors';
import { type Chunks, findRecord } from '@/services/sync/chunks';

function findRoomLocation(chunks: Chunks, roomId: string) {
  const room = findRecord(chunks, 'rooms', roomId);
  const building = room && findRecord(chunks, 'buildings', room.buildingId);
  const community = room && findRecord(chunks, 'communities', room.communityId);
  return building && community ? { room, building, community } : undefined;
}

/** The room with its building and community, even if they are soft-deleted, since history keeps the names. */
export function useRoomLocation(roomId: string | null | undefined) {
  return useAppSelector((state) => (roomId ? findRoomLocation(selectChunks(state), roomId) : undefined), shallowEqual);
}

/** For example `Building A · 301`. */
export function formatRoomLabel({ room, building }: RoomLocation): string {
  return `${building.name} · ${room.number}`;
}

/** For example `Maple Court · Building A · 301`. */
export function formatRoomAddress(location: RoomLocation): string {
  return `${location.community.name} · ${formatRoomLabel(location)}`;
}

/** For a list row. The community comes last, so that truncating a long name never hides the room number. */
export function formatRoomLine(location: RoomLocation): string {
  return `${formatRoomLabel(location)} · ${location.community.name}`;
}
