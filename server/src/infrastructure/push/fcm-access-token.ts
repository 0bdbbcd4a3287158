import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 5_000;
const EXPIRY_MARGIN_MS = 60_000;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export type ServiceAccountOptions = {
  /** `client_email` in the service account's JSON key file. */
  clientEmail: string;
  /** `private_key` in the same file. */
  privateKey: string;
  tokenUrl?: string;
};

type AccessTokenCache = { getAccessToken: () => Promise<string>; clearAccessToken: () => void };

/** Obtains OAuth tokens with the JWT bearer grant. Concurrent callers share one request. */
export function createAccessTokenCache(options: ServiceAccountOptions): AccessTokenCache {
  const { clientEmail, tokenUrl = 'https://oauth2.googleapis.com/token' } = options;
  const privateKey = createPrivateKey(options.privateKey);
  let cachedToken: { value: string; expiresAt: number } | undefined;
  let pendingRequest: Promise<string> | undefined;

  async function requestAccessToken(): Promise<string> {
    const assertion = await new SignJWT({ iss: clientEmail, aud: tokenUrl, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`OAuth token request failed with status ${response.status}`);
    }
    const body = tokenResponseSchema.parse(await response.json());
    const expiresAt = Date.now() + body.expires_in * 1000 - EXPIRY_MARGIN_MS;
    cachedToken = { value: body.access_token, expiresAt };
    return body.access_token;
  }

  return {
    async getAccessToken() {
      if (cachedToken && Date.now() < cachedToken.expiresAt) return cachedToken.value;
      pendingRequest ??= requestAccessToken().finally(() => {
        pendingRequest = undefined;
      });
      return pendingRequest;
    },
    clearAccessToken() {
      cachedToken = undefined;
    },
  };
}
