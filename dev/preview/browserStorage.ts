// IndexedDB stands in for AsyncStorage and the document directory, because localStorage holds only 5 MB.
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { DocumentFiles, KeyValueStorage, SecureStorage } from '@/services/device/storageServices';

const valueStore = createStore('lintel-values', 'values');
const fileStore = createStore('lintel-files', 'files');

export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(valueStore),
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, valueStore);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  multiSet: (entries) => setMany(entries, valueStore),
  multiRemove: (removedKeys) => delMany(removedKeys, valueStore),
};

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserDocumentFiles: DocumentFiles = {
  writeFile: (path, bytes) => set(path, bytes, fileStore),
  readFile: async (path) => (await get<Uint8Array>(path, fileStore)) ?? null,
  deleteFile: (path) => del(path, fileStore),
  async listFileNames(directory) {
    const paths = await keys<string>(fileStore);
    return paths.filter((path) => path.startsWith(`${directory}/`)).map((path) => path.slice(directory.length + 1));
  },
  async getFileUri(path) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(path, fileStore);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
  },
};
