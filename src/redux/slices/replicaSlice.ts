import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Cache, EMPTY_CACHE } from '@/services/sync/cache';
import { type Chunks, EMPTY_CHUNKS } from '@/services/sync/chunks';
import type { OutboxItem } from '@/services/sync/outboxItem';

/** The phone's copy of the organisation: confirmed records, unconfirmed edits, and the two combined. */
interface ReplicaState {
  cache: Cache;
  /** In sending order. */
  items: OutboxItem[];
  visibleChunks: Chunks;
  unreadableItemCount: number;
}

const initialState: ReplicaState = {
  cache: EMPTY_CACHE,
  items: [],
  visibleChunks: EMPTY_CHUNKS,
  unreadableItemCount: 0,
};

export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    replicaChanged(state, { payload }: PayloadAction<Partial<ReplicaState>>) {
      Object.assign(state, payload);
    },
    itemSent(state, { payload: itemId }: PayloadAction<string>) {
      const item = state.items.find(({ id }) => id === itemId);
      if (item) item.status = 'sent';
    },
    itemTryFailed(state, { payload: itemId }: PayloadAction<string>) {
      const item = state.items.find(({ id }) => id === itemId);
      if (item) item.tries += 1;
    },
  },
});

export const { replicaChanged, itemSent, itemTryFailed } = replicaSlice.actions;
