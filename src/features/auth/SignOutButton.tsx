import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useAuth } from '@/components/providers/AuthProvider';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems } from '@/redux/selectors';

export function SignOutButton() {
  const t = useTranslate();
  const auth = useAuth();
  const memberSession = useMemberSession();
  const queuedCount = useAppSelector(selectQueuedItems).length;
  const [isConfirming, setIsConfirming] = useState(false);

  async function signOut(): Promise<void> {
    await memberSession.close();
    await auth.signOut();
  }

  return (
    <>
      <Button
        label={t('auth.signOut')}
        icon="log-out-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="log-out"
          title={t('auth.signOutTitle')}
          message={queuedCount > 0 ? t('auth.signOutUnsent', { count: queuedCount }) : t('auth.signOutMessage')}
          confirmLabel={t('auth.signOutConfirm')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
