import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialBadge } from '../CredentialBadge';
import { CredentialIcon } from '../CredentialIcon';
import { getCredentialStatus } from '../credentialStatus';
import { useCredentialDescription } from '../useCredentialDescription';

/** The holder, and whether the door opens for them. A problem has a banner of its own below. */
export function CredentialSummary({ credential }: { credential: CachedRecord<'credentials'> }) {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const { start, problem, explanation } = useCredentialDescription(credential);
  const status = getCredentialStatus(credential, now);
  const statusMeaning =
    status === 'active' && credential.validFrom > now
      ? t('access.detail.notStarted', { date: start })
      : t(`access.detail.meanings.${status}`);
  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <CredentialIcon credential={credential} />
        <Column isFlexible>
          <Text variant="heading">{credential.holderName}</Text>
          <Text variant="caption" color="muted">
            {explanation && !problem ? explanation : statusMeaning}
          </Text>
        </Column>
        <CredentialBadge credential={credential} />
      </Row>
    </Card>
  );
}
