import { formatAddress, type SentInvitation, toContact } from '@lintel/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { InfoRow } from '@/components/InfoRow';
import { Sheet } from '@/components/Sheet';
import { useSendInvitation, useWithdrawInvitation } from '@/hooks/queries/useInvitations';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';

import { useScope } from './useScope';

export function InvitationSheet({ invitation, onClose }: { invitation: SentInvitation; onClose: () => void }) {
  const { id, address, displayName, role, communityIds, expiresAt, isExpired } = invitation;
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const { summary } = useScope(invitation);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const sendInvitation = useSendInvitation();
  const withdrawInvitation = useWithdrawInvitation(id);
  const resending = useAction(async () => {
    await sendInvitation.mutateAsync({ ...toContact(address), displayName, role, communityIds });
    onClose();
  });

  if (isWithdrawing) {
    return (
      <ConfirmDialog
        icon="mail"
        title={t('staff.withdrawTitle')}
        message={t('staff.withdrawMessage', { name: displayName })}
        confirmLabel={t('staff.withdraw')}
        onConfirm={withdrawInvitation.mutateAsync}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <RowCard>
        <InfoRow label={t('staff.sentTo')} value={formatAddress(address)} />
        <InfoRow label={t('staff.role')} value={t(`staff.roles.${role}`)} />
        <InfoRow label={t('staff.communities')} value={summary} />
        <InfoRow label={isExpired ? t('staff.expired') : t('staff.expires')} value={formatDateTime(expiresAt)} />
      </RowCard>
      <ErrorBanner error={resending.error} />
      <Button label={t('staff.sendAgain')} icon="paper-plane" isLoading={resending.isPending} onPress={resending.run} />
      <Button label={t('staff.withdraw')} variant="dangerText" onPress={() => setIsWithdrawing(true)} />
    </Sheet>
  );
}
