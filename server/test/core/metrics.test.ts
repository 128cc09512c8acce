import { expect, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/core/db/database';
import { createMetricsApp } from '../../src/core/metrics';
import { buildServer } from '../../src/server';
import { test } from '../support/fixtures';
import type { TestServer } from '../support/test-server';

async function buildInstrumentedApp({ deps, pool }: TestServer, db = deps.db) {
  const app = await buildServer(deps);
  const metricsApp = createMetricsApp(app, { ...deps, db }, pool);
  onTestFinished(() => app.close());
  return { app, readMetrics: async () => (await metricsApp.inject('/metrics')).body };
}

test('a request is counted under its route pattern', async ({ server }) => {
  const { app, readMetrics } = await buildInstrumentedApp(server);

  await app.inject('/api/v1/bookings/secret');

  expect(await readMetrics()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/v1/bookings/:id",status_code="401"} 1',
  );
});

test('the public port does not serve the metrics', async ({ server }) => {
  const { app } = await buildInstrumentedApp(server);

  expect((await app.inject('/metrics')).statusCode).toBe(404);
});

test('a job that no worker has run reports its delay', async ({ server }) => {
  const { readMetrics } = await buildInstrumentedApp(server);
  await server.pool.query(
    "select graphile_worker.add_job('sample', run_at => now() - interval '1 hour')",
  );

  const [, delaySeconds] = /^job_delay_seconds\{task="sample"\} (.+)$/m.exec(await readMetrics());

  expect(Number(delaySeconds)).toBeGreaterThanOrEqual(3600);
});

test('a scrape succeeds without the database', async ({ server }) => {
  const closedPool = createPool(server.databaseUrl, server.deps.log);
  await closedPool.end();
  const { readMetrics } = await buildInstrumentedApp(server, createDatabase(closedPool));

  expect(await readMetrics()).toMatch(/^database_up 0$/m);
});
