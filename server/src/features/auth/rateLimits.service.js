// Fixed-window counters in PostgreSQL, so that every server process enforces the same limits.
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../../contract/errors.js';
import { rateLimits } from '../../db/schema/index.js';

const SECONDS_PER_MINUTE = 60;

const RATE_LIMITS = {
  loginByEmailAndAddress: { maxCount: 10, windowMinutes: 15 },
  loginByEmail: { maxCount: 100, windowMinutes: 60 },
  passwordChangeByUser: { maxCount: 10, windowMinutes: 15 },
  passwordResetByAddress: { maxCount: 30, windowMinutes: 15 },
  passwordResetByEmail: { maxCount: 3, windowMinutes: 15 },
  accountMailByActor: { maxCount: 200, windowMinutes: 60 },
  inviteByEmail: { maxCount: 5, windowMinutes: 15 },
};

class RateLimitError extends ApiError {
  constructor(retryAfterMs) {
    super('rate_limited');
    this.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  }
}

function createLimiter({ db }, limitName) {
  const { maxCount, windowMinutes } = RATE_LIMITS[limitName];
  return new RateLimiterPostgres({
    storeClient: db.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: maxCount,
    duration: windowMinutes * SECONDS_PER_MINUTE,
  });
}

/** Counts one attempt for `key`, atomically. Throws `rate_limited` if it exceeds the limit. */
export async function consumeRateLimit(context, limitName, key) {
  try {
    await createLimiter(context, limitName).consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
  }
}

/** Subtracts one attempt that `consumeRateLimit` counted. */
export async function refundRateLimit(context, limitName, key) {
  await createLimiter(context, limitName).reward(key);
}

export async function resetRateLimit(context, limitName, key) {
  await createLimiter(context, limitName).delete(key);
}
