import { fetchSyncPage } from '@/api/services/sync';

import { type Cache, EMPTY_CACHE, mergeSyncPage } from './cache';
import { deleteStoredItems, persistCache, publishState } from './localState';
import type { SyncContext } from './SyncContext';

async function commitPull(context: SyncContext, cache: Cache, appliedItemIds: Set<string>): Promise<void> {
  const { replica, syncStatus } = context.store.getState();
  const { items } = replica;
  const appliedItems = items.filter((item) => appliedItemIds.has(item.id));
  if (cache.cursor === replica.cache.cursor && appliedItems.length === 0 && !syncStatus.hasCacheWriteFailed) return;

  await publishState(context, { cache, items: items.filter((item) => !appliedItemIds.has(item.id)) });
  // The records are stored before their items are deleted, so a crash in between hides no edit.
  await persistCache(context, cache);
  if (appliedItems.length > 0) await deleteStoredItems(context, appliedItems);
}

/** Pulls every page. Screens get the records after the last one, since a page can end inside an edit. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { store, apiClient, cacheStorage, mutex } = context;
  const { replica } = store.getState();
  // An item sent again after a restart can be older than the cursor, and is then in no page.
  const appliedItemIds = new Set(replica.items.filter((item) => item.status === 'sent').map((item) => item.id));
  let { cache } = replica;
  let checkpointRecordCount = 0;

  for (;;) {
    const page = await fetchSyncPage(apiClient, cache.cursor);
    if (page.requiresFullSync) await mutex.runExclusive(() => cacheStorage.deleteCache());
    cache = mergeSyncPage(page.requiresFullSync ? EMPTY_CACHE : cache, page);
    for (const itemId of page.appliedItemIds) appliedItemIds.add(itemId);
    if (!page.hasMore) return mutex.runExclusive(() => commitPull(context, cache, appliedItemIds));
    if (!cache.fullSyncProgress) continue;

    await mutex.runExclusive(() => publishState(context, { cache }));
    // Each page of a full sync changes most chunks. A checkpoint at each doubling keeps the writes linear.
    if (cache.fullSyncProgress.receivedCount >= 2 * checkpointRecordCount) {
      checkpointRecordCount = cache.fullSyncProgress.receivedCount;
      await mutex.runExclusive(() => persistCache(context, cache));
    }
  }
}
