import type { StorageServices } from '../device/storageServices';
import { SECURE_STORAGE_KEYS, STORAGE_KEYS } from '../storageKeys';
import type { OutboxItem } from './outboxItem';

async function loadEncryptionKey({ secureStorage, cryptography }: StorageServices): Promise<string> {
  const storedKey = await secureStorage.getItem(SECURE_STORAGE_KEYS.outboxEncryptionKey);
  if (storedKey !== null) return storedKey;
  const key = await cryptography.generateKey();
  await secureStorage.setItem(SECURE_STORAGE_KEYS.outboxEncryptionKey, key);
  return key;
}

/** Each item has its own storage key, and is encrypted because payloads hold passcodes and ID numbers. */
export async function openOutboxStorage(services: StorageServices, memberId: string) {
  const { keyValueStorage, cryptography } = services;
  const keyPrefix = `${STORAGE_KEYS.outboxPrefix}${memberId}.`;
  const encryptionKey = await loadEncryptionKey(services);

  async function decryptItem(ciphertext: string): Promise<OutboxItem> {
    return JSON.parse(await cryptography.decryptText(encryptionKey, ciphertext)) as OutboxItem;
  }

  return {
    /** Rejects when storage cannot be read. An item that cannot be decrypted is counted and left in storage. */
    async loadItems(): Promise<{ items: OutboxItem[]; unreadableCount: number }> {
      const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = await keyValueStorage.multiGet(keys);
      const results = await Promise.allSettled(entries.map(([, ciphertext]) => decryptItem(ciphertext ?? '')));
      const items = results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
      return {
        items: items.sort((first, second) => first.sequence - second.sequence),
        unreadableCount: results.length - items.length,
      };
    },
    async saveItem(item: OutboxItem): Promise<void> {
      const ciphertext = await cryptography.encryptText(encryptionKey, JSON.stringify(item));
      await keyValueStorage.setItem(`${keyPrefix}${item.storageId}`, ciphertext);
    },
    deleteItems: (items: OutboxItem[]) =>
      keyValueStorage.multiRemove(items.map((item) => `${keyPrefix}${item.storageId}`)),
  };
}

export type OutboxStorage = Awaited<ReturnType<typeof openOutboxStorage>>;
