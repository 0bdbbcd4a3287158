import { deleteDevData, exitWithError, prepareDevServices } from './dev-services.js';
import { loadDevConfig } from './environment.js';

try {
  const config = loadDevConfig();
  await deleteDevData(config);
  const { database } = await prepareDevServices(config);
  await database.destroy();
  console.log('The dev database is reset.');
} catch (error) {
  exitWithError(error);
}
