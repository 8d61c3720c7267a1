import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAppSelector } from '@/redux/hooks';

/** Says while offline that the screen's actions do not wait in the outbox. */
export function ConnectionRequiredBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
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
