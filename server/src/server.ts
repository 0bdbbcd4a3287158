import { once } from 'node:events';
import type { Server } from 'node:http';
import { promisify } from 'node:util';
import type { Express } from 'express';
import { ConfigError, type Config } from './config.js';
import { HOUR_MS, SECOND_MS } from './infrastructure/clock.js';
import { getErrorCode } from './infrastructure/database/errors.js';
import { listPendingMigrations } from './infrastructure/database/migrator.js';
import { createExpressServer } from './infrastructure/http/express-server.js';
import { startPolling } from './infrastructure/polling.js';
import { drainQueue } from './jobs/outbox-worker.js';
import { pruneRows } from './jobs/pruning.js';
import { runScheduler } from './jobs/scheduler.js';
import type { Services } from './services.js';

const JOB_QUEUES = ['urgent', 'mail', 'bulk'] as const;
const SCHEDULER_INTERVAL_MS = 250;
const QUEUE_INTERVAL_MS = SECOND_MS;
const PRUNE_INTERVAL_MS = HOUR_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
// Longer than a load balancer's usual 60 seconds, so that it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

function startJobs(services: Services) {
  const startTask = (name: string, intervalMs: number, task: Parameters<typeof startPolling>[0]) =>
    startPolling(task, intervalMs, services.logger.child({ task: name }));

  return [
    startTask('scheduler', SCHEDULER_INTERVAL_MS, () => runScheduler(services)),
    startTask('pruning', PRUNE_INTERVAL_MS, (signal) => pruneRows(services, signal)),
    ...JOB_QUEUES.map((queue) =>
      startTask(`${queue}Queue`, QUEUE_INTERVAL_MS, (signal) =>
        drainQueue(services, queue, signal),
      ),
    ),
  ];
}

async function requireCurrentSchema({ database, config }: Services) {
  const names = await listPendingMigrations(database).catch((error: unknown) => {
    const { host } = new URL(config.DATABASE_URL);
    const reason = getErrorCode(error) || String(error);
    throw new ConfigError(`Cannot use the database at ${host} (${reason}). Check DATABASE_URL.`);
  });
  if (names.length === 0) return;
  throw new ConfigError(
    `The database has pending migrations (${names.join(', ')}). Run "npm run migrate".`,
  );
}

async function listen(server: Server, { HOST, PORT }: Config) {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const code = getErrorCode(error);
    throw new ConfigError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the process on it, or set PORT.`
        : `Cannot listen on port ${PORT} (${code}). Check HOST and PORT.`,
    );
  }
}

/** Opens the current challenge, then starts HTTP and the background jobs. */
export async function startServer(services: Services, app: Express) {
  await requireCurrentSchema(services);
  await runScheduler(services);

  const server = createExpressServer(app, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  await listen(server, services.config);
  const jobStoppers = startJobs(services);

  async function closeHttpServer() {
    // close() alone would wait for the keep-alive timeout of each connection that is busy now.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await promisify(server.close.bind(server))();
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  const address = server.address();
  return {
    port: typeof address === 'object' && address ? address.port : services.config.PORT,
    /** Lets requests and jobs in progress finish, then closes the database pool. */
    async stop() {
      await Promise.all([closeHttpServer(), ...jobStoppers.map((stopJob) => stopJob())]);
      await services.database.destroy();
    },
  };
}

/** The listeners stay, because npm forwards a signal that the terminal has already delivered. */
export function waitForShutdownSignal() {
  return new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
