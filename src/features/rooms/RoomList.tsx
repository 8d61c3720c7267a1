import { isNotDeleted, type RoomStatus } from '@lintel/domain';
import { type ReactNode, useMemo } from 'react';

import { EmptyState, NoResults } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSearchedTable } from '@/hooks/useSearch';
import { useTranslate } from '@/hooks/useTranslate';
import { type Chunk, findChunkRecord } from '@/services/sync/chunks';

import { RoomRow } from './RoomRow';
import { useCompareRooms } from './useCompareRooms';

function listRoomEntries(chunk: Chunk) {
  return chunk.rooms.map((room) => {
    const tenancy = findChunkRecord(chunk, 'tenancies', room.currentTenancyId);
    return { item: room, room, texts: [findChunkRecord(chunk, 'tenants', tenancy?.tenantId)?.name] };
  });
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
  const matchingRooms = useSearchedTable('rooms', listRoomEntries, query);
  const compareRooms = useCompareRooms();
  const rooms = useMemo(
    () => matchingRooms.filter((room) => (!status || room.status === status) && isNotDeleted(room)),
    [matchingRooms, status],
  );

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
