import { expect, vi } from 'vitest';
import { enqueueJob, type Job } from '../../src/core/jobs/job';
import { runDueJobs } from '../../src/core/jobs/worker';
import { test } from '../support/fixtures';

const sampleJob: Job<{ shouldFail: boolean }> = {
  name: 'sample',
  maxAttempts: 1,
  async run(_deps, { shouldFail }) {
    if (shouldFail) throw new Error('sample failure');
  },
};

test('the result of every job is recorded by the time the runner stops', async ({ server }) => {
  const { deps, pool } = server;
  vi.spyOn(deps.log, 'error').mockReturnValue();

  for (let round = 1; round <= 10; round++) {
    await enqueueJob(deps.db, sampleJob, { shouldFail: false });
    await enqueueJob(deps.db, sampleJob, { shouldFail: true });
    await runDueJobs(deps, pool, [sampleJob]);

    const { rows } = await pool.query('select last_error, locked_at from graphile_worker.jobs');
    expect(rows).toEqual(Array(round).fill({ last_error: 'sample failure', locked_at: null }));
  }
});
