import { Button } from '@/components/Button';
import { useAuth } from '@/components/providers/AuthProvider';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';

/** Syncs now, or leads to sign-in when the token has expired. */
export function SyncButton({ label }: { label: string }) {
  const t = useTranslate();
  const { discardToken } = useAuth();
  const showError = useErrorToast();
  const syncing = useAction(useMemberSession().syncNow);
  const isTokenExpired = useAppSelector((state) => state.syncStatus.connection === 'unauthenticated');
  if (isTokenExpired) {
    return <Button label={t('sync.signInAgain')} isFlexible onPress={() => void discardToken().catch(showError)} />;
  }
  return <Button label={label} icon="sync" isFlexible isLoading={syncing.isPending} onPress={syncing.run} />;
}
