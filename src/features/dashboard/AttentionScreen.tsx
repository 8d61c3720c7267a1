import { useState } from 'react';

import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SyncBanner } from '@/components/SyncBanner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useRecord } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunityFilter } from '@/redux/selectors';

import { ENDING_SOON_DAYS } from '../tenants/tenancyGroups';
import { AttentionRow } from './AttentionRow';
import { ATTENTION_KINDS, compareAttentionItems, useAttentionItems } from './useAttentionItems';

const FILTERS = ['all', ...ATTENTION_KINDS] as const;

export function AttentionScreen() {
  const t = useTranslate();
  const community = useRecord('communities', useAppSelector(selectCommunityFilter));
  const isNarrow = useIsNarrow();
  const itemsByKind = useAttentionItems();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const itemsByFilter = { all: Object.values(itemsByKind).flat(), ...itemsByKind };

  return (
    <Screen>
      <ScreenHeader title={t('dashboard.needsAttention')} subtitle={community?.name ?? t('common.allCommunities')} />
      <RecordList
        items={itemsByFilter[filter]}
        compareItems={compareAttentionItems}
        renderItem={(item) => <AttentionRow item={item} isNarrow={isNarrow} />}
        header={
          <>
            <SyncBanner />
            <ChipScroller>
              {FILTERS.map((option) => (
                <Chip
                  key={option}
                  label={`${t(`dashboard.filters.${option}`)} ${itemsByFilter[option].length}`}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipScroller>
          </>
        }
        emptyState={
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title={t('dashboard.allClear')}
            message={t(`dashboard.allClearMessage.${filter}`, { dayCount: ENDING_SOON_DAYS })}
          />
        }
      />
    </Screen>
  );
}
