import { createApp } from './app.js';
import { ConfigError, configSchema, parseConfig } from './config.js';
import { systemClock } from './infrastructure/clock.js';
import { createLogger } from './infrastructure/logger.js';
import { parseProviderConfig } from './provider-config.js';
import { createProviders } from './providers.js';
import { startServer, waitForShutdownSignal } from './server.js';
import { createServices } from './services.js';

const logger = createLogger('info');

try {
  const config = parseConfig(configSchema, process.env);
  logger.level = config.LOG_LEVEL;
  const providers = createProviders(parseProviderConfig(process.env), logger);
  const services = createServices({ ...providers, config, clock: systemClock, logger });
  const server = await startServer(services, createApp(services));
  logger.info({ port: server.port }, 'Server started');

  const signal = await waitForShutdownSignal();
  await server.stop();
  providers.pushSender.close?.();
  logger.info({ signal }, 'Server stopped');
} catch (error) {
  if (error instanceof ConfigError) logger.fatal(error.message);
  else logger.fatal({ error }, 'Server failed');
  process.exit(1);
}
