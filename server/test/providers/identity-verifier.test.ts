import { createServer } from 'node:http';
import { SignJWT, UnsecuredJWT, createRemoteJWKSet, decodeJwt, generateKeyPair } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLocalIssuer } from '../../dev/providers/local-issuer.js';
import type { SignInBody } from '../../dev/providers/local-issuer.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from '../../dev/providers/loopback-server.js';
import { createIdentityVerifier } from '../../src/infrastructure/identity/identity-verifier.js';

const issuer = await createLocalIssuer();
const verifier = createIdentityVerifier(issuer.verifierOptions);
const subject = '001234.abcdef';
const email = 'ana@example.com';

describe.each(['apple', 'google'] as const)('%s identity token', (provider) => {
  const identity = { provider, subject, email };
  const verifyBody = ({ identityToken, nonce = '' }: SignInBody) =>
    provider === 'apple'
      ? verifier.verifyAppleToken(identityToken, nonce)
      : verifier.verifyGoogleToken(identityToken);

  it('yields the subject and the verified email', async () => {
    const body = await issuer.createSignInBody(identity);

    expect(await verifyBody(body)).toEqual({ status: 'verified', subject, email });
  });

  it('is accepted without an email', async () => {
    const body = await issuer.createSignInBody({ provider, subject });

    expect(await verifyBody(body)).toEqual({ status: 'verified', subject, email: null });
  });

  it.each([
    ['true', email],
    ['false', null],
    [false, null],
    [undefined, null],
  ])('with email_verified %j yields email %j', async (emailVerified, expectedEmail) => {
    const body = await issuer.createSignInBody(identity, { email_verified: emailVerified });

    expect(await verifyBody(body)).toEqual({ status: 'verified', subject, email: expectedEmail });
  });

  it.each([
    ['another audience', { aud: 'other.app' }, '"aud"'],
    ['another issuer', { iss: 'https://issuer.test' }, '"iss"'],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 60 }, '"exp"'],
    ['an empty subject', { sub: '' }, '"sub"'],
  ])('is refused with %s', async (_name, claims, expectedClaim) => {
    const result = await verifyBody(await issuer.createSignInBody(identity, claims));

    expect(result.status).toBe('invalidToken');
    expect(result).toHaveProperty('reason', expect.stringContaining(expectedClaim));
  });

  it('is refused with the signature of another key', async () => {
    const body = await (await createLocalIssuer()).createSignInBody(identity);

    expect(await verifyBody(body)).toEqual({
      status: 'invalidToken',
      reason: 'signature verification failed',
    });
  });

  it('is refused with an unknown key id', async () => {
    const body = await issuer.createSignInBody(identity);
    const identityToken = await new SignJWT(decodeJwt(body.identityToken))
      .setProtectedHeader({ alg: 'RS256', kid: 'unknown' })
      .sign((await generateKeyPair('RS256')).privateKey);

    expect((await verifyBody({ ...body, identityToken })).status).toBe('invalidToken');
  });

  it('is refused with the HS256 algorithm', async () => {
    const body = await issuer.createSignInBody(identity);
    const identityToken = await new SignJWT(decodeJwt(body.identityToken))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.from(JSON.stringify(issuer.jwks)));

    const result = await verifyBody({ ...body, identityToken });

    expect(result.status).toBe('invalidToken');
    expect(result).toHaveProperty('reason', expect.stringContaining('"alg"'));
  });

  it('is refused without a signature', async () => {
    const body = await issuer.createSignInBody(identity);
    const identityToken = new UnsecuredJWT(decodeJwt(body.identityToken)).encode();

    expect((await verifyBody({ ...body, identityToken })).status).toBe('invalidToken');
  });

  it.each(['', 'text', 'a.b.c'])('is refused when malformed: %j', async (identityToken) => {
    expect((await verifyBody({ identityToken })).status).toBe('invalidToken');
  });
});

describe('Apple nonce', () => {
  it.each([
    ['is the digest of another value', {}],
    ['is missing', { nonce: undefined }],
    ['is not hashed', { nonce: 'raw-nonce' }],
  ])('is refused when the claim %s', async (_name, claims) => {
    const { identityToken } = await issuer.createSignInBody({ provider: 'apple', subject }, claims);

    expect(await verifier.verifyAppleToken(identityToken, 'raw-nonce')).toEqual({
      status: 'invalidToken',
      reason: 'unexpected "nonce" claim value',
    });
  });
});

describe('Google claims', () => {
  it.each([
    ['an issuer without a scheme', { iss: 'accounts.google.com' }],
    ['a nonce set by the iOS library', { nonce: 'unrelated' }],
  ])('can include %s', async (_name, claims) => {
    const body = await issuer.createSignInBody({ provider: 'google', subject }, claims);

    expect((await verifier.verifyGoogleToken(body.identityToken)).status).toBe('verified');
  });
});

describe('remote key set', () => {
  async function setUpRemoteKeySet(statusCode: number) {
    const server = await listenOnLoopback(
      createServer((_request, response) => {
        response.writeHead(statusCode).end(JSON.stringify(issuer.jwks));
      }),
    );
    onTestFinished(server.stop);
    const keySet = createRemoteJWKSet(new URL(`http://${LOOPBACK_ADDRESS}:${server.port}`));
    const keySets = { apple: keySet, google: keySet };
    const remoteVerifier = createIdentityVerifier({ ...issuer.verifierOptions, keySets });
    const { identityToken } = await issuer.createSignInBody({ provider: 'google', subject });
    return { server, verifyToken: () => remoteVerifier.verifyGoogleToken(identityToken) };
  }

  it('is reported as unavailable on a 503 response', async () => {
    const { verifyToken } = await setUpRemoteKeySet(503);

    expect((await verifyToken()).status).toBe('keySetUnavailable');
  });

  it('is reported as unavailable during an outage and used after it', async () => {
    const { server, verifyToken } = await setUpRemoteKeySet(200);

    await server.stop();
    expect((await verifyToken()).status).toBe('keySetUnavailable');

    await server.restart();
    expect((await verifyToken()).status).toBe('verified');
  });
});
