import { Banner } from '@/components/Banner';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';

import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard() {
  const t = useTranslate();
  const formatAge = useAgeFormatter();
  const { label, icon, tone } = useSyncSummary();
  const { lastSyncedAt, hasCacheWriteFailed } = useAppSelector((state) => state.syncStatus);
  const unreadableCount = useAppSelector((state) => state.replica.unreadableItemCount);
  return (
    <>
      <RowCard>
        <ListRow
          title={label}
          details={[lastSyncedAt ? t('sync.lastSynced', { age: formatAge(lastSyncedAt) }) : t('sync.notSyncedYet')]}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      </RowCard>
      {hasCacheWriteFailed && (
        <Banner tone="danger" icon="save" title={t('sync.cacheNotSaved')} message={t('sync.cacheNotSavedMessage')} />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          icon="save"
          title={t('sync.unreadableItems', { count: unreadableCount })}
          message={t('sync.unreadableItemsMessage')}
        />
      )}
    </>
  );
}
