import { randomBytes, randomUUID } from 'node:crypto';

import { createSecrets } from '../../server/src/secrets';

/** A phone's `StorageServices` in memory, with real AES-GCM. The maps are exposed for inspection. */
export function createMemoryStorage() {
  const storedValues = new Map();
  const secureValues = new Map();
  const storedFiles = new Map();
  const keyValueStorage = {
    getAllKeys: async () => [...storedValues.keys()],
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    multiGet: async (keys) => keys.map((key) => [key, storedValues.get(key) ?? null]),
    // One write after another, because multiSet is not atomic on iOS.
    async multiSet(entries) {
      for (const [key, value] of entries) await keyValueStorage.setItem(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => storedValues.delete(key)),
  };
  return {
    storedValues,
    secureValues,
    storedFiles,
    keyValueStorage,
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    cryptography: {
      createId: () => randomUUID(),
      getRandomBytes: randomBytes,
      generateKey: async () => randomBytes(32).toString('base64'),
      encryptText: async (key, text) => createSecrets(key).encryptText(text).toString('base64'),
      decryptText: async (key, ciphertext) => createSecrets(key).decryptText(Buffer.from(ciphertext, 'base64')),
    },
    documentFiles: {
      writeFile: async (path, bytes) => void storedFiles.set(path, bytes),
      readFile: async (path) => storedFiles.get(path) ?? null,
      deleteFile: async (path) => void storedFiles.delete(path),
      getFileUri: async (path) => (storedFiles.has(path) ? `file:///documents/${path}` : null),
      listFileNames: async (directory) =>
        [...storedFiles.keys()]
          .filter((path) => path.startsWith(`${directory}/`))
          .map((path) => path.slice(directory.length + 1)),
    },
  };
}
