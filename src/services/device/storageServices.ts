/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Cryptography {
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** An AES-256 key in base64. */
  generateKey(): Promise<string>;
  encryptText(key: string, text: string): Promise<string>;
  decryptText(key: string, ciphertext: string): Promise<string>;
}

/** Paths are relative to the document directory, whose absolute path changes when the app is updated. */
export interface DocumentFiles {
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  /** A URI for an image view, or null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
}

/** What the sync code needs from the device. It imports nothing from React Native. */
export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  documentFiles: DocumentFiles;
}

/** The phone's storage refused a read or a write. */
export class StorageError extends Error {}
