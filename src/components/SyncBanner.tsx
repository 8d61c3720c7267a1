import { router } from 'expo-router';

import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems, selectRejectedItems } from '@/redux/selectors';

import { Banner } from './Banner';

function openSyncScreen(): void {
  router.push('/sync');
}

function ConnectionBanner() {
  const t = useTranslate();
  const connection = useAppSelector((state) => state.syncStatus.connection);
  const progress = useAppSelector((state) => state.replica.cache.fullSyncProgress);
  const queuedCount = useAppSelector((state) => selectQueuedItems(state).length);

  if (connection === 'online' || connection === 'unknown') {
    if (!progress) return null;
    const percent = Math.min(99, Math.floor((100 * progress.receivedCount) / Math.max(1, progress.totalCount)));
    return <Banner tone="info" icon="cloud-download" title={t('sync.downloading', { percent })} />;
  }
  return (
    <Banner
      tone="warning"
      icon={connection === 'unauthenticated' ? 'lock-closed' : 'cloud-offline'}
      title={t(`sync.connection.${connection}`)}
      message={queuedCount > 0 ? t('sync.waitingToSend', { count: queuedCount }) : t('sync.canKeepWorking')}
      onPress={openSyncScreen}
    />
  );
}

/** Says on any list when edits are rejected or waiting, or storage fails. It is empty while all is well. */
export function SyncBanner() {
  const t = useTranslate();
  const rejectedCount = useAppSelector((state) => selectRejectedItems(state).length);
  const hasStorageProblem = useAppSelector(
    (state) => state.syncStatus.hasCacheWriteFailed || state.replica.unreadableItemCount > 0,
  );
  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          icon="close-circle"
          title={t('sync.rejectedCount', { count: rejectedCount })}
          message={t('sync.rejectedHint')}
          onPress={openSyncScreen}
        />
      )}
      {hasStorageProblem && (
        <Banner tone="danger" icon="save" title={t('sync.storageProblem')} onPress={openSyncScreen} />
      )}
      <ConnectionBanner />
    </>
  );
}
