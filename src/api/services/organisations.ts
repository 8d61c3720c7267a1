import type { SessionResponse } from '@lintel/domain';

import type { ApiClient } from '../client';

export async function createOrganisation(
  client: ApiClient,
  fields: { name: string; timeZone: string; displayName?: string },
) {
  const { data } = await client.post<SessionResponse>('/organisations', fields);
  return data;
}
