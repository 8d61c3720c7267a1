import { useEffect, useMemo, useState } from 'react';

import { selectChunks } from '@/redux/selectors';
import { createSearchIndex, type ListSearchEntries } from '@/services/search/searchIndex';
import type { CachedRecord } from '@/services/sync/chunks';

import { useFocusedSelector } from './useFocusedSelector';
import { type CommunityTableName, useCommunityRecords, useTable } from './useRecords';

/** The items that match `query`, or null when it is blank. The index is built while the app is idle. */
export function useSearch<Item>(listEntries: ListSearchEntries<Item>, query: string): Item[] | null {
  const chunks = useFocusedSelector(selectChunks);
  const [{ segmentGetters, findItems }] = useState(() => createSearchIndex(listEntries));

  useEffect(() => {
    const pendingGetters = [...segmentGetters];
    let callbackId = requestIdleCallback(function buildSegments(deadline) {
      do {
        pendingGetters.pop()?.(chunks);
      } while (pendingGetters.length > 0 && deadline.timeRemaining() > 0);
      if (pendingGetters.length > 0) callbackId = requestIdleCallback(buildSegments);
    });
    return () => cancelIdleCallback(callbackId);
  }, [segmentGetters, chunks]);

  const searchText = query.trim();
  return useMemo(() => (searchText === '' ? null : findItems(chunks, searchText)), [findItems, chunks, searchText]);
}

/** The selected community's records of `table` that match `query`. A blank query matches all of them. */
export function useSearchedTable<Table extends CommunityTableName>(
  table: Table,
  listEntries: ListSearchEntries<CachedRecord<Table>>,
  query: string,
): CachedRecord<Table>[] {
  const records = useTable(table);
  return useCommunityRecords(useSearch(listEntries, query) ?? records);
}
