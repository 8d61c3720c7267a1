import type { SessionResponse } from '@lintel/domain';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState } from 'react';

import { type ApiClient, createApiClient } from '@/api/client';
import { deleteSession } from '@/api/services/auth';
import { useDevice } from '@/hooks/useDevice';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTranslate } from '@/hooks/useTranslate';
import { clearPhotoCache } from '@/services/photos/clearPhotoCache';
import { deleteStoredSession, loadStoredSession, type StoredSession, storeSession } from '@/services/sessionStorage';
import { deleteCaches } from '@/services/sync/cacheStorage';

import { StorageErrorScreen } from '../layout/StorageErrorScreen';
import { useToast } from './ToastProvider';

interface AuthContextValue {
  session: StoredSession | null;
  /** For calls outside a member session. It has the token, if there is one. */
  apiClient: ApiClient;
  /** Adopts the token from a sign-in, a new organisation or a switch, and ends the session that it replaces. */
  startSession: (response: SessionResponse) => Promise<void>;
  /** Returns to sign-in after the token has expired. The cache and the outbox wait for the same member. */
  discardToken: () => Promise<void>;
  /** Deletes the token and every cache. Outboxes stay. The caller first closes the member session. */
  signOut: () => Promise<void>;
}

const AuthContext = createContext<AuthContextValue | null>(null);

export function AuthProvider({ children }: { children: ReactNode }) {
  const { apiBaseUrl, secureStorage, keyValueStorage, clearTemporaryFiles } = useDevice();
  const t = useTranslate();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const [session, setSession] = useState<StoredSession | null | 'loading' | 'unreadable'>('loading');
  const isLoading = session === 'loading';

  useEffect(() => {
    if (isLoading) loadStoredSession(secureStorage).then(setSession, () => setSession('unreadable'));
  }, [isLoading, secureStorage]);
  if (isLoading) return null;
  if (session === 'unreadable') return <StorageErrorScreen onRetry={() => setSession('loading')} />;

  const apiClient = createApiClient(apiBaseUrl, session?.token);

  const startSession = async (response: SessionResponse) => {
    const ownMemberIds = response.memberships.map(({ memberId }) => memberId);
    await deleteCaches(keyValueStorage, ownMemberIds);
    // After an expired token, the downloaded photos can belong to another account.
    if (!session) await clearPhotoCache();
    const storedSession = await storeSession(secureStorage, response);
    queryClient.removeQueries();
    setSession(storedSession);
    if (session) void Promise.allSettled([deleteSession(apiClient)]);
  };

  const clearSession = () => {
    queryClient.removeQueries();
    setSession(null);
  };

  const discardToken = async () => {
    await deleteStoredSession(secureStorage);
    clearSession();
  };

  const deleteLocalRecords = async () => {
    await deleteCaches(keyValueStorage);
    await clearPhotoCache();
    clearTemporaryFiles();
  };

  const signOut = async () => {
    // Signing out must work offline. The server's session then ends when it has been idle long enough.
    void Promise.allSettled([deleteSession(apiClient)]);
    // A failure only shows a message: the member session is closed, so staying signed in would send no edit.
    const showFailure = () => showToast(t('auth.signOutIncomplete'));
    await deleteLocalRecords().catch(showFailure);
    await deleteStoredSession(secureStorage).catch(showFailure);
    clearSession();
  };

  return <AuthContext value={{ session, apiClient, startSession, discardToken, signOut }}>{children}</AuthContext>;
}

export function useAuth(): AuthContextValue {
  return useRequiredContext(AuthContext, 'AuthProvider');
}
