import { compareStrings } from '@lintel/domain';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectChunks } from '@/redux/selectors';

import { AccessRow } from '../credentials/list/AccessRow';
import { RoomRow } from '../rooms/RoomRow';
import { useCompareRooms } from '../rooms/useCompareRooms';
import { TenantRow } from '../tenants/TenantRow';
import { getSearchIndex, type SearchEntry } from './searchIndex';
import { compareRelevance, searchRecords } from './searchRecords';

function openRoom(roomId: string): void {
  router.push(`/room/${roomId}`);
}

function renderResult(entry: SearchEntry, isNarrow: boolean) {
  switch (entry.kind) {
    case 'room':
      return <RoomRow room={entry.room} isNarrow={isNarrow} onPress={openRoom} />;
    case 'tenant':
      return <TenantRow tenancy={entry.tenancy} isPhoneShown />;
    case 'holder':
      return <AccessRow credential={entry.credential} scope="organisation" />;
  }
}

function SearchResults({ query }: { query: string }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const chunks = useAppSelector(selectChunks);
  const compareRooms = useCompareRooms();
  const results = useMemo(() => searchRecords(chunks, query), [chunks, query]);
  const compareResults = (first: SearchEntry, second: SearchEntry) =>
    compareRelevance(first, second) || compareRooms(first.room, second.room) || compareStrings(first.id, second.id);
  // Completes the index while the keyboard opens, so that the first keystroke does not wait for it.
  useEffect(() => void getSearchIndex(chunks), [chunks]);

  return (
    <RecordList
      items={results}
      query={query}
      compareItems={compareResults}
      renderItem={(entry) => renderResult(entry, isNarrow)}
      header={
        results.length > 0 && (
          <Text variant="label" color="muted" aria-live="polite">
            {t('search.resultCount', { count: results.length })}
          </Text>
        )
      }
      emptyState={
        query === '' ? (
          <EmptyState icon="search" title={t('search.prompt')} message={t('search.promptMessage')} />
        ) : (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('common.noResults')}
            message={t('search.noResultsMessage')}
          />
        )
      }
    />
  );
}

/** Searches every community that the member can see, whichever one the selector shows. */
export function SearchScreen() {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <ScreenHeader
        title={t('search.title')}
        accessory={<SearchBar placeholder={t('search.placeholder')} value={query} onChangeText={setQuery} autoFocus />}
      />
      <SearchResults query={query.trim()} />
    </Screen>
  );
}
