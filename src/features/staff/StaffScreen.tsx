import type { SentInvitation } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState, NoResults } from '@/components/EmptyState';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { useTranslate } from '@/hooks/useTranslate';
import { createTextMatcher } from '@/services/search/patterns';

import { InvitationsErrorBanner } from './InvitationsErrorBanner';
import { InvitationSheet } from './InvitationSheet';
import { ManagersOnly } from './ManagersOnly';
import { StaffRow } from './StaffRow';
import { useStaffEntries } from './useStaffEntries';

function StaffList() {
  const t = useTranslate();
  const entries = useStaffEntries();
  const [query, setQuery] = useState('');
  const [invitation, setInvitation] = useState<SentInvitation | null>(null);
  const matchesQuery = createTextMatcher(query);
  return (
    <Screen>
      <ScreenHeader
        title={t('staff.title')}
        accessory={<SearchBar placeholder={t('staff.search')} value={query} onChangeText={setQuery} />}
      />
      <RecordList
        items={entries.filter(({ displayName }) => matchesQuery(displayName))}
        query={query}
        renderItem={(entry) => <StaffRow entry={entry} onInvitationPress={setInvitation} />}
        header={<InvitationsErrorBanner />}
        emptyState={
          entries.length > 0 ? (
            <NoResults />
          ) : (
            <EmptyState icon="people" title={t('staff.empty')} message={t('staff.emptyMessage')} />
          )
        }
      />
      <BottomBar>
        <Button label={t('staff.inviteTitle')} icon="add" isFlexible onPress={() => router.push('/staff/invite')} />
      </BottomBar>
      {invitation && <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />}
    </Screen>
  );
}

export function StaffScreen() {
  const t = useTranslate();
  return (
    <ManagersOnly title={t('staff.title')}>
      <StaffList />
    </ManagersOnly>
  );
}
