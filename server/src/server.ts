import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { promisify } from 'node:util';
import { SECOND_MS } from './infrastructure/clock.js';
import { startPolling } from './infrastructure/polling.js';
import { drainQueue } from './jobs/outbox-worker.js';
import { runScheduler } from './jobs/scheduler.js';
import type { Services } from './services.js';

const POLL_INTERVAL_MS = SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
// Longer than a load balancer's usual 60 seconds, so that it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

function startJobs(services: Services) {
  const tasks = {
    scheduler: () => runScheduler(services),
    urgentQueue: (signal: AbortSignal) => drainQueue(services, 'urgent', signal),
    mailQueue: (signal: AbortSignal) => drainQueue(services, 'mail', signal),
    bulkQueue: (signal: AbortSignal) => drainQueue(services, 'bulk', signal),
  };
  return Object.entries(tasks).map(([name, task]) =>
    startPolling(task, POLL_INTERVAL_MS, services.logger.child({ task: name })),
  );
}

/** Opens the current challenge, then starts HTTP and the background jobs. */
export async function startServer(services: Services, app: RequestListener) {
  await runScheduler(services);

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(services.config.PORT), 'listening');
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
