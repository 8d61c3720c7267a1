import type { SessionResponse } from '@lintel/domain';

import type { SecureStorage } from './device/storageServices';
import { SECURE_STORAGE_KEYS } from './storageKeys';

export type StoredSession = Pick<SessionResponse, 'token' | 'userId' | 'address' | 'memberId'>;

export async function loadStoredSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  return JSON.parse((await secureStorage.getItem(SECURE_STORAGE_KEYS.session)) ?? 'null') as StoredSession | null;
}

export async function storeSession(secureStorage: SecureStorage, response: SessionResponse): Promise<StoredSession> {
  const { token, userId, address, memberId } = response;
  const session = { token, userId, address, memberId };
  await secureStorage.setItem(SECURE_STORAGE_KEYS.session, JSON.stringify(session));
  return session;
}

export function deleteStoredSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(SECURE_STORAGE_KEYS.session);
}
