import { compareStrings } from '@lintel/domain';

import { Card, RowCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialRow } from './CredentialRow';

/** The few credentials of one room or tenancy, with their live states. */
export function CredentialCard({ credentials }: { credentials: CachedRecord<'credentials'>[] }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  if (credentials.length === 0) {
    return (
      <Card>
        <Text variant="small" color="muted">
          {t('credentials.none')}
        </Text>
      </Card>
    );
  }
  const sortedCredentials = [...credentials].sort(
    (first, second) => compareStrings(first.holderName, second.holderName) || compareStrings(first.id, second.id),
  );
  return (
    <RowCard>
      {sortedCredentials.map((credential) => (
        <CredentialRow key={credential.id} credential={credential} isNarrow={isNarrow} />
      ))}
    </RowCard>
  );
}
