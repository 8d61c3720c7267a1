import { useMemo } from 'react';

import { CommunitySelector } from '@/components/CommunitySelector';
import { NoResults } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { SyncBanner } from '@/components/SyncBanner';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities, selectCommunityFilter, selectNow } from '@/redux/selectors';

import { NoCommunities } from '../../communities/NoCommunities';
import { useIssueMenu } from '../issue/useIssueMenu';
import { AccessEmptyState } from './AccessEmptyState';
import { AccessFilterChips } from './AccessFilterChips';
import { createCredentialComparator } from './accessFilters';
import { AccessRow } from './AccessRow';
import { useAccessCriteria } from './useAccessCriteria';
import { useMatchingCredentials } from './useMatchingCredentials';

export function AccessScreen() {
  const t = useTranslate();
  const { criteria, changeCriteria } = useAccessCriteria();
  const { credentials, problemCount } = useMatchingCredentials(criteria);
  const communityCount = useAppSelector((state) => selectCommunities(state).length);
  const isOneCommunity = useAppSelector(selectCommunityFilter) !== null || communityCount === 1;
  const now = useFocusedSelector(selectNow);
  const compareCredentials = useMemo(() => createCredentialComparator(now), [now]);
  const title = useIsNarrow() ? t('common.tabs.access') : t('credentials.title');
  const issueMenu = useIssueMenu();
  const { status, type, query } = criteria;
  const hasFloatingButton = issueMenu.canIssue && communityCount > 0;
  const emptyState = query.trim() || type ? <NoResults /> : <AccessEmptyState status={status} />;

  return (
    <Screen>
      <TabHeader title={title} trailing={<CommunitySelector />}>
        <SearchBar
          placeholder={t('access.search')}
          value={query}
          onChangeText={(text) => changeCriteria({ query: text })}
        />
      </TabHeader>
      <RecordList
        items={credentials}
        compareItems={compareCredentials}
        query={query}
        renderItem={(credential) => (
          <AccessRow credential={credential} scope={isOneCommunity ? 'community' : 'organisation'} />
        )}
        header={
          <>
            <SyncBanner />
            <AccessFilterChips status={status} type={type} problemCount={problemCount} onChange={changeCriteria} />
          </>
        }
        emptyState={communityCount > 0 ? emptyState : <NoCommunities />}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && <FloatingButton label={t('access.issue.action')} onPress={issueMenu.startIssuing} />}
      {issueMenu.sheet}
    </Screen>
  );
}
