import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import type { JWTPayload, JWTVerifyGetKey, JWTVerifyOptions } from 'jose';
import { hashSha256 } from '../hash.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUER = 'https://accounts.google.com';

const CLOCK_TOLERANCE_SECONDS = 30;

type IdentityKeySets = { apple: JWTVerifyGetKey; google: JWTVerifyGetKey };

export type IdentityVerifierOptions = {
  keySets: IdentityKeySets;
  /** Undefined refuses every Apple token, as an empty `googleClientIds` does for Google. */
  appleBundleId: string | undefined;
  googleClientIds: string[];
};

/** `email` is null unless the provider marks it as verified. `reason` never contains the token. */
export type IdentityResult =
  | { status: 'verified'; subject: string; email: string | null }
  | { status: 'invalidToken'; reason: string }
  | { status: 'keySetUnavailable'; reason: string };

export type IdentityVerifier = {
  /** `rawNonce` is the value whose SHA-256 digest the app gave to Apple. */
  verifyAppleToken: (identityToken: string, rawNonce: string) => Promise<IdentityResult>;
  verifyGoogleToken: (identityToken: string) => Promise<IdentityResult>;
};

/** The providers' published keys, fetched on first use and cached. */
export function createRemoteKeySets(): IdentityKeySets {
  return {
    apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}

export function createIdentityVerifier(options: IdentityVerifierOptions): IdentityVerifier {
  return {
    verifyAppleToken: (identityToken, rawNonce) =>
      verifyToken(identityToken, options.keySets.apple, {
        issuer: APPLE_ISSUER,
        audience: options.appleBundleId ?? [],
        nonce: hashSha256(rawNonce),
      }),
    // The Google sign-in library accepts no nonce, and its iOS tokens can carry an unrelated one.
    verifyGoogleToken: (identityToken) =>
      verifyToken(identityToken, options.keySets.google, {
        issuer: [GOOGLE_ISSUER, 'accounts.google.com'],
        audience: options.googleClientIds,
      }),
  };
}

type ExpectedClaims = Required<Pick<JWTVerifyOptions, 'issuer' | 'audience'>> & { nonce?: string };

class KeySetUnavailableError extends Error {}

async function verifyToken(
  token: string,
  keySet: JWTVerifyGetKey,
  { issuer, audience, nonce }: ExpectedClaims,
): Promise<IdentityResult> {
  try {
    const { payload } = await jwtVerify(token, wrapKeySetErrors(keySet), {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    if (nonce !== undefined && payload.nonce !== nonce) {
      return { status: 'invalidToken', reason: 'unexpected "nonce" claim value' };
    }
    if (!payload.sub) return { status: 'invalidToken', reason: 'missing "sub" claim' };
    return { status: 'verified', subject: payload.sub, email: getVerifiedEmail(payload) };
  } catch (error) {
    if (error instanceof KeySetUnavailableError) {
      return { status: 'keySetUnavailable', reason: error.message };
    }
    if (error instanceof errors.JOSEError) return { status: 'invalidToken', reason: error.message };
    throw error;
  }
}

/** jose reports a failed download and an invalid token with the same base error class. */
function wrapKeySetErrors(keySet: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (error) {
      const isKeyIdInvalid =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isKeyIdInvalid ? error : new KeySetUnavailableError(String(error));
    }
  };
}

function getVerifiedEmail({ email, email_verified: emailVerified }: JWTPayload): string | null {
  // Apple sends `email_verified` as either a boolean or a string.
  const isVerified = emailVerified === true || emailVerified === 'true';
  return isVerified && typeof email === 'string' ? email : null;
}
