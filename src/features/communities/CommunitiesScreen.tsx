import { router } from 'expo-router';
import { useState } from 'react';

import { NoResults } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { SyncBanner } from '@/components/SyncBanner';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';
import { createTextMatcher } from '@/services/search/patterns';

import { CommunityCard } from './CommunityCard';
import { NoCommunities } from './NoCommunities';

export function CommunitiesScreen() {
  const t = useTranslate();
  const communities = useAppSelector(selectCommunities);
  const canCreate = usePermission('manageProperties');
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const hasFloatingButton = canCreate && communities.length > 0;

  return (
    <Screen>
      <TabHeader title={t('communities.title')}>
        <SearchBar placeholder={t('communities.search')} value={query} onChangeText={setQuery} />
      </TabHeader>
      <RecordList
        variant="cards"
        items={communities.filter(({ name, city }) => matchesQuery(name) || matchesQuery(city))}
        query={query}
        renderItem={(community) => <CommunityCard community={community} />}
        header={<SyncBanner />}
        emptyState={communities.length > 0 ? <NoResults /> : <NoCommunities />}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton label={t('communities.add')} onPress={() => router.push('/community/new')} />
      )}
    </Screen>
  );
}
