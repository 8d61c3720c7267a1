import { isAwaitingDoor } from '@lintel/domain';

import { StatusBadge } from '@/components/StatusBadge';
import { useFastPolling } from '@/hooks/useFastPolling';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { CREDENTIAL_TONES, getCredentialStatus } from './credentialStatus';

/** The credential's live state: while it awaits the door, the visible badge makes the app pull faster. */
export function CredentialBadge({ credential }: { credential: CachedRecord<'credentials'> }) {
  const t = useTranslate();
  const status = useAppSelector((state) => getCredentialStatus(credential, selectNow(state)));
  useFastPolling(isAwaitingDoor(credential));
  return <StatusBadge label={t(`credentials.status.${status}`)} tone={CREDENTIAL_TONES[status]} />;
}
