import { router } from 'expo-router';
import { useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { CommunitySelector } from '@/components/CommunitySelector';
import { EmptyState, NoResults } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { SyncBanner } from '@/components/SyncBanner';
import { useSearchedTable } from '@/hooks/useSearch';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';
import { type Chunk, findChunkRecord } from '@/services/sync/chunks';

import { NoCommunities } from '../communities/NoCommunities';
import { compareEndDates, compareRecency, ENDING_SOON_DAYS, TENANCY_GROUPS, type TenancyGroup } from './tenancyGroups';
import { TenantRow } from './TenantRow';
import { useTenancyGroups } from './useTenancyGroups';

const EMPTY_APPEARANCES = {
  current: { icon: 'people', tone: 'info' },
  ending: { icon: 'calendar', tone: 'success' },
  overdue: { icon: 'checkmark-circle', tone: 'success' },
  former: { icon: 'archive', tone: 'neutral' },
} as const;

function listTenancyEntries(chunk: Chunk) {
  return chunk.tenancies.map((tenancy) => {
    const tenant = findChunkRecord(chunk, 'tenants', tenancy.tenantId);
    const room = findChunkRecord(chunk, 'rooms', tenancy.roomId);
    return { item: tenancy, texts: [tenant?.name], phone: tenant?.phone, room };
  });
}

function NoTenants({ group, hasQuery }: { group: TenancyGroup; hasQuery: boolean }) {
  const t = useTranslate();
  if (hasQuery) return <NoResults />;
  return (
    <EmptyState
      {...EMPTY_APPEARANCES[group]}
      title={t(`tenants.empty.${group}`)}
      message={t(`tenants.emptyMessage.${group}`, { dayCount: ENDING_SOON_DAYS })}
    />
  );
}

export function TenantsScreen() {
  const t = useTranslate();
  const hasCommunities = useAppSelector((state) => selectCommunities(state).length > 0);
  const [group, setGroup] = useState<TenancyGroup>('current');
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const groups = useTenancyGroups(useSearchedTable('tenancies', listTenancyEntries, query));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.tenants')} trailing={<CommunitySelector />}>
        <SearchBar placeholder={t('tenants.search')} value={query} onChangeText={setQuery} />
      </TabHeader>
      <RecordList
        items={groups[group]}
        compareItems={group === 'ending' || group === 'overdue' ? compareEndDates : compareRecency}
        query={query}
        renderItem={(tenancy) => <TenantRow tenancy={tenancy} isPhoneShown={hasQuery} />}
        header={
          <>
            <SyncBanner />
            {hasCommunities && (
              <ChipScroller>
                {TENANCY_GROUPS.map((option) => (
                  <Chip
                    key={option}
                    label={`${t(`tenants.groups.${option}`)} ${groups[option].length}`}
                    isSelected={option === group}
                    onPress={() => setGroup(option)}
                  />
                ))}
              </ChipScroller>
            )}
          </>
        }
        emptyState={hasCommunities ? <NoTenants group={group} hasQuery={hasQuery} /> : <NoCommunities />}
        hasFloatingButton={hasCommunities}
      />
      {hasCommunities && <FloatingButton label={t('checkIn.title')} onPress={() => router.push('/check-in')} />}
    </Screen>
  );
}
