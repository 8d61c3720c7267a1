import { compareNaturally, compareStrings, getNaturalSortKey, type Room } from '@lintel/domain';
import { useMemo } from 'react';

import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';

/** Orders rooms by community, building, floor and number. */
export function useCompareRooms(): (first: Room, second: Room) => number {
  const communities = useAppSelector(selectCommunities);
  const buildings = useTable('buildings');
  return useMemo(() => {
    const communityRanks = new Map(communities.map(({ id }, rank) => [id, rank]));
    const buildingRanks = new Map(
      buildings
        .map(({ id, communityId, name }) => ({
          id,
          communityRank: communityRanks.get(communityId) ?? 0,
          key: getNaturalSortKey(name),
        }))
        .sort((first, second) => first.communityRank - second.communityRank || compareStrings(first.key, second.key))
        .map(({ id }, rank) => [id, rank]),
    );
    const getRank = (room: Room) => buildingRanks.get(room.buildingId) ?? 0;
    return (first, second) =>
      getRank(first) - getRank(second) || first.floor - second.floor || compareNaturally(first.number, second.number);
  }, [communities, buildings]);
}
