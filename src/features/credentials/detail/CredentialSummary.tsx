import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialBadge } from '../CredentialBadge';
import { CredentialIcon } from '../CredentialIcon';
import { getCredentialStatus } from '../credentialStatus';
import { useCredentialDescription } from '../useCredentialDescription';

/** The holder, and whether the door opens for them. A problem has a banner of its own below. */
export function CredentialSummary({ credential }: { credential: CachedRecord<'credentials'> }) {
  const t = useTranslate();
  const now = useAppSelector(selectNow);
  const { start, problem, explanation } = useCredentialDescription(credential);
  const status = getCredentialStatus(credential, now);

  function describeStatus(): string {
    if (explanation && !problem) return explanation;
    if (problem === 'validityUnconfirmed') return t('credentials.oldDatesApply');
    if (status === 'active' && credential.validFrom > now) return t('access.detail.notStarted', { date: start });
    return t(`access.detail.meanings.${status}`);
  }

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <CredentialIcon credential={credential} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="heading">{credential.holderName}</Text>
            <CredentialBadge credential={credential} />
          </Row>
          <Text variant="caption" color="muted">
            {describeStatus()}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
