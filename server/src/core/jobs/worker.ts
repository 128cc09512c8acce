import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type { Deps } from '../deps';
import type { Job } from './job';

const WORKER_CONCURRENCY = 4;

function getRunnerOptions(deps: Deps, pool: pg.Pool, jobs: Job[]): RunnerOptions {
  const taskList: TaskList = {};
  // `enqueueJob` has checked each payload against the type of its job.
  for (const job of jobs) taskList[job.name] = (payload) => job.run(deps, payload as never);

  const logger = new Logger((scope) => (level, message) => {
    const pinoLevel = ({ error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const)[
      level
    ];
    deps.log[pinoLevel]({ job: scope.taskIdentifier }, message);
  });
  // Only with batching does a stopping runner wait until the results of its jobs are recorded.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  return { pgPool: pool, taskList, logger, preset, noHandleSignals: true };
}

export function startWorker(deps: Deps, pool: pg.Pool, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, cron }) =>
    // The next scheduled run replaces a retry.
    cron ? [{ task: name, match: cron, options: { maxAttempts: 1, jobKey: name } }] : [],
  );
  return run({
    ...getRunnerOptions(deps, pool, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs jobs until none is due, then returns. */
export function runDueJobs(deps: Deps, pool: pg.Pool, jobs: Job[]): Promise<void> {
  return runOnce(getRunnerOptions(deps, pool, jobs));
}
