import type {
  InvitationRequest,
  InvitationResponse,
  MemberAddress,
  MemberUpdate,
  SentInvitation,
  SessionResponse,
} from '@lintel/domain';

import type { ApiClient } from '../client';

export async function fetchSentInvitations(client: ApiClient) {
  const { data } = await client.get<SentInvitation[]>('/invitations');
  return data;
}

export async function sendInvitation(client: ApiClient, request: InvitationRequest) {
  const { data } = await client.post<InvitationResponse>('/invitations', request);
  return data;
}

export async function withdrawInvitation(client: ApiClient, invitationId: string): Promise<void> {
  await client.delete(`/invitations/${invitationId}`);
}

export async function acceptInvitation(client: ApiClient, invitationId: string) {
  const { data } = await client.post<SessionResponse>(`/invitations/${invitationId}/accept`, {});
  return data;
}

export async function declineInvitation(client: ApiClient, invitationId: string): Promise<void> {
  await client.post(`/invitations/${invitationId}/decline`, {});
}

export async function fetchMemberAddresses(client: ApiClient) {
  const { data } = await client.get<MemberAddress[]>('/members/addresses');
  return data;
}

export async function updateMember(client: ApiClient, memberId: string, fields: MemberUpdate): Promise<void> {
  await client.patch(`/members/${memberId}`, fields);
}
