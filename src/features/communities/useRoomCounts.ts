import { isNotDeleted, type Room, type RoomStatus } from '@lintel/domain';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/redux/hooks';
import { selectTable } from '@/redux/selectors';
import type { AppState } from '@/redux/store';

export type RoomCounts = Record<RoomStatus | 'total', number>;

const NO_ROOMS: RoomCounts = { total: 0, vacant: 0, occupied: 0, maintenance: 0 };

function countRoom(counts: RoomCounts, room: Room): RoomCounts {
  counts.total += 1;
  counts[room.status] += 1;
  return counts;
}

const selectRoomCounts = createSelector([(state: AppState) => selectTable(state, 'rooms')], (rooms) => {
  const overall = { ...NO_ROOMS };
  const byCommunity = new Map<string, RoomCounts>();
  for (const room of rooms.filter(isNotDeleted)) {
    countRoom(overall, room);
    byCommunity.set(room.communityId, countRoom(byCommunity.get(room.communityId) ?? { ...NO_ROOMS }, room));
  }
  return { overall, byCommunity };
});

/** The counts of one community, or of all when `communityId` is null. */
export function useRoomCounts(communityId: string | null): RoomCounts {
  return useAppSelector((state) => {
    const { overall, byCommunity } = selectRoomCounts(state);
    return communityId === null ? overall : (byCommunity.get(communityId) ?? NO_ROOMS);
  }, shallowEqual);
}

/** Shows 100% only when every room is occupied. */
export function formatOccupancy({ occupied, total }: RoomCounts): string {
  const percent = total === 0 ? 0 : Math.round((100 * occupied) / total);
  return `${occupied < total ? Math.min(percent, 99) : percent}%`;
}
