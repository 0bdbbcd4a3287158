import { CompactEncrypt, compactDecrypt } from 'jose';

const KEY_BYTE_LENGTH = 32;

export type TokenCipher = {
  /** Returns a compact JWE, which is ASCII. */
  encryptToken: (token: string) => Promise<string>;
  /** Rejects if `encryptedToken` was modified or encrypted with another key. */
  decryptToken: (encryptedToken: string) => Promise<string>;
};

/** `base64Key` is 32 random bytes, as printed by `openssl rand -base64 32`. */
export function createTokenCipher(base64Key: string): TokenCipher {
  const key = Buffer.from(base64Key, 'base64');
  if (key.length !== KEY_BYTE_LENGTH) {
    throw new Error(
      `Token encryption key must be ${KEY_BYTE_LENGTH} bytes in base64, got ${key.length} bytes`,
    );
  }

  return {
    encryptToken: (token) =>
      new CompactEncrypt(Buffer.from(token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key),
    async decryptToken(encryptedToken) {
      const { plaintext } = await compactDecrypt(encryptedToken, key, {
        keyManagementAlgorithms: ['dir'],
        contentEncryptionAlgorithms: ['A256GCM'],
      });
      return Buffer.from(plaintext).toString();
    },
  };
}
