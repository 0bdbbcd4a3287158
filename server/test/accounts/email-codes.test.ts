import { beforeEach, describe, expect, test, vi } from 'vitest';
import { signInWithEmail } from '../../src/features/auth/email-accounts.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/infrastructure/clock.js';
import { receiveCode, registerPushToken } from '../support/activity.js';
import { countStatuses, expectProblem, repeatRequest } from '../support/assertions.js';
import { createSubmissionsWithVotes, postVote } from '../support/contest.js';
import { useTestServer } from '../support/test-server.js';
import { PASSWORD, signIn, signUp, toSignedInUser } from '../support/users.js';

const EMAIL = 'ana@gmail.com';
const NEW_PASSWORD = 'Margherita2';

const server = useTestServer();

const getMessages = () => server.local.smtpSink.messages;
const postCode = (user, code) => user.api.post('/auth/verification').send({ code });
const postResend = (user) => user.api.post('/auth/verification-codes');
const postResetRequest = (email = EMAIL) =>
  server.guest.post('/auth/password-reset-codes').send({ email });
const postReset = (code, fields = {}) =>
  server.guest
    .post('/auth/password-reset')
    .send({ email: EMAIL, code, password: NEW_PASSWORD, ...fields });
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

async function signUpUser(email = EMAIL) {
  const user = toSignedInUser(server, await signUp(server, email).expect(200));
  await user.api
    .patch('/me')
    .send({ handle: email.split('@')[0] })
    .expect(200);
  return user;
}

async function signUpWithCode() {
  const user = await signUpUser();
  return { user, code: await receiveCode(server) };
}

async function resendCode(user) {
  await postResend(user).expect(204);
  return receiveCode(server);
}

async function requestResetCode() {
  await postResetRequest().expect(204);
  return receiveCode(server);
}

/** Makes ten failed attempts, spread over four new codes. Returns the last, which has not expired. */
async function exhaustDailyAttempts(requestCode, postAttempt) {
  let code;
  for (const attemptCount of [3, 3, 3, 1]) {
    server.clock.advance(HOUR_MS);
    code = await requestCode();
    await repeatRequest(attemptCount, () => postAttempt(getIncorrectCode(code)).expect(400));
  }
  return code;
}

describe('verification', () => {
  test('an email account can vote only after it enters the mailed code', async () => {
    const [submission] = await createSubmissionsWithVotes(server, [0]);
    const { user, code } = await signUpWithCode();
    expectProblem(await postVote(user, submission), 403, 'email_unverified');

    await postCode(user, code).expect(204);

    await postVote(user, submission).expect(201);
  });

  test.each([
    ['spaces', (code) => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ['a hyphen', (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['its sentence', (code) => `Your Fornada code is ${code}`],
    ['full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
  ])('a code pasted with %s is accepted', async (_name, formatCode) => {
    const { user, code } = await signUpWithCode();

    await postCode(user, formatCode(code)).expect(204);
  });

  test('a code of the wrong length is refused by name', async () => {
    expectProblem(await postCode(await signUpUser(), '12345'), 400, 'validation_failed', 'code');
  });

  test('a code works once, even when sent concurrently', async () => {
    const { user, code } = await signUpWithCode();

    const responses = await repeatRequest(4, () => postCode(user, code));

    expect(countStatuses(responses)).toEqual({ 204: 1, 400: 3 });
  });

  test.each([
    [15 * MINUTE_MS - 1, 204],
    [15 * MINUTE_MS, 400],
  ])('a code that is %i ms old answers %i', async (ageMs, status) => {
    const { user, code } = await signUpWithCode();
    server.clock.advance(ageMs);

    await postCode(user, code).expect(status);
  });

  test.each([
    [4, 204],
    [5, 400],
  ])('after %i failed attempts the correct code answers %i', async (count, status) => {
    const { user, code } = await signUpWithCode();
    await repeatRequest(count, () => postCode(user, getIncorrectCode(code)));

    await postCode(user, code).expect(status);
  });

  test('only five of thirty concurrent attempts are compared', async () => {
    const { user, code } = await signUpWithCode();

    await repeatRequest(30, () => postCode(user, getIncorrectCode(code)).expect(400));

    const row = await server.database.selectFrom('email_codes').selectAll().executeTakeFirst();
    expect(row.failedAttemptCount).toBe(5);
  });

  describe('after ten failures across new codes', () => {
    let user, lastCode;

    beforeEach(async () => {
      user = await signUpUser();
      lastCode = await exhaustDailyAttempts(
        () => resendCode(user),
        (code) => postCode(user, code),
      );
    });

    test('the correct code is refused', async () => {
      expectProblem(await postCode(user, lastCode), 429, 'rate_limited');
    });

    test('no new code is issued', async () => {
      expectProblem(await postResend(user), 429, 'rate_limited');
    });

    test('a new code works a day later', async () => {
      server.clock.advance(DAY_MS);

      await postCode(user, await resendCode(user)).expect(204);
    });
  });

  test('a new code replaces the previous one', async () => {
    const { user, code } = await signUpWithCode();

    await postResend(user).expect(204);

    expectProblem(await postCode(user, code), 400, 'code_invalid');
  });

  test('an account gets five codes an hour, even when it asks concurrently', async () => {
    const user = await signUpUser();

    expect(countStatuses(await repeatRequest(8, () => postResend(user)))).toEqual({
      204: 4,
      429: 4,
    });

    server.clock.advance(HOUR_MS);
    await postResend(user).expect(204);
  });

  test("one user's code does not verify another", async () => {
    const { code } = await signUpWithCode();
    const other = await signUpUser('ray@example.com');

    expectProblem(await postCode(other, code), 400, 'code_invalid');
  });
});

describe('mail', () => {
  test('an SMTP outage delays the code, which is then valid', async () => {
    await server.local.smtpSink.stop();
    const user = await signUpUser();
    await server.runJobs();
    await server.local.smtpSink.restart();
    server.clock.advance(2 * HOUR_MS);

    await postCode(user, await receiveCode(server)).expect(204);
  });

  test('a replaced code is not mailed', async () => {
    await resendCode(await signUpUser());

    expect(getMessages()).toHaveLength(1);
  });

  test('the database holds only the hash of a code', async () => {
    await signUpUser();
    const job = await server.database.selectFrom('outbox_jobs').selectAll().executeTakeFirst();
    await server.runJobs();

    const row = await server.database.selectFrom('email_codes').selectAll().executeTakeFirst();
    expect(JSON.parse(job.payload)).toEqual({ codeId: row.id });
    expect(row.codeHash).toMatch(/^\$argon2id\$/);
  });

  test('a reset request for an alias is mailed to the address from sign-up', async () => {
    await signUpWithCode();

    await postResetRequest(' A.na+other@Gmail.com ').expect(204);
    await server.runJobs();

    expect(getMessages()[1]).toMatchObject({
      to: EMAIL,
      subject: expect.stringContaining('reset'),
    });
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    await signUpWithCode();

    await postReset(await requestResetCode()).expect(200);

    await signIn(server, EMAIL).expect(401);
    await signIn(server, EMAIL, NEW_PASSWORD).expect(200);
  });

  test('signs in with a verified address', async () => {
    await signUpWithCode();

    const user = toSignedInUser(server, await postReset(await requestResetCode()));

    expect((await user.api.get('/me')).body.isEmailVerified).toBe(true);
  });

  test('revokes the other sessions and their push token', async () => {
    const { user } = await signUpWithCode();
    await registerPushToken(user);

    await postReset(await requestResetCode()).expect(200);

    await user.api.get('/me').expect(401);
    const prefs = await server.database.selectFrom('notification_prefs').selectAll().execute();
    expect(prefs).toMatchObject([{ pushToken: null }]);
  });

  test('refuses a sign-in that read the previous password just before it', async () => {
    await signUpWithCode();
    const code = await requestResetCode();
    const resetOnce = vi.fn().mockImplementationOnce(() => postReset(code).expect(200));
    const database = server.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        await resetOnce();
        return result;
      },
    });

    const session = signInWithEmail(
      { ...server.services, database },
      { email: EMAIL, password: PASSWORD },
    );

    await expect(session).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('a weak password is refused and keeps the code valid', async () => {
    await signUpWithCode();
    const code = await requestResetCode();

    expectProblem(await postReset(code, { password: 'abc' }), 400, 'validation_failed', 'password');

    await postReset(code).expect(200);
  });

  test('a verification code does not reset the password', async () => {
    const { code } = await signUpWithCode();

    expectProblem(await postReset(code), 400, 'code_invalid');
  });

  test('requests answer the same for known and unknown addresses, also past the limit', async () => {
    await signUpWithCode();

    const known = await repeatRequest(7, () => postResetRequest());
    const unknown = await repeatRequest(7, () => postResetRequest('nobody@example.com'));

    expect(countStatuses([...known, ...unknown])).toEqual({ 204: 14 });
  });

  test('after ten failures the correct code answers as for an unknown address', async () => {
    await signUpWithCode();
    const code = await exhaustDailyAttempts(requestResetCode, postReset);

    const response = await postReset(code).expect(400);

    expect(response.body).toEqual((await postReset(code, { email: 'nobody@example.com' })).body);
  });
});
