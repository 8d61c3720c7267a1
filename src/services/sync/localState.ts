// Changes to the cache and the outbox that several sync steps share. The caller holds the mutex.
import { replicaChanged } from '@/redux/slices/replicaSlice';
import { cacheWriteFinished } from '@/redux/slices/syncStatusSlice';

import { StorageError } from '../device/storageServices';
import type { Cache } from './cache';
import type { OutboxItem } from './outboxItem';
import { buildVisibleChunks } from './overlay';
import type { SyncContext } from './SyncContext';

/** Replaces the cache, the outbox items or both in one action, so that no screen shows half of a change. */
export async function publishState({ store }: SyncContext, changes: { cache?: Cache; items?: OutboxItem[] }) {
  const { cache, items } = { ...store.getState().replica, ...changes };
  store.dispatch(replicaChanged({ cache, items, visibleChunks: await buildVisibleChunks(cache, items) }));
}

/** A failed write deletes the stored cache. The app goes on with the copy in memory. */
export async function persistCache({ store, cacheStorage }: SyncContext, cache: Cache): Promise<void> {
  try {
    await cacheStorage.saveCache(cache);
    store.dispatch(cacheWriteFinished({ hasFailed: false }));
  } catch {
    store.dispatch(cacheWriteFinished({ hasFailed: true }));
    await cacheStorage.deleteCache();
  }
}

/** On a full disk the cache, which can be pulled again, gives way to the item. */
export async function persistItem({ store, cacheStorage, outboxStorage }: SyncContext, item: OutboxItem) {
  try {
    await outboxStorage.saveItem(item).catch(async () => {
      store.dispatch(cacheWriteFinished({ hasFailed: true }));
      await cacheStorage.deleteCache();
      await outboxStorage.saveItem(item);
    });
  } catch (cause) {
    throw new StorageError(`outbox item ${item.id} could not be stored`, { cause });
  }
}

export async function deleteStoredItems({ outboxStorage, photoFiles }: SyncContext, items: OutboxItem[]) {
  await outboxStorage.deleteItems(items);
  await photoFiles.deletePhotos(items.flatMap((item) => item.photoIds));
}
