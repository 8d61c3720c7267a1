import type { RepairLinkResponse } from '@lintel/domain';

import type { ApiClient } from '../client';

export async function fetchRepairLink(client: ApiClient, tenancyId: string): Promise<string> {
  const { data } = await client.get<RepairLinkResponse>(`/tenancies/${tenancyId}/repair-link`);
  return data.url;
}
