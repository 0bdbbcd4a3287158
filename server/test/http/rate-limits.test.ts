import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { saveModerator } from '../../src/features/moderation/moderators.js';
import { RATE_LIMITS } from '../../src/infrastructure/http/rate-limiter.js';
import { countStatuses, repeatRequest } from '../support/assertions.js';
import { MODERATOR, postSignIn } from '../support/console.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createUsers, signIn, signUp } from '../support/users.js';

const server = useTestServer({
  rateLimitMultiplier: 1,
  environment: { TRUSTED_PROXIES: 'loopback' },
});

const sendFrom = (addressIndex, request) =>
  request.set('X-Forwarded-For', `192.0.2.${addressIndex}`);

describe.each([
  {
    role: 'a baker',
    createAccount: () => signUp(server, 'ana@example.com').expect(200),
    sendPassword: (password?) => signIn(server, 'ana@example.com', password),
    successStatus: 200,
  },
  {
    role: 'a moderator',
    createAccount: () => saveModerator(server.database, MODERATOR, server.clock.now()),
    sendPassword: (password = MODERATOR.password) => postSignIn(server, { ...MODERATOR, password }),
    successStatus: 303,
  },
])('after too many incorrect passwords from one address, $role', (options) => {
  const { createAccount, sendPassword, successStatus } = options;

  beforeEach(async () => {
    await createAccount();
    await repeatRequest(RATE_LIMITS.signInPerAccountAndAddress.maxRequests, () =>
      sendFrom(1, sendPassword('incorrect')).expect(401),
    );
  });

  test('is refused at that address with the correct one', async () => {
    await sendFrom(1, sendPassword()).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('still signs in from another address', async () => {
    await sendFrom(2, sendPassword()).expect(successStatus);
  });
});

test('sign-in attempts from many addresses share the limit of the account', async () => {
  const limit = RATE_LIMITS.signInPerAccount.maxRequests;

  const responses = await repeatRequest(limit + 1, (index) =>
    sendFrom(index, signIn(server, `ana+${index}@gmail.com`)),
  );

  expect(countStatuses(responses)).toEqual({ 401: limit, 429: 1 });
});

test('creating, editing and deleting a submission share one limit', async () => {
  const user = await createUser(server);
  const path = `/submissions/${randomUUID()}`;

  await repeatRequest(RATE_LIMITS.submissionWritePerUser.maxRequests, () =>
    user.api.patch(path).send({}).expect(404),
  );

  await user.api.post('/submissions').expect(429);
  await user.api.delete(path).expect(429);
});

test.each([
  ['/reports', 'reportPerUser'],
  ['/blocks', 'blockPerUser'],
])('POST %s is counted per user', async (path, limitName) => {
  const [user, other] = await createUsers(server, 2);

  await repeatRequest(RATE_LIMITS[limitName].maxRequests, () => user.api.post(path));

  await user.api.post(path).expect(429);
  await other.api.post(path).expect(400);
});
