import type { Account, Contact, Language, SessionResponse } from '@lintel/domain';

import type { ApiClient } from '../client';

export async function requestVerificationCode(client: ApiClient, contact: Contact, language: Language): Promise<void> {
  await client.post('/auth/code', { ...contact, language });
}

export async function verifyCode(client: ApiClient, contact: Contact, verificationCode: string, language: Language) {
  const { data } = await client.post<SessionResponse>('/auth/verify', { ...contact, verificationCode, language });
  return data;
}

export async function switchMembership(client: ApiClient, memberId: string) {
  const { data } = await client.post<SessionResponse>('/auth/switch', { memberId });
  return data;
}

export async function fetchAccount(client: ApiClient) {
  const { data } = await client.get<Account>('/account');
  return data;
}

export async function updateAccountLanguage(client: ApiClient, language: Language): Promise<void> {
  await client.patch('/account', { language });
}

export async function deleteSession(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out', {});
}
