import type { Edit } from '@lintel/domain';

import { replicaChanged } from '@/redux/slices/replicaSlice';

import { deleteStoredItems, persistItem, publishState } from './localState';
import { isSupersededBy, type OutboxItem } from './outboxItem';
import { applyEditLocally } from './overlay';
import type { SyncContext } from './SyncContext';

export interface QueuedEdit {
  itemId: string;
  /** The operation's result on the phone's records. */
  result: Record<string, number>;
}

/**
 * Checks the edit against the visible records and stores it. Once this resolves, the edit survives
 * a restart. `rejectedItemId` names a rejected item that the edit corrects and replaces.
 */
export function enqueueEdit(context: SyncContext, edit: Edit, rejectedItemId?: string): Promise<QueuedEdit> {
  return context.mutex.runExclusive(async () => {
    const { cache, items, visibleChunks } = context.store.getState().replica;
    if (!cache.profile) throw new Error('an edit needs the profile that the first pull brings');
    const createdAt = new Date().toISOString();
    const { chunks, outcome } = await applyEditLocally(visibleChunks, cache.profile, edit, createdAt);

    const id = context.createId();
    const replacedItem = items.find((item) => item.id === rejectedItemId && item.status === 'rejected');
    const newItem: OutboxItem = {
      ...edit,
      id,
      storageId: replacedItem?.storageId ?? id,
      sequence: (items.at(-1)?.sequence ?? 0) + 1,
      createdAt,
      tries: 0,
      status: 'queued',
      rejection: null,
      isSuperseded: false,
      subject: outcome.subject,
      photoIds: outcome.attachedPhotos?.map((photo) => photo.photoId) ?? [],
    };

    const earlierItems = items
      .filter((item) => item !== replacedItem)
      .map((item) => (!item.isSuperseded && isSupersededBy(item, newItem) ? { ...item, isSuperseded: true } : item));
    // The new item is written last, so that a failure here means that it is not queued.
    for (const item of [...earlierItems, newItem]) {
      if (!items.includes(item)) await persistItem(context, item);
    }
    context.store.dispatch(replicaChanged({ items: [...earlierItems, newItem], visibleChunks: chunks }));

    // The edit is already stored, so a failure here must not reject it. The next start deletes what remains.
    const droppedPhotoIds = replacedItem?.photoIds.filter((photoId) => !newItem.photoIds.includes(photoId)) ?? [];
    await Promise.allSettled([context.photoFiles.deletePhotos(droppedPhotoIds)]);
    return { itemId: id, result: outcome.result ?? {} };
  });
}

/** Only a rejected item can be discarded: the server may already have applied a queued one. */
export function discardRejectedItem(context: SyncContext, itemId: string): Promise<void> {
  return context.mutex.runExclusive(async () => {
    const { items } = context.store.getState().replica;
    const discardedItems = items.filter((item) => item.id === itemId && item.status === 'rejected');
    await deleteStoredItems(context, discardedItems);
    await publishState(context, { items: items.filter((item) => !discardedItems.includes(item)) });
  });
}
