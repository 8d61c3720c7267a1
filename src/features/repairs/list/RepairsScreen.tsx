import { router } from 'expo-router';

import { CommunitySelector } from '@/components/CommunitySelector';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { RecordList } from '@/components/RecordList';
import { SearchBar } from '@/components/SearchBar';
import { SyncBanner } from '@/components/SyncBanner';
import { useFilteredTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';

import { NoCommunities } from '../../communities/NoCommunities';
import { compareTickets } from '../compareTickets';
import { NoMatchingRepairs } from './NoMatchingRepairs';
import { RepairCard } from './RepairCard';
import { RepairFilterChips } from './RepairFilterChips';
import { useMatchingTickets } from './useMatchingTickets';
import { useRepairFilters } from './useRepairFilters';

export function RepairsScreen() {
  const t = useTranslate();
  const { filters, updateFilters } = useRepairFilters();
  const hasCommunities = useAppSelector(selectCommunities).length > 0;
  const allTickets = useFilteredTable('repairTickets');
  const { tickets, unfinishedCount } = useMatchingTickets(filters);

  function renderEmptyState() {
    if (!hasCommunities) return <NoCommunities />;
    if (allTickets.length === 0) {
      return <EmptyState icon="construct" title={t('repairs.empty')} message={t('repairs.emptyMessage')} />;
    }
    return <NoMatchingRepairs filters={filters} onChange={updateFilters} />;
  }

  return (
    <Screen>
      <TabHeader title={t('repairs.title')} trailing={<CommunitySelector />}>
        <SearchBar
          placeholder={t('repairs.search')}
          value={filters.query}
          onChangeText={(query) => updateFilters({ query })}
        />
      </TabHeader>
      <RecordList
        variant="cards"
        items={tickets}
        compareItems={compareTickets}
        query={filters.query}
        renderItem={(ticket) => <RepairCard ticket={ticket} />}
        header={
          <>
            <SyncBanner />
            {allTickets.length > 0 && (
              <RepairFilterChips filters={filters} unfinishedCount={unfinishedCount} onChange={updateFilters} />
            )}
          </>
        }
        emptyState={renderEmptyState()}
        hasFloatingButton={hasCommunities}
      />
      {hasCommunities && <FloatingButton label={t('repairs.new')} onPress={() => router.push('/repair/new')} />}
    </Screen>
  );
}
