import type { ActivityPage, ActivityQuery, OrganisationUpdate, SessionResponse } from '@lintel/domain';

import type { ApiClient } from '../client';

export async function createOrganisation(
  client: ApiClient,
  fields: { name: string; timeZone: string; displayName?: string },
) {
  const { data } = await client.post<SessionResponse>('/organisations', fields);
  return data;
}

export async function updateOrganisation(client: ApiClient, fields: OrganisationUpdate): Promise<void> {
  await client.patch('/organisation', fields);
}

export async function fetchActivityPage(client: ApiClient, query: Partial<ActivityQuery>) {
  const { data } = await client.get<ActivityPage>('/activity', { params: query });
  return data;
}
