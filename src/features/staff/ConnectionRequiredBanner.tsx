import { Banner } from '@/components/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';

/** Says while offline that the screen's actions do not wait in the outbox. */
export function ConnectionRequiredBanner({ message }: { message?: string }) {
  const t = useTranslate();
  const isOffline = useAppSelector((state) => state.syncStatus.connection === 'offline');
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('sync.connection.offline')}
      message={message ?? t('staff.needsConnection')}
    />
  );
}
