import { randomUUID } from 'node:crypto';
import { SignJWT, createLocalJWKSet, exportJWK, generateKeyPair } from 'jose';
import type { JSONWebKeySet, JWTPayload } from 'jose';
import { hashSha256 } from '../../src/infrastructure/hash.js';
import {
  APPLE_ISSUER,
  GOOGLE_ISSUER,
} from '../../src/infrastructure/identity/identity-verifier.js';
import type { IdentityVerifierOptions } from '../../src/infrastructure/identity/identity-verifier.js';

const KEY_ID = 'local-issuer';
const APPLE_BUNDLE_ID = 'test.fornada.app';
const GOOGLE_CLIENT_ID = 'fornada.googleusercontent.test';
const TOKEN_LIFETIME_SECONDS = 600;

type LocalIdentity = {
  provider: 'apple' | 'google';
  subject: string;
  email?: string | null | undefined;
};

/** The body for `POST /auth/<provider>`. Only Apple's has `authorizationCode` and `nonce`. */
export type SignInBody = { identityToken: string; authorizationCode?: string; nonce?: string };

type LocalIssuer = {
  /** Makes `createIdentityVerifier` trust this issuer in place of Apple and Google. */
  verifierOptions: IdentityVerifierOptions;
  jwks: JSONWebKeySet;
  /** `claimOverrides` replaces claims of the identity token, to produce an invalid one. */
  createSignInBody: (identity: LocalIdentity, claimOverrides?: JWTPayload) => Promise<SignInBody>;
};

/** Creates an identity provider whose signing key exists only in this process. */
export async function createLocalIssuer(): Promise<LocalIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const jwks = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }] };
  const keySet = createLocalJWKSet(jwks);

  function signToken({ subject, email }: LocalIdentity, claims: JWTPayload): Promise<string> {
    const issuedAt = Math.floor(Date.now() / 1000);
    return new SignJWT({
      sub: subject,
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
      ...(email ? { email, email_verified: true } : {}),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(privateKey);
  }

  return {
    verifierOptions: {
      keySets: { apple: keySet, google: keySet },
      appleBundleId: APPLE_BUNDLE_ID,
      googleClientIds: [GOOGLE_CLIENT_ID],
    },
    jwks,
    async createSignInBody(identity, claimOverrides) {
      if (identity.provider === 'google') {
        const claims = { iss: GOOGLE_ISSUER, aud: GOOGLE_CLIENT_ID, ...claimOverrides };
        return { identityToken: await signToken(identity, claims) };
      }
      const nonce = randomUUID();
      const claims = { iss: APPLE_ISSUER, aud: APPLE_BUNDLE_ID, nonce: hashSha256(nonce) };
      const identityToken = await signToken(identity, { ...claims, ...claimOverrides });
      return { identityToken, authorizationCode: randomUUID(), nonce };
    },
  };
}
