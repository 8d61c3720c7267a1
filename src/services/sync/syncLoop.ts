import { ApiError, ConnectionError } from '@/api/errors';
import { type Connection, syncFailed, syncStarted, syncSucceeded } from '@/redux/slices/syncStatusSlice';

import { EMPTY_CACHE } from './cache';
import { publishState } from './localState';
import { pullChanges } from './pullChanges';
import { sendOutbox } from './sendOutbox';
import type { SyncContext } from './SyncContext';

const POLL_INTERVAL_MS = 30_000;
const FAST_POLL_INTERVAL_MS = 2000;
const FIRST_RETRY_DELAY_MS = 1000;

function getFailedConnection(error: unknown): Connection {
  if (error instanceof ConnectionError) return 'offline';
  if (error instanceof ApiError && error.status === 401) return 'unauthenticated';
  if (error instanceof ApiError && error.errorCode === 'member_deactivated') return 'deactivated';
  return 'error';
}

async function sendAndPull(context: SyncContext): Promise<void> {
  try {
    await sendOutbox(context);
  } catch (error) {
    // An item on which the server keeps failing must not hide the changes of other members.
    if (getFailedConnection(error) === 'error') await pullChanges(context);
    throw error;
  }
  await pullChanges(context);
}

async function emptyCache(context: SyncContext): Promise<void> {
  await publishState(context, { cache: EMPTY_CACHE });
  await context.cacheStorage.deleteCache();
}

/** One serial send-then-pull loop. It polls in the foreground and retries with backoff, without limit. */
export function createSyncLoop(context: SyncContext, signal: AbortSignal) {
  const { store, mutex } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | null = null;
  let isCycleRequested = false;
  let isInForeground = true;
  let failureCount = 0;
  let fastPollRequestCount = 0;

  async function runCycle(): Promise<void> {
    store.dispatch(syncStarted(new Date().toISOString()));
    try {
      await sendAndPull(context);
      failureCount = 0;
      store.dispatch(syncSucceeded());
    } catch (error) {
      failureCount += 1;
      const connection = getFailedConnection(error);
      store.dispatch(syncFailed(connection));
      // If the deletion fails, the next cycle gets the same answer and deletes again.
      if (connection === 'deactivated') await Promise.allSettled([mutex.runExclusive(() => emptyCache(context))]);
    }
  }

  function getDelayMs(): number {
    if (failureCount > 0) return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
    return fastPollRequestCount > 0 ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  }

  function scheduleCycle(): void {
    clearTimeout(timer);
    if (isInForeground && !signal.aborted && !activeRun) timer = setTimeout(() => void syncNow(), getDelayMs());
  }

  async function runRequestedCycles(): Promise<void> {
    do {
      isCycleRequested = false;
      await runCycle();
    } while (isCycleRequested && !signal.aborted);
    activeRun = null;
    scheduleCycle();
  }

  /** Resolves after a cycle that began after this call. It never rejects; the store has the outcome. */
  async function syncNow(): Promise<void> {
    if (signal.aborted) return;
    clearTimeout(timer);
    isCycleRequested = true;
    activeRun ??= runRequestedCycles();
    await activeRun;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));

  return {
    syncNow,
    waitUntilIdle: () => activeRun ?? Promise.resolve(),
    setForeground: (isActive: boolean): void => {
      isInForeground = isActive;
      if (isActive) void syncNow();
      else clearTimeout(timer);
    },
    /** Polls every 2 s until the returned function is called. */
    startFastPolling: (): (() => void) => {
      fastPollRequestCount += 1;
      if (fastPollRequestCount === 1) scheduleCycle();
      return () => {
        fastPollRequestCount -= 1;
      };
    },
  };
}
