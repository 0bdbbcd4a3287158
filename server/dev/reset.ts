import { deleteDevData, exitWithError, prepareDevServices } from './dev-services.js';
import { loadDevConfig } from './environment.js';
import { startLocalProviders } from './providers/local-providers.js';

try {
  const config = loadDevConfig();
  await deleteDevData(config);
  const local = await startLocalProviders();
  const { database } = await prepareDevServices(config, local.providers);
  await database.destroy();
  await local.stop();
  console.log('The dev database is reset.');
} catch (error) {
  exitWithError(error);
}
