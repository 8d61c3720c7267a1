import { randomBytes, randomUUID, subtle } from 'node:crypto';

// The layout of expo-crypto's combined sealed data: the IV, the ciphertext and the tag.
const IV_BYTES = 12;

async function runCipher(method, key, iv, bytes) {
  const cryptoKey = await subtle.importKey('raw', Buffer.from(key, 'base64'), 'AES-GCM', false, [method]);
  return Buffer.from(await subtle[method]({ name: 'AES-GCM', iv }, cryptoKey, bytes));
}

async function encryptText(key, text) {
  const iv = randomBytes(IV_BYTES);
  return Buffer.concat([iv, await runCipher('encrypt', key, iv, Buffer.from(text))]).toString('base64');
}

async function decryptText(key, ciphertext) {
  const bytes = Buffer.from(ciphertext, 'base64');
  return String(await runCipher('decrypt', key, bytes.subarray(0, IV_BYTES), bytes.subarray(IV_BYTES)));
}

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
      encryptText,
      decryptText,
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
