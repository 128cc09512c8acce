import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { startWorker } from '@stylist/server/core/jobs/worker';
import { JOBS } from '@stylist/server/server';
import { TEST_START } from '@stylist/server/test/support/test-clock';
import { startTestServer, type TestServer } from '@stylist/server/test/support/test-server';

const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

// Cron jobs run only through `server.runCronJobs`, so that real time never affects a test.
const QUEUED_JOBS = JOBS.filter(({ cron }) => !cron);

async function emptyDatabase({ pool }: TestServer) {
  const { rows } = await pool.query(`
    select string_agg(quote_ident(tablename), ',') as "tableNames" from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%'`);
  // It is retried, because it can deadlock with a request that the server is still handling.
  await expect(() => pool.query(`truncate ${rows[0].tableNames}`)).toPass();
  await pool.query(
    'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

export const test = baseTest.extend<
  {
    /** The real server and job worker, on an empty database, serving the exported web app. */
    server: TestServer;
  },
  { workerServer: TestServer }
>({
  // The tests of a worker share one server, because Chromium caches compiled code by URL.
  workerServer: [
    async ({}, use) => {
      const server = await startTestServer({ config: { webDirectory: WEB_DIRECTORY } });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer: server }, use) {
    const initialDeps = { ...server.deps, config: { ...server.deps.config } };
    const jobWorker = startWorker(server.deps, server.pool, QUEUED_JOBS);
    await use(server);
    await jobWorker.stop();
    await emptyDatabase(server);
    Object.assign(server.deps, initialDeps);
    server.clock.setTime(TEST_START);
    server.sentMails.length = 0;
  },

  // Every page depends on this, so pages are torn down before the database is emptied.
  baseURL: ({ server }, use) => use(server.origin),
});
