import express from 'express';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { RATE_LIMITS } from '../../src/infrastructure/http/rate-limiter.js';
import { startServer } from '../../src/server.js';
import { createServices } from '../../src/services.js';
import { countStatuses, expectProblem, repeatRequest } from '../support/assertions.js';
import { createClient, listenOnLoopback, useTestServer } from '../support/test-server.js';
import { createUser, createUsers, PASSWORD, signIn, signUp } from '../support/users.js';

const server = useTestServer({ rateLimitMultiplier: 1 });

function createServicesWith(variables) {
  const { config, clock, logger } = server.services;
  return createServices({
    ...server.local.providers,
    config: { ...config, ...variables },
    clock,
    logger,
  });
}

/** Starts a second app with its own services, as another process would, with `variables` replacing its config. */
async function startSecondApp(variables = {}) {
  const services = createServicesWith(variables);
  const { url, close } = await listenOnLoopback(createApp(services));
  onTestFinished(() => {
    close();
    return services.database.destroy();
  });
  return { guest: createClient(url) };
}

describe('errors', () => {
  const postJson = (text) => server.guest.post('/auth/email').type('json').send(text);

  test('an unknown route answers problem+json', async () => {
    expect((await server.guest.get('/nothing')).body).toEqual({
      status: 404,
      title: 'Not Found',
      code: 'not_found',
      detail: 'No route matches GET /nothing',
    });
  });

  test.each(['{"email":', '[]', 'null'])('the body %j is refused by name', async (text) => {
    expectProblem(await postJson(text), 400, 'validation_failed', 'body');
  });

  test('a JSON body over 64 kB is refused', async () => {
    expectProblem(await postJson({ email: 'a'.repeat(64 * 1024) }), 413, 'payload_too_large');
  });

  test.each([
    ['%E0%A4%A', 'path'],
    ['7', 'id'],
  ])('the path parameter %s is refused', async (id, field) => {
    const user = await createUser(server);

    expectProblem(await user.api.get(`/submissions/${id}`), 400, 'validation_failed', field);
  });
});

describe('logs', () => {
  test('hold no password from a malformed request', async () => {
    await server.guest
      .post('/auth/email')
      .type('json')
      .send(`{"password":"${PASSWORD}`)
      .expect(400);

    expect(server.logLines).toHaveLength(1);
    expect(server.logLines[0]).not.toContain(PASSWORD);
  });

  test('hold no query values from a database error', async () => {
    const error = await sql`SELECT ${PASSWORD} FROM missing`
      .execute(server.database)
      .catch((cause) => cause);

    server.services.logger.error({ error }, 'Failed');

    expect(server.logLines[0]).toContain('ER_NO_SUCH_TABLE');
    expect(server.logLines[0]).not.toContain(PASSWORD);
  });
});

describe('rate limits', () => {
  const signUpLimit = RATE_LIMITS.signUpPerAddress.maxRequests;
  const signUpFromManyAddresses = (app) =>
    repeatRequest(signUpLimit + 1, (index) =>
      signUp(app, `user${index}@example.com`).set('X-Forwarded-For', `192.0.2.${index}`),
    );

  test('sign-in attempts on one account are counted across processes', async () => {
    await repeatRequest(RATE_LIMITS.signInPerAccountAndAddress.maxRequests, () =>
      signIn(server, 'ana@example.com'),
    );

    const response = await signIn(await startSecondApp(), 'Ana@example.com');

    expectProblem(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('sign-ups are counted per address, ignoring an untrusted X-Forwarded-For', async () => {
    expect(countStatuses(await signUpFromManyAddresses(server))).toEqual({
      200: signUpLimit,
      429: 1,
    });
  });

  test('behind a trusted proxy, sign-ups are counted per forwarded address', async () => {
    const app = await startSecondApp({ TRUSTED_PROXIES: ['loopback'] });

    expect(countStatuses(await signUpFromManyAddresses(app))).toEqual({ 200: signUpLimit + 1 });
  });

  test('uploads are counted per user', async () => {
    const [user, other] = await createUsers(server, 2);
    await repeatRequest(RATE_LIMITS.uploadPerUser.maxRequests, () => user.api.post('/media'));

    await user.api.post('/media').expect(429);
    await other.api.post('/media').expect(400);
  });
});

describe('health', () => {
  test('is ready with a database', async () => {
    await server.guest.get('/health/ready').expect(200, { status: 'ok' });
  });

  test('without a database the process is live and requests answer 503', async () => {
    const closedListener = await listenOnLoopback(createApp(server.services));
    closedListener.close();
    const app = await startSecondApp({
      DATABASE_URL: `mysql://root@${new URL(closedListener.url).host}/none`,
    });

    await app.guest.get('/health/live').expect(200);
    expectProblem(await app.guest.get('/health/ready'), 503, 'service_unavailable');
    expectProblem(await signIn(app, 'ana@example.com'), 503, 'service_unavailable');
  });
});

test('a request whose database connection is lost answers 503, and the next one succeeds', async () => {
  const user = await createUser(server);
  const patchAccount = async () => user.api.patch('/me').send({ locale: 'it' });

  await server.database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('users').selectAll().forUpdate().execute();
    const blockedRequest = patchAccount();
    const findBlockedConnection = sql`
      SELECT id FROM information_schema.processlist
      WHERE db = DATABASE() AND id != CONNECTION_ID() AND info LIKE '%for update'`;
    const { id } = await vi.waitUntil(
      async () => (await findBlockedConnection.execute(transaction)).rows[0],
      { timeout: 5000 },
    );
    await sql`KILL CONNECTION ${id}`.execute(transaction);

    expectProblem(await blockedRequest, 503, 'service_unavailable');
  });

  expect((await patchAccount()).status).toBe(200);
});

test('shutdown lets a request in progress finish', async () => {
  const handleRequest = vi.fn();
  const { port, stop } = await startServer(
    createServicesWith({ PORT: 0 }),
    express().use(handleRequest),
  );
  const request = fetch(`http://127.0.0.1:${port}`);
  await vi.waitFor(() => expect(handleRequest).toHaveBeenCalled(), { timeout: 10_000 });

  const stopping = stop();
  handleRequest.mock.calls[0][1].end('finished');

  expect(await (await request).text()).toBe('finished');
  await stopping;
});
