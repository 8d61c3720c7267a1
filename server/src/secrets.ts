import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** A keyed HMAC: without the key, a six-digit code cannot be recovered by enumeration. */
  hashText(text: string): string;
  encryptText(text: string): Buffer;
  decryptText(ciphertext: Buffer): string;
}

function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, 'lintel', purpose, 32));
}

export function createSecrets(secretKey: string): Secrets {
  const hashKey = deriveKey(secretKey, 'hash');
  const encryptionKey = deriveKey(secretKey, 'encryption');
  return {
    hashText: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),
    encryptText(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, iv);
      return Buffer.concat([iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()]);
    },
    decryptText(ciphertext) {
      const decipher = createDecipheriv(CIPHER, encryptionKey, ciphertext.subarray(0, IV_BYTES));
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(ciphertext.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    },
  };
}
