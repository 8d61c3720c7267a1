import { splitIntoBatches } from '@lintel/domain';

import type { KeyValueStorage } from '../device/storageServices';
import { STORAGE_KEYS } from '../storageKeys';
import { type Cache, EMPTY_CACHE } from './cache';
import { type Chunk, EMPTY_CHUNK, EMPTY_CHUNKS } from './chunks';

/** One call for a large cache would hold all of its JSON in memory at once, on both sides of the native bridge. */
const CHUNKS_PER_CALL = 256;

interface Manifest extends Omit<Cache, 'chunks'> {
  chunkIndexes: number[];
}

function getKeyPrefix(memberId: string): string {
  return `${STORAGE_KEYS.cachePrefix}${memberId}.`;
}

/** Deletes the cache of every member except `retainedMemberIds`. Outboxes stay. */
export async function deleteCaches(storage: KeyValueStorage, retainedMemberIds: string[] = []): Promise<void> {
  const retainedPrefixes = retainedMemberIds.map(getKeyPrefix);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter(
      (key) => key.startsWith(STORAGE_KEYS.cachePrefix) && !retainedPrefixes.some((prefix) => key.startsWith(prefix)),
    ),
  );
}

/** Calls must not overlap; the sync context's mutex orders them. */
export function createCacheStorage(storage: KeyValueStorage, memberId: string) {
  const keyPrefix = getKeyPrefix(memberId);
  const manifestKey = `${keyPrefix}manifest`;
  let savedCache = EMPTY_CACHE;

  async function readCache(): Promise<Cache> {
    const manifestJson = await storage.getItem(manifestKey);
    if (manifestJson === null) return EMPTY_CACHE;
    const { chunkIndexes, ...fields } = JSON.parse(manifestJson) as Manifest;
    const chunks = [...EMPTY_CHUNKS];
    for (const indexes of splitIntoBatches(chunkIndexes, CHUNKS_PER_CALL)) {
      for (const [key, chunkJson] of await storage.multiGet(indexes.map((index) => `${keyPrefix}${index}`))) {
        if (chunkJson === null) throw new Error(`cache chunk ${key} is missing`);
        chunks[Number(key.slice(keyPrefix.length))] = JSON.parse(chunkJson) as Chunk;
      }
    }
    return { ...fields, chunks: Object.freeze(chunks) };
  }

  async function writeCache({ chunks, ...fields }: Cache): Promise<void> {
    const chunkIndexes = [...chunks.keys()].filter((index) => chunks[index] !== EMPTY_CHUNK);
    const changedIndexes = chunkIndexes.filter((index) => chunks[index] !== savedCache.chunks[index]);
    for (const indexes of splitIntoBatches(changedIndexes, CHUNKS_PER_CALL)) {
      await storage.multiSet(indexes.map((index) => [`${keyPrefix}${index}`, JSON.stringify(chunks[index])]));
    }
    // The cursor is written last: after a crash, the older cursor pulls the same changes again.
    await storage.setItem(manifestKey, JSON.stringify({ ...fields, chunkIndexes } satisfies Manifest));
  }

  return {
    /** The cache is disposable, so an unreadable one counts as empty and is pulled again. */
    async loadCache(): Promise<Cache> {
      savedCache = await readCache().catch(() => EMPTY_CACHE);
      return savedCache;
    },
    async saveCache(cache: Cache): Promise<void> {
      await writeCache(cache);
      savedCache = cache;
    },
    async deleteCache(): Promise<void> {
      savedCache = EMPTY_CACHE;
      await storage.multiRemove([manifestKey]);
      await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)));
    },
  };
}

export type CacheStorage = ReturnType<typeof createCacheStorage>;
