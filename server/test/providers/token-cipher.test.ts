import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTokenCipher } from '../../src/infrastructure/identity/token-cipher.js';

const generateKey = (byteLength = 32) => randomBytes(byteLength).toString('base64');

describe('token cipher', () => {
  it('decrypts a token with another instance that has the same key', async () => {
    const key = generateKey();
    const encryptedToken = await createTokenCipher(key).encryptToken('refresh-token');

    expect(await createTokenCipher(key).decryptToken(encryptedToken)).toBe('refresh-token');
  });

  it('produces a different ciphertext for each encryption', async () => {
    const { encryptToken } = createTokenCipher(generateKey());

    expect(await encryptToken('refresh-token')).not.toBe(await encryptToken('refresh-token'));
  });

  it('rejects a token encrypted with another key', async () => {
    const encryptedToken = await createTokenCipher(generateKey()).encryptToken('refresh-token');

    await expect(createTokenCipher(generateKey()).decryptToken(encryptedToken)).rejects.toThrow(
      'decryption operation failed',
    );
  });

  it('refuses a key of the wrong length', () => {
    expect(() => createTokenCipher(generateKey(16))).toThrow('32 bytes in base64, got 16 bytes');
  });
});
