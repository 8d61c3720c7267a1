import { compareStrings } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSearch } from '@/hooks/useSearch';
import { useTranslate } from '@/hooks/useTranslate';

import { AccessRow } from '../credentials/list/AccessRow';
import { RoomRow } from '../rooms/RoomRow';
import { useCompareRooms } from '../rooms/useCompareRooms';
import { TenantRow } from '../tenants/TenantRow';
import { compareRelevance, listResultEntries, type SearchResult } from './searchResults';

function openRoom(roomId: string): void {
  router.push(`/room/${roomId}`);
}

function renderResult(result: SearchResult, isNarrow: boolean) {
  switch (result.kind) {
    case 'room':
      return <RoomRow room={result.room} isNarrow={isNarrow} onPress={openRoom} />;
    case 'tenant':
      return <TenantRow tenancy={result.tenancy} isPhoneShown />;
    case 'holder':
      return <AccessRow credential={result.credential} scope="organisation" />;
  }
}

function SearchResults({ query }: { query: string }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const compareRooms = useCompareRooms();
  const results = useSearch(listResultEntries, query) ?? [];
  const compareResults = (first: SearchResult, second: SearchResult) =>
    compareRelevance(first, second) || compareRooms(first.room, second.room) || compareStrings(first.id, second.id);

  return (
    <RecordList
      items={results}
      query={query}
      compareItems={compareResults}
      renderItem={(result) => renderResult(result, isNarrow)}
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
