import type { Mutex } from 'async-mutex';

import type { ApiClient } from '@/api/client';
import type { AppStore } from '@/redux/store';

import type { PhotoFiles } from '../photos/photoFiles';
import type { CacheStorage } from './cacheStorage';
import type { OutboxStorage } from './outboxStorage';

/** The resources of one signed-in member. */
export interface SyncContext {
  store: AppStore;
  apiClient: ApiClient;
  cacheStorage: CacheStorage;
  outboxStorage: OutboxStorage;
  photoFiles: PhotoFiles;
  createId: () => string;
  /** Held for each change to the cache or the outbox, and never during a request. */
  mutex: Mutex;
}
