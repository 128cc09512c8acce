import { MINUTE_MS } from '@stylist/domain/time/jst';
import { expect, vi } from 'vitest';
import { createQueuePool } from '../../src/core/db/database';
import { enqueueJob } from '../../src/core/jobs/job';
import { runDueJobs, startWorker } from '../../src/core/jobs/worker';
import { sendEmailCodeJob } from '../../src/features/auth/send-email-code';
import { sendPushJob } from '../../src/features/notifications/send-push';
import { test } from '../support/fixtures';

const createJob = (name: string) => ({ name, run: vi.fn(async () => undefined) });

test('a runner that fails to record a result is replaced, even if it never stops', async ({
  isolatedServer,
}) => {
  const { deps, pool } = isolatedServer;
  deps.log.level = 'silent';
  const logError = vi.spyOn(deps.log, 'error');
  const job = createJob('sample');
  const endlessJob = { name: 'endless', run: () => new Promise<void>(() => undefined) };
  await enqueueJob(deps.db, endlessJob, {});
  await enqueueJob(deps.db, job, {});
  // A reference to the job's row makes its deletion fail.
  await pool.query(`
    create table job_references (id bigint references graphile_worker._private_jobs);
    insert into job_references select id from graphile_worker.jobs`);
  const worker = startWorker(deps, pool, [endlessJob, job]);
  await expect
    .poll(() => logError)
    .toHaveBeenCalledWith(expect.anything(), expect.stringContaining('Failed to complete jobs'));

  await enqueueJob(deps.db, job, {});

  await expect.poll(() => job.run).toHaveBeenCalledTimes(2);
  await worker.stop();
});

test('a starting worker enqueues a scheduled run that was missed', async ({ isolatedServer }) => {
  const { deps, databaseUrl } = isolatedServer;
  const pool = createQueuePool(databaseUrl, deps.log);
  const missedMinute = new Date(Date.now() - 2 * MINUTE_MS).getUTCMinutes();
  const job = { ...createJob('hourly'), cron: `${missedMinute} * * * *` };
  await pool.query(`
    insert into graphile_worker._private_known_crontabs (identifier, known_since)
    values ('hourly', now() - interval '1 day')`);

  const worker = startWorker(deps, pool, [job]);

  try {
    await expect.poll(() => job.run).toHaveBeenCalledOnce();
  } finally {
    await worker.stop();
    await pool.end();
  }
});

test.for([
  { lockAge: '2 minutes', expectedRunCount: 1 },
  { lockAge: '1 second', expectedRunCount: 0 },
])(
  'a job that another worker locked $lockAge ago runs $expectedRunCount times',
  async ({ lockAge, expectedRunCount }, { server }) => {
    const job = createJob(`locked for ${lockAge}`);
    await enqueueJob(server.deps.db, job, {});
    await server.pool.query(
      "update graphile_worker._private_jobs set locked_by = 'other', locked_at = now() - $1::interval",
      [lockAge],
    );

    await server.runCronJobs();
    await runDueJobs(server.deps, server.pool, [job]);

    expect(job.run).toHaveBeenCalledTimes(expectedRunCount);
  },
);

test('a job that has used all of its attempts is deleted after 7 days', async ({ server }) => {
  await server.pool.query(`
    select graphile_worker.add_job('failed', run_at => now() - age::interval, job_key => age)
    from unnest(array['6 days', '8 days']) as age;
    update graphile_worker._private_jobs set attempts = max_attempts`);

  await server.runCronJobs();

  const { rows } = await server.pool.query(
    "select key from graphile_worker.jobs where task_identifier = 'failed'",
  );
  expect(rows).toEqual([{ key: '6 days' }]);
});

test('an emailed code is sent before push notifications that were enqueued earlier', async ({
  server,
}) => {
  const pushJob = { ...sendPushJob, ...createJob('push') };
  const codeJob = { ...sendEmailCodeJob, ...createJob('code') };
  await enqueueJob(server.deps.db, pushJob, {});
  await enqueueJob(server.deps.db, codeJob, {});

  await runDueJobs(server.deps, server.pool, [pushJob, codeJob]);

  expect(codeJob.run).toHaveBeenCalledBefore(pushJob.run);
});
