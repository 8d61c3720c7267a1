import type { Timestamp } from '@lintel/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The outcome of the last sync cycle. `error` is a failure on the server or in the phone's storage. */
export type Connection = 'unknown' | 'online' | 'offline' | 'error' | 'unauthenticated' | 'deactivated';

interface SyncStatusState {
  connection: Connection;
  /** The time that screens use. It is whole minutes, so that they render again only once a minute. */
  now: Timestamp;
  lastSyncedAt: Timestamp | null;
  hasCacheWriteFailed: boolean;
}

function truncateToMinute(timestamp: Timestamp): Timestamp {
  return `${timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length)}:00.000Z`;
}

function createInitialState(): SyncStatusState {
  const now = truncateToMinute(new Date().toISOString());
  return { connection: 'unknown', now, lastSyncedAt: null, hasCacheWriteFailed: false };
}

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: createInitialState,
  reducers: {
    syncStarted(state, { payload: now }: PayloadAction<Timestamp>) {
      state.now = truncateToMinute(now);
    },
    syncSucceeded(state) {
      state.connection = 'online';
      state.lastSyncedAt = state.now;
    },
    syncFailed(state, { payload: connection }: PayloadAction<Connection>) {
      state.connection = connection;
    },
    cacheWriteFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasCacheWriteFailed = payload.hasFailed;
    },
  },
});

export const { syncStarted, syncSucceeded, syncFailed, cacheWriteFinished } = syncStatusSlice.actions;
