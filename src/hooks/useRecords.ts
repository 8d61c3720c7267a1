import type { TableName } from '@lintel/domain';
import { useMemo, useState } from 'react';

import { useAppSelector } from '@/redux/hooks';
import { areListsEqual, selectChunks, selectCommunityFilter, selectRecord, selectTable } from '@/redux/selectors';
import { type CachedRecord, listRoomRecords } from '@/services/sync/chunks';

import { useFocusedSelector } from './useFocusedSelector';

export type CommunityTableName = Exclude<TableName, 'members' | 'communities'>;

/**
 * The record with `id`, even if it is soft-deleted. Finding a record that belongs to a room scans
 * its table, so a list row uses `useRoomRecords` instead.
 */
export function useRecord<Table extends TableName>(table: Table, id: string | null | undefined) {
  return useAppSelector((state) => (id ? selectRecord(state, table, id) : undefined));
}

export function useRoomRecords<Table extends TableName>(
  table: Table,
  roomId: string | undefined,
): CachedRecord<Table>[] {
  return useAppSelector((state) => (roomId ? listRoomRecords(selectChunks(state), table, roomId) : []), areListsEqual);
}

export function useTable<Table extends TableName>(table: Table): CachedRecord<Table>[] {
  return useFocusedSelector((state) => selectTable(state, table), areListsEqual);
}

/** Those of `records` that are in the community that the selector shows. */
export function useCommunityRecords<Item extends { communityId: string }>(records: Item[]): Item[] {
  const communityId = useAppSelector(selectCommunityFilter);
  return useMemo(
    () => (communityId ? records.filter((record) => record.communityId === communityId) : records),
    [records, communityId],
  );
}

export function useFilteredTable<Table extends CommunityTableName>(table: Table): CachedRecord<Table>[] {
  return useCommunityRecords(useTable(table));
}

/**
 * Like `useRecord`, but keeps the last version when the record leaves the cache. A form uses it,
 * so that its input stays on screen.
 */
export function useRetainedRecord<Table extends TableName>(table: Table, id: string | undefined) {
  const record = useRecord(table, id);
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record && record !== retainedRecord) setRetainedRecord(record);
  return record ?? retainedRecord;
}
