import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems, selectRejectedItems } from '@/redux/selectors';

import { OutboxItemCard } from './OutboxItemCard';
import { SyncButton } from './SyncButton';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen() {
  const t = useTranslate();
  const { discardRejectedItem } = useMemberSession();
  const rejectedItems = useAppSelector(selectRejectedItems);
  const queuedItems = useAppSelector(selectQueuedItems);
  const [discardedItemId, setDiscardedItemId] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <RecordList
        variant="cards"
        items={[...rejectedItems, ...queuedItems]}
        renderItem={(item) => <OutboxItemCard item={item} onDiscard={() => setDiscardedItemId(item.id)} />}
        header={<SyncStatusCard />}
        emptyState={
          <EmptyState icon="checkmark-done" tone="success" title={t('sync.empty')} message={t('sync.emptyMessage')} />
        }
      />
      <BottomBar>
        <SyncButton label={t('sync.syncNow')} />
      </BottomBar>
      {discardedItemId !== null && (
        <ConfirmDialog
          icon="trash"
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={() => discardRejectedItem(discardedItemId)}
          onClose={() => setDiscardedItemId(null)}
        />
      )}
    </Screen>
  );
}
