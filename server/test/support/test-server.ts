import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createConnection } from 'mysql2/promise';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { EXAMPLE_OPERATOR } from '../../dev/environment.js';
import { startLocalProviders } from '../../dev/providers/local-providers.js';
import { createApp } from '../../src/app.js';
import { configSchema, parseConfig } from '../../src/config.js';
import { getConnectionOptions } from '../../src/infrastructure/database/database.js';
import { migrateDatabase } from '../../src/infrastructure/database/migrator.js';
import { createExpressServer } from '../../src/infrastructure/http/express-server.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { drainQueue } from '../../src/jobs/outbox-worker.js';
import { runScheduler } from '../../src/jobs/scheduler.js';
import { createServices } from '../../src/services.js';
import { prepareWorkerDatabase } from './worker-databases.js';

/** Wednesday of week 1, which opens on 3 March and closes on 9 March. */
export const START_TIME = '2026-03-04T09:00:00.000Z';

/** Stands still until a test moves it. */
function createFakeClock() {
  let time = new Date(START_TIME);
  return {
    now: () => time,
    setTime: (newTime) => (time = new Date(newTime)),
    advance: (milliseconds) => (time = new Date(time.getTime() + milliseconds)),
  };
}

export function createClient(url, token?) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

export async function listenOnLoopback(app) {
  const httpServer = createExpressServer(app).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close: () => httpServer.close().closeAllConnections(),
  };
}

/** Has a connection of its own, so that emptying all tables takes one round trip. */
async function connectCleaner(databaseUrl) {
  const options = { ...getConnectionOptions(databaseUrl), multipleStatements: true };
  const connection = await createConnection(options);
  await connection.query('SET foreign_key_checks = 0');
  const [rows] = await connection.query('SHOW TABLES');
  const tableNames = rows.flatMap(Object.values).filter((name) => !name.startsWith('kysely_'));
  const script = `BEGIN; ${'DELETE FROM ??; '.repeat(tableNames.length)} COMMIT`;
  return {
    deleteAllRows: () => connection.query(script, tableNames),
    close: () => connection.end(),
  };
}

/**
 * Gives a test file the real app on its worker's database. Each test starts at START_TIME with
 * week 1 open and no users. No background job runs: call runScheduler or runJobs.
 */
export function useTestServer({ rateLimitMultiplier = 1000, environment = {} } = {}) {
  let listener, cleaner;

  const server = {
    clock: createFakeClock(),
    logLines: [],
    /** The local SMTP sink, identity issuer, Apple mock and push recorder. */
    local: undefined,
    services: undefined,
    database: undefined,
    url: undefined,
    /** A client without a session. */
    guest: undefined,

    runScheduler: () => runScheduler(server.services),

    async runJobs() {
      await drainQueue(server.services, 'urgent');
      await drainQueue(server.services, 'mail');
      await drainQueue(server.services, 'bulk');
    },

    /** Empties the database and the storage. */
    async clear() {
      await cleaner.deleteAllRows();
      await rm(server.services.config.MEDIA_DIRECTORY, { recursive: true, force: true });
      server.services.rankingCache.clear();
      server.logLines.length = 0;
      server.local.smtpSink.messages.length = 0;
      server.local.pushSender.messages.length = 0;
    },

    async reset(time = START_TIME) {
      await server.clear();
      server.clock.setTime(time);
      await server.runScheduler();
      await server.database.deleteFrom('outbox_jobs').execute();
    },
  };

  beforeAll(async () => {
    const config = parseConfig(configSchema, {
      ...(await prepareWorkerDatabase(inject('runDirectory'))),
      DATABASE_TIMEOUT_MS: '60000',
      HOST: '127.0.0.1',
      ...EXAMPLE_OPERATOR,
      ...environment,
    });
    const logger = createLogger('debug', { write: (line) => server.logLines.push(line) });
    server.local = await startLocalProviders();
    server.services = createServices({
      ...server.local.providers,
      config,
      clock: server.clock,
      logger,
      rateLimitMultiplier,
    });
    server.database = server.services.database;
    await migrateDatabase(server.database);
    cleaner = await connectCleaner(config.DATABASE_URL);
    listener = await listenOnLoopback(createApp(server.services));
    server.url = listener.url;
    server.guest = createClient(server.url);
  });

  beforeEach(() => server.reset());

  afterAll(async () => {
    if (!server.services) return;
    listener?.close();
    await cleaner?.close();
    await server.local.stop();
    await server.database.destroy();
  });

  return server;
}
