import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import { takeSorted } from '@/services/takeSorted';

import { ENDING_SOON_DAYS } from '../tenants/tenancyGroups';
import { AttentionRow } from './AttentionRow';
import { ATTENTION_KINDS, compareAttentionItems, useAttentionItems } from './useAttentionItems';

/** A limit for each kind, so that many repairs cannot hide an overdue lease. */
const MAX_ROWS_PER_KIND = 2;

export function AttentionSection() {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const itemsByKind = useAttentionItems();
  const items = ATTENTION_KINDS.flatMap((kind) =>
    takeSorted(itemsByKind[kind], MAX_ROWS_PER_KIND, compareAttentionItems),
  );
  return (
    <Section
      title={t('dashboard.needsAttention')}
      action={items.length > 0 && { label: t('common.seeAll'), onPress: () => router.push('/attention') }}
    >
      <RowCard>
        {items.map((item) => (
          <AttentionRow key={item.id} item={item} isNarrow={isNarrow} />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t('dashboard.allClear')}
            details={[t('dashboard.allClearMessage.all', { dayCount: ENDING_SOON_DAYS })]}
            leading={<IconTile icon="checkmark-circle" tone="success" />}
          />
        )}
      </RowCard>
    </Section>
  );
}
