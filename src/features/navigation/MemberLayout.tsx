import { Stack } from 'expo-router';

import { useAuth } from '@/components/providers/AuthProvider';
import { MemberSessionProvider } from '@/components/providers/MemberSessionProvider';
import { useAppSelector } from '@/redux/hooks';

import { DeactivatedScreen } from '../auth/DeactivatedScreen';
import { useLanguageSync } from '../settings/useLanguageSync';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';
import { ScreenTouchGuard } from './ScreenTouchGuard';

/** Screens inside the stack can rely on `selectProfile`. */
function MemberStack() {
  const hasProfile = useAppSelector((state) => state.replica.cache.profile !== null);
  const isDeactivated = useAppSelector((state) => state.syncStatus.connection === 'deactivated');
  useLanguageSync();
  if (isDeactivated) return <DeactivatedScreen />;
  if (!hasProfile) return <FirstSyncScreen />;
  return <Stack screenOptions={{ headerShown: false }} screenLayout={(props) => <ScreenTouchGuard {...props} />} />;
}

export function MemberLayout() {
  const { session } = useAuth();
  if (!session?.memberId) return null;
  return (
    <MemberSessionProvider key={session.token} memberId={session.memberId} token={session.token}>
      <MemberStack />
    </MemberSessionProvider>
  );
}
