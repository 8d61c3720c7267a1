import type { IconName } from '@/components/Icon';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems, selectRejectedItems } from '@/redux/selectors';
import type { Tone } from '@/theme';

/** The state of sync in a few words. */
export function useSyncSummary(): { label: string; icon: IconName; tone: Tone } {
  const t = useTranslate();
  const connection = useAppSelector((state) => state.syncStatus.connection);
  const queuedCount = useAppSelector(selectQueuedItems).length;
  const rejectedCount = useAppSelector(selectRejectedItems).length;

  if (connection === 'unknown') return { label: t('sync.connection.unknown'), icon: 'cloud', tone: 'info' };
  if (connection !== 'online') {
    return { label: t(`sync.connection.${connection}`), icon: 'cloud-offline', tone: 'warning' };
  }
  if (rejectedCount > 0) {
    return { label: t('sync.rejectedCount', { count: rejectedCount }), icon: 'cloud', tone: 'danger' };
  }
  if (queuedCount > 0) return { label: t('sync.sending'), icon: 'cloud-upload', tone: 'info' };
  return { label: t('sync.connection.online'), icon: 'cloud-done', tone: 'success' };
}
