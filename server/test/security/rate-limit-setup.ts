import { onTestFinished } from 'vitest';
import { createPostgresRateLimiter } from '../../src/adapters/postgres-rate-limiter';
import type { Config } from '../../src/core/config';
import { buildServer } from '../../src/server';
import { createApiClient } from '../support/api-client';
import type { TestServer } from '../support/test-server';

/** Installs the real limiter, with no counts, until the test ends. */
export async function enableRateLimits({ deps, pool }: TestServer) {
  const { rateLimiter } = deps;
  onTestFinished(() => {
    deps.rateLimiter = rateLimiter;
  });
  deps.rateLimiter = createPostgresRateLimiter(pool);
  await pool.query('delete from rate_limits');
}

/** Sets the existing counters of a limit, which saves sending hundreds of requests. */
export async function setUseCount({ pool }: TestServer, limitName: string, useCount: number) {
  const { rowCount } = await pool.query('update rate_limits set points = $1 where key like $2', [
    useCount,
    `${limitName}:%`,
  ]);
  if (rowCount === 0) throw new Error(`No request has been counted against ${limitName}`);
}

/** Starts another server, with a limiter of its own, on the same database. Returns its client. */
export async function startPeerServer({ deps, pool }: TestServer, config: Partial<Config> = {}) {
  const app = await buildServer({
    ...deps,
    config: { ...deps.config, ...config },
    rateLimiter: createPostgresRateLimiter(pool),
  });
  onTestFinished(() => app.close());
  return createApiClient(await app.listen({ host: '127.0.0.1', port: 0 }));
}
