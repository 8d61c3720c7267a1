import type { ReceivedInvitation } from '@lintel/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/queries/useAccount';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook } from '@/theme';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, organisationName, inviterName, role } = invitation;
  const t = useTranslate();
  const styles = useStyles();
  const [isDeclining, setIsDeclining] = useState(false);
  const acceptance = useAction(useAcceptInvitation(id).mutateAsync);
  const declineInvitation = useDeclineInvitation(id);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="mail-open" />
        <Column isFlexible>
          <Text variant="heading">{organisationName}</Text>
          <Text variant="caption" color="muted">
            {t(`auth.invitedAs.${role}`, { name: inviterName })}
          </Text>
        </Column>
      </Row>
      <ErrorBanner error={acceptance.error} />
      <Row gap="md">
        <Button label={t('auth.decline')} variant="outline" isCompact isFlexible onPress={() => setIsDeclining(true)} />
        <Button
          label={t('auth.accept')}
          isCompact
          isFlexible
          isLoading={acceptance.isPending}
          onPress={acceptance.run}
        />
      </Row>
      {isDeclining && (
        <ConfirmDialog
          icon="mail"
          title={t('auth.declineTitle')}
          message={t('auth.declineMessage', { name: organisationName })}
          confirmLabel={t('auth.declineConfirm')}
          onConfirm={declineInvitation.mutateAsync}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ card: { borderWidth: 1, borderColor: colors.primary } }));
