import { EmptyState } from '@/components/EmptyState';
import { BrandedScreen } from '@/components/layout/BrandedScreen';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';

import { SignOutButton } from '../auth/SignOutButton';
import { SyncButton } from './SyncButton';

/** Shown until the first page of the first pull has arrived. */
export function FirstSyncScreen() {
  const t = useTranslate();
  const isConnecting = useAppSelector((state) => state.syncStatus.connection === 'unknown');
  return (
    <BrandedScreen>
      {isConnecting ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="cloud-offline"
          tone="danger"
          title={t('sync.firstSyncFailed')}
          message={t('sync.firstSyncFailedMessage')}
        >
          <Row>
            <SyncButton label={t('common.tryAgain')} />
          </Row>
          <SignOutButton />
        </EmptyState>
      )}
    </BrandedScreen>
  );
}
