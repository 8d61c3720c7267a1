import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { maskResidentId } from '@/components/form/masks';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRevealIdNumber } from '@/hooks/queries/useRevealIdNumber';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

export function IdNumberCard({ tenant }: { tenant: CachedRecord<'tenants'> }) {
  const t = useTranslate();
  const { documentType, idNumberLastFour, isQueued } = tenant;
  const canReveal = usePermission('manageOrganisation') && idNumberLastFour !== null;
  const { data: idNumber, error, isPending, mutate, reset } = useRevealIdNumber(tenant.id);

  function formatIdNumber(): string {
    if (idNumberLastFour === null) return t('tenants.notRecorded');
    if (!idNumber) return `•••• ${idNumberLastFour}`;
    return documentType === 'resident_id' ? maskResidentId(idNumber) : idNumber;
  }

  return (
    <Card>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="caption" color="muted">
            {t(`checkIn.documentTypes.${documentType}`)}
          </Text>
          <Text variant="strong" selectable={Boolean(idNumber)} aria-live="polite">
            {formatIdNumber()}
          </Text>
        </Column>
        {canReveal && (
          <Button
            label={idNumber ? t('tenants.hide') : t('tenants.reveal')}
            variant="outline"
            isCompact
            // Until a queued edit is applied, the server has no number or the one that the edit replaces.
            isDisabled={isQueued}
            isLoading={isPending}
            onPress={idNumber ? reset : mutate}
          />
        )}
      </Row>
      <ErrorBanner error={error} />
      {canReveal && (
        <Text variant="caption" color="muted">
          {isQueued ? t('tenants.revealAfterSync') : t('tenants.revealHint')}
        </Text>
      )}
    </Card>
  );
}
