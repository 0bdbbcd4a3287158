import { once } from 'node:events';
import { createServer, Server } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database-admin.js';
import { EXAMPLE_OPERATOR } from '../../dev/environment.js';
import { createApp } from '../../src/app.js';
import { configSchema, parseConfig } from '../../src/config.js';
import { readPhotoFile } from '../../src/features/media/photo-files.js';
import { toApiError } from '../../src/infrastructure/http/error-handler.js';
import { startServer } from '../../src/server.js';
import { createServices } from '../../src/services.js';
import { useTestServer } from '../support/test-server.js';

const BUCKET = { S3_BUCKET: 'photos', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

const server = useTestServer();

function parseVariables(variables) {
  const { DATABASE_URL, MEDIA_DIRECTORY, HOST } = server.services.config;
  const defaults = { ...EXAMPLE_OPERATOR, DATABASE_URL, MEDIA_DIRECTORY, HOST, PORT: '0' };
  return parseConfig(configSchema, { ...defaults, ...variables });
}

function createServicesFrom(variables) {
  const { clock, logger } = server.services;
  const config = parseVariables(variables);
  const services = createServices({ ...server.local.providers, config, clock, logger });
  // Closing the pool fails while one of its connections is still timing out.
  onTestFinished(() => services.database.destroy().catch(() => undefined));
  return services;
}

/** Accepts connections and never answers. */
async function startSilentServer() {
  const sockets = [];
  const listener = createServer((socket) => sockets.push(socket.on('error', () => undefined)));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });
  return { host: `127.0.0.1:${listener.address().port}`, sockets };
}

const getFailureStatus = (promise) => promise.catch((error) => toApiError(error).status);

describe('start', () => {
  test('is refused on a database with pending migrations', async () => {
    const url = new URL(server.services.config.DATABASE_URL);
    url.pathname += '_empty';
    await createDatabaseIfMissing(url.href);
    onTestFinished(() => dropDatabase(url.href));
    const services = createServicesFrom({ DATABASE_URL: url.href });

    await expect(startServer(services, createApp(services))).rejects.toThrow(
      /pending migrations \(001.*npm run migrate/,
    );
  });

  test('names the address and the reason when the database refuses the login', async () => {
    const url = new URL(server.services.config.DATABASE_URL);
    url.password = 'incorrect';
    const services = createServicesFrom({ DATABASE_URL: url.href });

    await expect(startServer(services, createApp(services))).rejects.toThrow(
      `Cannot use the database at ${url.host} (ER_ACCESS_DENIED`,
    );
  });

  test('names a port that is in use', async () => {
    const { port } = new URL(server.url);
    const services = createServicesFrom({ PORT: port });

    await expect(startServer(services, createApp(services))).rejects.toThrow(
      `Port ${port} is in use`,
    );
  });

  test('names HOST when its address is not available', async () => {
    const services = createServicesFrom({});
    vi.spyOn(Server.prototype, 'listen').mockImplementationOnce(() => {
      throw Object.assign(new Error('Address not available'), { code: 'EADDRNOTAVAIL' });
    });

    await expect(startServer(services, createApp(services))).rejects.toThrow('Check HOST');
  });
});

describe('a database that hangs', () => {
  test('fails a statement with 503', async () => {
    const { database } = createServicesFrom({ DATABASE_TIMEOUT_MS: '1000' });

    expect(await getFailureStatus(sql`SELECT SLEEP(3)`.execute(database))).toBe(503);
  });

  test('fails all queued statements without a connection attempt for each', async () => {
    const { host, sockets } = await startSilentServer();
    const { database } = createServicesFrom({ DATABASE_URL: `mysql://root@${host}/none` });

    const statuses = await Promise.all(
      Array.from({ length: 100 }, () => getFailureStatus(sql`SELECT 1`.execute(database))),
    );

    expect(new Set(statuses)).toEqual(new Set([503]));
    expect(sockets.length).toBeLessThan(statuses.length);
  });
});

describe('a bucket', () => {
  test('needs no MEDIA_DIRECTORY', () => {
    expect(parseVariables({ ...BUCKET, MEDIA_DIRECTORY: '' }).mediaLocation.bucket).toBe('photos');
  });

  test('requires credentials', () => {
    expect(() => parseVariables({ S3_BUCKET: 'photos' })).toThrow(
      /S3_ACCESS_KEY_ID: is required.*S3_SECRET_ACCESS_KEY: is required/,
    );
  });

  test('that hangs fails a read with 503', async () => {
    vi.stubEnv('AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED', 'true');
    const { host } = await startSilentServer();
    const { mediaStorage } = createServicesFrom({ ...BUCKET, S3_ENDPOINT: `http://${host}` });

    expect(await getFailureStatus(readPhotoFile(mediaStorage, 'key', 'full'))).toBe(503);
  });
});
