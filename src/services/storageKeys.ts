/** The format version is part of every key. A new format reads the old keys and migrates them. */
const PREFIX = 'lintel.v1';

export const STORAGE_KEYS = {
  preferences: `${PREFIX}.preferences`,
  /** Followed by `<member id>.manifest` or `<member id>.<chunk index>`. */
  cachePrefix: `${PREFIX}.cache.`,
  /** Followed by `<member id>.<storage id>`. */
  outboxPrefix: `${PREFIX}.outbox.`,
};

/** Under the member's cache prefix, so that sign-out and deactivation delete the draft with the cache. */
export function getCheckInDraftKey(memberId: string): string {
  return `${STORAGE_KEYS.cachePrefix}${memberId}.check-in-draft`;
}

export const SECURE_STORAGE_KEYS = {
  session: `${PREFIX}.session`,
  outboxEncryptionKey: `${PREFIX}.outbox-key`,
};
