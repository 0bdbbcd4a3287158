import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ISSUER } from './identity-verifier.js';

const REQUEST_TIMEOUT_MS = 5_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export type AppleTokenClientOptions = {
  teamId: string;
  bundleId: string;
  keyId: string;
  /** The PEM content of the Sign in with Apple `.p8` key. */
  privateKey: string;
  baseUrl?: string;
};

/** Both calls reject on any failure, with a message that contains no code or token. */
export type AppleTokenClient = {
  /** Returns the refresh token. `authorizationCode` is single-use and valid for five minutes. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string>;
  /** Idempotent: Apple also accepts a token that is already invalid. */
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
};

export function createAppleTokenClient(options: AppleTokenClientOptions): AppleTokenClient {
  const { teamId, bundleId, keyId, baseUrl = APPLE_ISSUER } = options;
  const privateKey = createPrivateKey(options.privateKey);

  function signClientSecret(): Promise<string> {
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<unknown> {
    const clientSecret = await signClientSecret();
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A successful revocation has no body, and a gateway error has an HTML one.
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return body;
    const errorCode = errorResponseSchema.safeParse(body).data?.error ?? 'no error code';
    throw new Error(`Apple POST ${path} failed with status ${response.status} (${errorCode})`);
  }

  return {
    async exchangeAuthorizationCode(code) {
      const body = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(body).refresh_token;
    },
    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
