import { expoCryptography } from './expoCryptography';

// The argument types of expo-crypto's Kotlin module, around a cipher that reverses the bytes.
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (key) => key },
  AESSealedData: {
    fromCombined(bytes) {
      if (typeof bytes === 'string') throw new TypeError('combined must be a ByteArray');
      return { bytes };
    },
  },
  aesEncryptAsync: async (bytes) => ({ combined: async (format) => Buffer.from(bytes).reverse().toString(format) }),
  aesDecryptAsync: async ({ bytes }) => bytes.reverse(),
}));

it('decrypts its own ciphertext where the native module accepts only bytes', async () => {
  const ciphertext = await expoCryptography.encryptText('key', '张敏 11010519491231002X');

  expect(await expoCryptography.decryptText('key', ciphertext)).toBe('张敏 11010519491231002X');
});
