import { Banner } from '@/components/Banner';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';

import { hasUnremovedAccess } from './useUnconfirmedRemovals';

/** Warns, on a room and during its check-in, that earlier access has not been confirmed as removed. */
export function RevocationWarning({ roomId }: { roomId: string }) {
  const t = useTranslate();
  const revokingCredentials = useRoomRecords('credentials', roomId).filter(({ state }) => state === 'revoking');
  const hasOldKeys = useRoomRecords('tenancies', roomId).some(hasUnremovedAccess);
  const [message] = [
    revokingCredentials.some(({ isQueued }) => isQueued) && t('sync.doorStillOpens'),
    revokingCredentials.length > 0 && t('credentials.unconfirmed'),
    hasOldKeys && t('credentials.unmanagedAccess'),
  ].filter(Boolean);
  return message ? (
    <Banner tone="danger" icon="warning" title={t('credentials.roomWarning')} message={message} />
  ) : null;
}
