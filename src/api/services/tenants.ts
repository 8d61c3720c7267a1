import type { IdNumberResponse } from '@lintel/domain';

import type { ApiClient } from '../client';

export async function revealIdNumber(client: ApiClient, tenantId: string): Promise<string> {
  const { data } = await client.post<IdNumberResponse>(`/tenants/${tenantId}/reveal-id-number`, {});
  return data.idNumber;
}
