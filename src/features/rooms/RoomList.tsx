import { isNotDeleted, type Room, type RoomStatus } from '@lintel/domain';
import { type ReactNode, useMemo } from 'react';

import { EmptyState, NoResults } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFilteredTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectChunks } from '@/redux/selectors';
import { createTextMatcher } from '@/services/search';
import { type Chunks, listRoomRecords } from '@/services/sync/chunks';

import { RoomRow } from './RoomRow';
import { useCompareRooms } from './useCompareRooms';

function findTenantName(chunks: Chunks, room: Room): string | undefined {
  const tenancy = listRoomRecords(chunks, 'tenancies', room.id).find(({ status }) => status === 'active');
  return listRoomRecords(chunks, 'tenants', room.id).find(({ id }) => id === tenancy?.tenantId)?.name;
}

interface RoomListProps {
  /** Undefined lists rooms of every status. */
  status: RoomStatus | undefined;
  query: string;
  onSelect: (roomId: string) => void;
  header?: ReactNode;
  /** The next step to offer when there is no such room. */
  emptyAction?: ReactNode;
}

/** The rooms of the selected community. */
export function RoomList({ status, query, onSelect, header, emptyAction }: RoomListProps) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const chunks = useAppSelector(selectChunks);
  const allRooms = useFilteredTable('rooms');
  const compareRooms = useCompareRooms();
  const rooms = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return allRooms.filter(
      (room) =>
        (!status || room.status === status) &&
        isNotDeleted(room) &&
        (matchesQuery(room.number) || matchesQuery(findTenantName(chunks, room))),
    );
  }, [allRooms, chunks, status, query]);

  return (
    <RecordList
      items={rooms}
      compareItems={compareRooms}
      query={query}
      renderItem={(room) => <RoomRow room={room} isNarrow={isNarrow} onPress={onSelect} />}
      header={header}
      emptyState={
        query.trim() ? (
          <NoResults />
        ) : (
          <EmptyState icon="bed" title={t(`rooms.empty.${status ?? 'all'}`)} message={t('rooms.emptyMessage')}>
            {emptyAction}
          </EmptyState>
        )
      }
    />
  );
}
