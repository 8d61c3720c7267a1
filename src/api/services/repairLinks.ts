import type { ApiClient } from '../client';

export async function fetchRepairLink(client: ApiClient, tenancyId: string): Promise<string> {
  const { data } = await client.get<{ url: string }>(`/tenancies/${tenancyId}/repair-link`);
  return data.url;
}
