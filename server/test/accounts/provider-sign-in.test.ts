import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createIdentityVerifier } from '../../src/infrastructure/identity/identity-verifier.js';
import { enqueueJob } from '../../src/jobs/outbox.js';
import { countRows, expectProblem } from '../support/assertions.js';
import { createSubmissionsWithVotes, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { signInWithProvider, signUp, toSignedInUser } from '../support/users.js';

const server = useTestServer();

function replaceVerifierOptions(options) {
  const verifier = createIdentityVerifier({ ...server.local.issuer.verifierOptions, ...options });
  vi.spyOn(server.services, 'identityVerifier', 'get').mockReturnValue(verifier);
}

describe.each(['apple', 'google'])('%s', (provider) => {
  const identity = { provider, subject: 'subject', email: 'ana@example.com' };
  const postBody = (body) => server.guest.post(`/auth/${provider}`).send(body);
  const expectRefusal = (response) => expectProblem(response, 401, 'identity_token_invalid');

  test('the first sign-in creates an account in the requested locale', async () => {
    const body = await server.local.issuer.createSignInBody(identity);

    const response = await postBody({ ...body, locale: 'it' }).expect(200);

    expect(response.body.user).toMatchObject({
      authProvider: provider,
      email: identity.email,
      handle: null,
      locale: 'it',
    });
  });

  test('concurrent and later sign-ins reach one account', async () => {
    const signIn = () => signInWithProvider(server, identity);

    const responses = [...(await Promise.all([signIn(), signIn(), signIn()])), await signIn()];

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test('a token without an email signs in, and the account can vote', async () => {
    const [submission] = await createSubmissionsWithVotes(server, [0]);

    const user = toSignedInUser(
      server,
      await signInWithProvider(server, { provider, subject: 'a' }),
    );

    expect(user.email).toBeNull();
    await user.api.patch('/me').send({ handle: 'ana' }).expect(200);
    await postVote(user, submission).expect(201);
  });

  test('an email account with the same address stays separate', async () => {
    const emailResponse = await signUp(server, identity.email);

    const response = await signInWithProvider(server, identity);

    expect(response.body.user.id).not.toBe(emailResponse.body.user.id);
  });

  test.each([
    ['the wrong audience', { aud: 'another.app' }],
    ['the wrong issuer', { iss: 'https://issuer.example' }],
    ['a past expiry', { exp: 1 }],
  ])('a token with %s is refused', async (_name, claims) => {
    expectRefusal(await signInWithProvider(server, identity, claims));
    expect(await countRows(server, 'users')).toBe(0);
  });

  test('a key set that cannot be fetched answers 503', async () => {
    const keySet = () => Promise.reject(new Error('fetch failed'));
    replaceVerifierOptions({ keySets: { apple: keySet, google: keySet } });

    expectProblem(await signInWithProvider(server, identity), 503, 'service_unavailable');
  });

  test('every token is refused while the provider is not configured', async () => {
    replaceVerifierOptions({ appleBundleId: undefined, googleClientIds: [] });

    expectRefusal(await signInWithProvider(server, identity));
  });

  test('a suspended account is refused', async () => {
    await signInWithProvider(server, identity);
    await server.database.updateTable('users').set({ suspendedAt: server.clock.now() }).execute();

    expectProblem(await signInWithProvider(server, identity), 403, 'account_suspended');
  });
});

describe('apple only', () => {
  const identity = { provider: 'apple', subject: 'subject' };

  test('a token with the wrong nonce is refused', async () => {
    const response = await signInWithProvider(server, identity, { nonce: 'other' });

    expectProblem(response, 401, 'identity_token_invalid');
  });

  test('the refresh token is stored encrypted', async () => {
    await signInWithProvider(server, identity);

    const refreshToken = [...server.local.appleMock.refreshTokensByCode.values()].at(-1);
    const row = await server.database.selectFrom('users').selectAll().executeTakeFirst();
    expect(row.encryptedAppleRefreshToken).not.toContain(refreshToken);
    expect(
      await server.services.apple.tokenCipher.decryptToken(row.encryptedAppleRefreshToken),
    ).toBe(refreshToken);
  });

  test('a token that cannot be decrypted is not retried', async () => {
    const payload = { encryptedRefreshToken: 'encrypted with another key' };
    await enqueueJob(server.database, 'revokeAppleToken', payload, server.clock.now());

    await server.runJobs();

    expect(await countRows(server, 'outbox_jobs')).toBe(0);
  });

  test("sign-in succeeds while Apple's token endpoint is down", async () => {
    await server.local.appleMock.stop();
    onTestFinished(server.local.appleMock.restart);

    expect((await signInWithProvider(server, identity)).status).toBe(200);
  });
});
