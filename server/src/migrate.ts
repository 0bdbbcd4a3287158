import { databaseConfigSchema, parseConfig } from './config.js';
import { createConnectionPool, createDatabase } from './infrastructure/database/database.js';
import { migrateDatabase } from './infrastructure/database/migrator.js';
import { createLogger } from './infrastructure/logger.js';

const logger = createLogger('info');

try {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const database = createDatabase(createConnectionPool(DATABASE_URL, logger));
  logger.info({ applied: await migrateDatabase(database) }, 'Database is up to date');
  await database.destroy();
} catch (error) {
  logger.fatal({ error }, 'Migration failed');
  process.exit(1);
}
