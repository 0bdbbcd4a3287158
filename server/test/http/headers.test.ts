import { expect, test } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

test('an API response requires HTTPS and forbids sniffing and caching', async () => {
  const { headers } = await server.guest.get('/legal').expect(200);

  expect(headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('an API response does not name the framework', async () => {
  const { headers } = await server.guest.get('/legal').expect(200);

  expect(headers).not.toHaveProperty('x-powered-by');
});
