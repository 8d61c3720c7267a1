import type { OutboxRequest, OutboxResponse, SyncResponse } from '@lintel/domain';

import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../client';
import { ConnectionError } from '../errors';

export async function postOutboxItem(client: ApiClient, { id, op, payload, createdAt }: OutboxRequest): Promise<void> {
  const { data } = await client.post<OutboxResponse>('/outbox', { id, op, payload, createdAt });
  if (data.id !== id) throw new ConnectionError(`the response does not confirm item ${id}`);
}

export async function fetchSyncPage(client: ApiClient, cursor: string | null): Promise<SyncResponse> {
  const { data } = await client.get<SyncResponse>('/sync', { params: { cursor }, timeout: TRANSFER_TIMEOUT_MS });
  if (typeof data.cursor !== 'string') throw new ConnectionError('the response is not a sync page');
  return data;
}
