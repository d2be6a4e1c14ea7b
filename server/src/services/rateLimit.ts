import type {Knex} from 'knex';
import {RateLimiterPostgres, type RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../errors.js';
import {hashSecretToken} from './secretToken.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(database: Knex, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

function createLimitError(limit: RateLimit, usage: RateLimiterRes): ApiError {
  return new ApiError(
    'rateLimited',
    `${limit.name} is limited to ${limit.maxCount} in ${limit.windowSeconds} seconds`,
    {retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1000)},
  );
}

/** Counts one event for `key`, and throws `rateLimited` when that exceeds `limit`. */
export async function consumeRateLimit(
  database: Knex,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(database, limit).penalty(
    hashSecretToken(key),
  );
  if (usage.consumedPoints > limit.maxCount) {
    throw createLimitError(limit, usage);
  }
}

/** Throws `rateLimited` when `key` has reached `limit`. Counts nothing. */
export async function checkRateLimit(
  database: Knex,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const usage = await createLimiter(database, limit).get(hashSecretToken(key));
  if (usage && usage.consumedPoints >= limit.maxCount) {
    throw createLimitError(limit, usage);
  }
}
