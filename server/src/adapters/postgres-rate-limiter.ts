import { Refusal } from '@stylist/domain/refusals';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSha256 } from '../core/crypto';
import { RATE_LIMITS, type RateLimiter } from '../core/rate-limits';

/** Counts in the database, so that all server processes share each limit. */
export function createPostgresRateLimiter(pool: pg.Pool): RateLimiter {
  const limiters = new Map(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        // The clean-up job deletes expired rows, instead of one timer per limit and process.
        clearExpiredByTimeout: false,
      }),
    ]),
  );
  return {
    async consume(name, key) {
      try {
        // `key` can contain an email address or an IP address.
        await limiters.get(name)?.consume(hashSha256(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new Refusal('rate_limited', {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / SECOND_MS),
        });
      }
    },
  };
}
