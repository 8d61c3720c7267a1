import { getValidityDates, isRevocationStarted, isRevocationUnconfirmed } from '@lintel/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialBadge } from './CredentialBadge';
import { CREDENTIAL_ICONS } from './credentialStatus';

function explainState(t: TFunction, credential: CachedRecord<'credentials'>): string | null {
  if (credential.state === 'revoking' && credential.isQueued) return t('sync.doorStillOpens');
  if (isRevocationUnconfirmed(credential)) return t('credentials.unconfirmed');
  if (credential.removedByMemberId) return t('credentials.removedByHand');
  return credential.lastError && t(`credentials.errors.${credential.lastError}`);
}

export function CredentialRow({ credential }: { credential: CachedRecord<'credentials'> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { endDate } = getValidityDates(credential, useAppSelector(selectTimeZone));
  const validity = !isRevocationStarted(credential) && t('credentials.until', { date: formatDate(endDate) });
  return (
    <ListRow
      title={t(`credentials.types.${credential.type}`)}
      details={[[credential.holderName, validity].filter(Boolean).join(' · '), explainState(t, credential)]}
      leading={<IconTile icon={CREDENTIAL_ICONS[credential.type]} />}
      trailing={<CredentialBadge credential={credential} />}
    />
  );
}
