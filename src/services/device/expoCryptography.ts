import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from './storageServices';

export const expoCryptography: Cryptography = {
  createId: randomUUID,
  // expo-crypto's own getRandomBytes can fall back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },
  async encryptText(key, text) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(text),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },
  async decryptText(key, ciphertext) {
    // The types allow base64 here, but the Android module accepts only bytes.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64')));
  },
};
