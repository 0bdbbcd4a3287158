import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createDevApp } from './dev-app.js';
import { exitWithError, prepareDevServices } from './dev-services.js';
import { loadDevConfig } from './environment.js';
import { startLocalProviders } from './providers/local-providers.js';
import { MODERATOR_EMAIL } from './seed/safety.js';
import { getSeedEmail, SEED_PASSWORD, TEST_LOGINS } from './seed/users.js';

function printAddresses(port: number) {
  const logins = Object.entries(TEST_LOGINS).map(
    ([handle, description]) => `  ${getSeedEmail(handle).padEnd(26)}${description}`,
  );
  const lines = [
    `API: http://localhost:${port}`,
    `Console: http://localhost:${port}/console (${MODERATOR_EMAIL})`,
    `Test logins (password ${SEED_PASSWORD}):`,
  ];
  console.log([...lines, ...logins].join('\n'));
}

try {
  const config = loadDevConfig();
  const local = await startLocalProviders(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  const services = await prepareDevServices(config, local.providers);
  const server = await startServer(services, createDevApp(services, local));
  printAddresses(server.port);

  await waitForShutdownSignal();
  await server.stop();
  await local.stop();
} catch (error) {
  exitWithError(error);
}
