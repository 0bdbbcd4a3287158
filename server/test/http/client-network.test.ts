import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/infrastructure/http/rate-limiter.js';
import { getClientNetwork } from '../../src/infrastructure/client-network.js';
import { countStatuses } from '../support/assertions.js';
import { useTestServer } from '../support/test-server.js';
import { signUp } from '../support/users.js';

const server = useTestServer({
  rateLimitMultiplier: 1,
  environment: { TRUSTED_PROXIES: 'loopback' },
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0:1:a:b:c:d', '2001:db8:0:1::'],
  ['2001:db8:0:2::1', '2001:db8:0:2::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
])('the address %s counts as %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});

test('the addresses of one /64 share a rate limit', async () => {
  const limit = RATE_LIMITS.signUpPerAddress.maxRequests;

  const responses = await Promise.all(
    Array.from({ length: limit + 1 }, (_, index) =>
      signUp(server, `user${index}@example.com`).set('X-Forwarded-For', `2001:db8::${index}`),
    ),
  );

  expect(countStatuses(responses)).toEqual({ 200: limit, 429: 1 });
});
