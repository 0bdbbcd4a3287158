import { generateKeyPairSync } from 'node:crypto';
import type { KeyObject } from 'node:crypto';

/** `privateKey` is PKCS #8 PEM, the format in which Apple and Google issue keys. */
type SigningKeys = { privateKey: string; publicKey: KeyObject };

export function generateSigningKeys(algorithm: 'ES256' | 'RS256'): SigningKeys {
  const { privateKey, publicKey } =
    algorithm === 'ES256'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(), publicKey };
}
