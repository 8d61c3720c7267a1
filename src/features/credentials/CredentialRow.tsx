import { isRevocationStarted } from '@lintel/domain';
import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialBadge } from './CredentialBadge';
import { CredentialIcon } from './CredentialIcon';
import { getCredentialRoute } from './credentialRoutes';
import { useCredentialDescription } from './useCredentialDescription';

interface CredentialRowProps {
  credential: CachedRecord<'credentials'>;
  /** Omits the icon, so that the text fits beside the badge. */
  isNarrow: boolean;
}

export function CredentialRow({ credential, isNarrow }: CredentialRowProps) {
  const t = useTranslate();
  const { typeName, end, explanation } = useCredentialDescription(credential);
  const validity = !isRevocationStarted(credential) && t('credentials.until', { date: end });
  return (
    <ListRow
      title={typeName}
      details={[[credential.holderName, validity].filter(Boolean).join(' · '), explanation]}
      leading={!isNarrow && <CredentialIcon credential={credential} />}
      trailing={<CredentialBadge credential={credential} />}
      onPress={() => router.push(getCredentialRoute(credential.id))}
    />
  );
}
