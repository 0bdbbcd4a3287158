import { build as createPrettyStream } from 'pino-pretty';
import { ConfigError, type Config } from '../src/config.js';
import { findLatestStartedChallenge } from '../src/features/challenges/challenges.js';
import { PHOTO_PATH_PREFIX } from '../src/features/media/photo-files.js';
import { migrateDatabase } from '../src/infrastructure/database/migrator.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { createMediaStorage } from '../src/infrastructure/media-storage.js';
import type { Providers } from '../src/providers.js';
import { createServices, type Services } from '../src/services.js';
import { createDatabaseIfMissing, dropDatabase } from './database-admin.js';
import { createDevClock, type DevClock } from './dev-clock.js';
import type { DevConfig } from './environment.js';
import { seedDatabase } from './seed/seed.js';

export type DevServices = Services & { clock: DevClock };

const RATE_LIMIT_MULTIPLIER = 1000;
/** A table that exists only while seeding runs, and therefore marks an interrupted run. */
const SEED_MARKER_TABLE = 'dev_seed_in_progress';

export async function deleteDevData(config: Config) {
  await dropDatabase(config.DATABASE_URL);
  await createMediaStorage(config.mediaLocation).deleteAll(PHOTO_PATH_PREFIX);
}

async function seedIfEmpty(services: DevServices) {
  const { database, clock } = services;
  const latestChallenge = await findLatestStartedChallenge(database);
  if (latestChallenge) {
    // An earlier run may have moved the clock into a later week.
    if (latestChallenge.opensAt > clock.now()) clock.setTime(latestChallenge.opensAt);
    return;
  }
  console.log('Seeding the database...');
  await database.schema.createTable(SEED_MARKER_TABLE).addColumn('id', 'integer').execute();
  await seedDatabase(services);
  await database.schema.dropTable(SEED_MARKER_TABLE).execute();
}

/** Creates, migrates and seeds the database as needed. */
export async function prepareDevServices(
  config: DevConfig,
  providers: Providers,
): Promise<DevServices> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  const clock = createDevClock();
  if (config.CLOCK_START) clock.setTime(new Date(config.CLOCK_START));
  const stream = createPrettyStream({ ignore: 'pid,hostname', singleLine: true, sync: true });
  const logger = createLogger(config.LOG_LEVEL, stream);
  const services = {
    ...createServices({
      ...providers,
      config,
      clock,
      logger,
      rateLimitMultiplier: RATE_LIMIT_MULTIPLIER,
    }),
    clock,
  };

  const tables = await services.database.introspection.getTables();
  if (tables.some((table) => table.name === SEED_MARKER_TABLE)) {
    await services.database.destroy();
    await deleteDevData(config);
    return prepareDevServices(config, providers);
  }
  await migrateDatabase(services.database);
  await seedIfEmpty(services);
  return services;
}

/** Prints a configuration problem as one line, and anything else with its stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
