import type { Config } from './config.js';
import { createRankingCache, type RankingCache } from './features/leaderboard/ranking-cache.js';
import type { Clock } from './infrastructure/clock.js';
import { shareConnectTimeout } from './infrastructure/database/connection-timeouts.js';
import {
  createConnectionPool,
  createDatabase,
  getDatabaseName,
  type Database,
} from './infrastructure/database/database.js';
import { createRateLimiter, type RateLimiter } from './infrastructure/http/rate-limiter.js';
import type { Logger } from './infrastructure/logger.js';
import { createMediaStorage, type MediaStorage } from './infrastructure/media-storage.js';
import type { Providers } from './providers.js';

/** Everything that routes and jobs reach outside themselves. The entry point builds it once. */
export type Services = Providers & {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  mediaStorage: MediaStorage;
  rateLimiter: RateLimiter;
  rankingCache: RankingCache;
};

/** The parts that differ between the production entry, the dev entry and tests. */
type ServiceOptions = Pick<Services, 'config' | 'clock' | 'logger' | keyof Providers> & {
  rateLimitMultiplier?: number;
};

export function createServices({ rateLimitMultiplier, ...provided }: ServiceOptions): Services {
  const { config, clock, logger } = provided;
  const pool = shareConnectTimeout(
    createConnectionPool(config.DATABASE_URL, logger, config.DATABASE_TIMEOUT_MS),
  );
  const database = createDatabase(pool);
  return {
    ...provided,
    database,
    mediaStorage: createMediaStorage(config.mediaLocation),
    rateLimiter: createRateLimiter(pool, getDatabaseName(config.DATABASE_URL), rateLimitMultiplier),
    rankingCache: createRankingCache(database, clock),
  };
}
