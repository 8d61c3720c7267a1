import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Portal } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import { useDevice } from '@/hooks/useDevice';
import { MemberSessionContext } from '@/hooks/useMemberSession';
import { type MemberSession, openMemberSession } from '@/services/sync/openMemberSession';

import { BrandedScreen } from '../layout/BrandedScreen';
import { StorageErrorScreen } from '../layout/StorageErrorScreen';
import { Skeleton } from '../Skeleton';

/** Syncs at the start, in the foreground and on reconnect. */
function useSyncTriggers(memberSession: MemberSession | null): void {
  const { subscribeToReconnect } = useDevice();
  useEffect(() => {
    if (!memberSession) return undefined;
    void memberSession.syncNow();
    const unsubscribe = subscribeToReconnect(() => void memberSession.syncNow());
    const subscription = AppState.addEventListener('change', (state) =>
      memberSession.setForeground(state === 'active'),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [memberSession, subscribeToReconnect]);
}

interface MemberSessionProviderProps {
  memberId: string;
  token: string;
  children: ReactNode;
}

/** Owns the member session. The parent sets `key` to the token, so that each token gets a new one. */
export function MemberSessionProvider({ memberId, token, children }: MemberSessionProviderProps) {
  const device = useDevice();
  const [memberSession, setMemberSession] = useState<MemberSession | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useSyncTriggers(memberSession);

  useEffect(() => {
    if (hasFailed) return undefined;
    const opening = openMemberSession(device, { memberId, token }).catch(() => null);
    void opening.then((openedSession) => (openedSession ? setMemberSession(openedSession) : setHasFailed(true)));
    return () => void opening.then((openedSession) => openedSession?.close());
  }, [device, memberId, token, hasFailed]);

  if (hasFailed) return <StorageErrorScreen onRetry={() => setHasFailed(false)} />;
  if (!memberSession) {
    return (
      <BrandedScreen>
        <Skeleton />
      </BrandedScreen>
    );
  }
  return (
    <MemberSessionContext value={memberSession}>
      <StoreProvider store={memberSession.store}>
        {/* Sheets render at the nearest host, and this one gives them the store and the session. */}
        <Portal.Host>{children}</Portal.Host>
      </StoreProvider>
    </MemberSessionContext>
  );
}
