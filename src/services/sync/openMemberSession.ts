import type { Edit } from '@lintel/domain';
import { Mutex } from 'async-mutex';

import { createApiClient } from '@/api/client';
import { replicaChanged } from '@/redux/slices/replicaSlice';
import { createAppStore } from '@/redux/store';

import type { StorageServices } from '../device/storageServices';
import { createPhotoFiles } from '../photos/photoFiles';
import { createCacheStorage } from './cacheStorage';
import { discardRejectedItem, enqueueEdit } from './editOutbox';
import { publishState } from './localState';
import { openOutboxStorage } from './outboxStorage';
import type { SyncContext } from './SyncContext';
import { createSyncLoop } from './syncLoop';

async function loadStoredState(context: SyncContext): Promise<void> {
  const { store, cacheStorage, outboxStorage, photoFiles } = context;
  const [cache, { items, unreadableCount }] = await Promise.all([cacheStorage.loadCache(), outboxStorage.loadItems()]);
  store.dispatch(replicaChanged({ unreadableItemCount: unreadableCount }));
  await publishState(context, { cache, items });

  // Photos of abandoned forms are deleted, unless an unreadable item might refer to them.
  if (unreadableCount > 0) return;
  const referencedPhotoIds = items.flatMap((item) => item.photoIds);
  const photoIds = await photoFiles.listPhotoIds();
  await photoFiles.deletePhotos(photoIds.filter((photoId) => !referencedPhotoIds.includes(photoId)));
}

/**
 * Opens one member's store, HTTP client and sync loop from storage, without a request. Rejects when
 * the outbox cannot be read. The loop starts at the first `syncNow` or edit.
 */
export async function openMemberSession(
  services: StorageServices & { apiBaseUrl: string },
  { memberId, token }: { memberId: string; token: string },
) {
  const abortController = new AbortController();
  const context: SyncContext = {
    store: createAppStore(),
    apiClient: createApiClient(services.apiBaseUrl, token, abortController.signal),
    cacheStorage: createCacheStorage(services.keyValueStorage, memberId),
    outboxStorage: await openOutboxStorage(services, memberId),
    photoFiles: createPhotoFiles(services, memberId),
    createId: services.cryptography.createId,
    mutex: new Mutex(),
  };
  await loadStoredState(context);
  const { waitUntilIdle, ...syncLoop } = createSyncLoop(context, abortController.signal);

  return {
    ...syncLoop,
    store: context.store,
    apiClient: context.apiClient,
    photoFiles: context.photoFiles,
    enqueueEdit: async (edit: Edit, rejectedItemId?: string) => {
      const queuedEdit = await enqueueEdit(context, edit, rejectedItemId);
      void syncLoop.syncNow();
      return queuedEdit;
    },
    discardRejectedItem: (itemId: string) => discardRejectedItem(context, itemId),
    /** Cancels requests and timers. Once this resolves, the session writes nothing more. */
    close: async (): Promise<void> => {
      abortController.abort();
      await waitUntilIdle();
      await context.mutex.waitForUnlock();
    },
  };
}

export type MemberSession = Awaited<ReturnType<typeof openMemberSession>>;
