import type { Member } from '@lintel/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/providers/ToastProvider';
import { useUpdateMember } from '@/hooks/queries/useMembers';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';

/** Deactivates an active member after a confirmation, and reactivates a deactivated one. */
export function ActivationButton({ member, openRepairCount }: { member: Member; openRepairCount: number }) {
  const t = useTranslate();
  const showToast = useToast();
  const showError = useErrorToast();
  const updateMember = useUpdateMember(member.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName;
  const repairsNotice = openRepairCount > 0 ? `\n\n${t('staff.assignedRepairs', { count: openRepairCount })}` : '';

  function reactivateMember(): void {
    updateMember.mutate(
      { active: true },
      { onSuccess: () => showToast(t('staff.reactivated', { name })), onError: showError },
    );
  }

  return (
    <>
      <Button
        label={member.active ? t('staff.deactivate') : t('staff.reactivate')}
        variant="outline"
        isFlexible
        isLoading={updateMember.isPending}
        onPress={member.active ? () => setIsConfirming(true) : reactivateMember}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="person-remove"
          title={t('staff.deactivateTitle', { name })}
          message={t('staff.deactivateMessage') + repairsNotice}
          confirmLabel={t('staff.deactivateConfirm')}
          onConfirm={() => updateMember.mutateAsync({ active: false })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
