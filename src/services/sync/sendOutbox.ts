import { ApiError } from '@/api/errors';
import { uploadPhoto } from '@/api/services/photos';
import { postOutboxItem } from '@/api/services/sync';
import { itemSent, itemTryFailed } from '@/redux/slices/replicaSlice';

import { persistItem, publishState } from './localState';
import type { OutboxItem } from './outboxItem';
import type { SyncContext } from './SyncContext';

/** These statuses are about the session or the connection, and say nothing about the item. */
const RETRIED_CLIENT_STATUSES = [401, 408, 429];

function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRIED_CLIENT_STATUSES.includes(error.status) &&
    error.errorCode !== 'member_deactivated'
  );
}

async function sendItem({ apiClient, photoFiles }: SyncContext, item: OutboxItem): Promise<void> {
  for (const photoId of item.photoIds) {
    // Without the file, the server decides: it has the photo from an earlier try, or rejects the item.
    const bytes = await photoFiles.readPhoto(photoId);
    if (bytes) await uploadPhoto(apiClient, photoId, bytes);
  }
  await postOutboxItem(apiClient, item);
}

function rejectItem(context: SyncContext, itemId: string, { errorCode, details }: ApiError): Promise<void> {
  return context.mutex.runExclusive(async () => {
    const { items } = context.store.getState().replica;
    const queuedItem = items.find((item) => item.id === itemId);
    if (!queuedItem) return;
    const rejectedItem: OutboxItem = { ...queuedItem, status: 'rejected', rejection: { errorCode, details } };
    // If the write fails, the item is sent again after a restart and gets the same verdict.
    await publishState(context, { items: items.map((item) => (item === queuedItem ? rejectedItem : item)) });
    await persistItem(context, rejectedItem);
  });
}

/** Sends the queued items one at a time, in order. Throws at the first one that gets no verdict. */
export async function sendOutbox(context: SyncContext): Promise<void> {
  const { store } = context;
  for (const item of store.getState().replica.items.filter(({ status }) => status === 'queued')) {
    try {
      await sendItem(context, item);
      await context.mutex.runExclusive(() => store.dispatch(itemSent(item.id)));
    } catch (error) {
      if (!isRejection(error)) {
        store.dispatch(itemTryFailed(item.id));
        throw error;
      }
      await rejectItem(context, item.id, error);
    }
  }
}
