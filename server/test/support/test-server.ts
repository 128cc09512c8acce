import { generateSecret } from '../../src/core/crypto';
import { createPool } from '../../src/core/db/database';
import { runDueJobs } from '../../src/core/jobs/worker';
import type { Mail } from '../../src/core/mail/mailer';
import { createTokenCodec } from '../../src/core/tokens';
import { buildServer, JOBS } from '../../src/server';
import { createLocalDeps, type DepsOverrides } from '../../tools/local-deps';
import { createTemporaryDatabase, runAdminQuery } from '../../tools/local-postgres';
import { createApiClient } from './api-client';
import { createTestClock } from './test-clock';

/** Starts the real server on loopback, on a database of its own, with a test clock and mailbox. */
export async function startTestServer(overrides: DepsOverrides = {}) {
  const database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  // No test that uses this server crashes PostgreSQL, so commits need not wait for the disk.
  await runAdminQuery(`alter database ${database.name} set synchronous_commit = off`);
  const clock = createTestClock();
  const sentMails: Mail[] = [];
  const jwtSecret = generateSecret();
  const deps = createLocalDeps(database.url, {
    clock,
    tokens: createTokenCodec(jwtSecret),
    mailer: { send: async (mail) => void sentMails.push(mail) },
    ...overrides,
  });
  const pool = createPool(database.url, deps.log, 4);

  let app = await buildServer(deps);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  deps.config.publicUrl = overrides.config?.publicUrl ?? origin;

  async function stopListening() {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
  }

  return {
    origin,
    databaseUrl: database.url,
    jwtSecret,
    deps,
    clock,
    sentMails,
    /** For SQL that inspects or manipulates the database directly. */
    pool,
    anonymous: createApiClient(origin),
    /** No worker runs by default. This runs enqueued jobs until none is due. */
    runJobs: () => runDueJobs(deps, pool, JOBS),
    /** Runs every cron job once, at the test clock's time. */
    async runCronJobs() {
      for (const job of JOBS.filter(({ cron }) => cron)) await job.run(deps, undefined as never);
    },
    stopListening,
    async resumeListening() {
      app = await buildServer(deps);
      await app.listen({ host: '127.0.0.1', port: Number(new URL(origin).port) });
    },
    async stop() {
      await stopListening();
      await Promise.all([deps.db.destroy(), pool.end()]);
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
