import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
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
const RESTART_DELAY_MS = 1000;
/** A starting runner makes up for a scheduled run that no process was alive to enqueue. */
const CRON_BACKFILL_MS = 10 * 60_000;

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

function startRunner(deps: Deps, pool: pg.Pool, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, cron }) => {
    // The next scheduled run replaces a retry.
    const options = { maxAttempts: 1, jobKey: name, backfillPeriod: CRON_BACKFILL_MS };
    return cron ? [{ task: name, match: cron, options }] : [];
  });
  return run({
    ...getRunnerOptions(deps, pool, jobs),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/**
 * Works on jobs until `stop` is called, which waits for the jobs in progress. A runner stops itself
 * when it cannot record a job's result, as in a database outage, so it is replaced when that happens.
 */
export function startWorker(deps: Deps, pool: pg.Pool, jobs: Job[]): { stop: () => Promise<void> } {
  const controller = new AbortController();
  const stopRequested = once(controller.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    const runner = await startRunner(deps, pool, jobs);
    // In graphile-worker 0.17, a runner's promises may never settle after a second such error.
    const failed = once(runner.events, 'pool:fatalError');
    await Promise.race([runner.promise, failed, stopRequested]);
    await Promise.race([runner.stop(), failed]);
  }

  async function superviseRunner(): Promise<void> {
    while (!controller.signal.aborted) {
      await runUntilStopped().catch((error: unknown) =>
        deps.log.warn({ err: error }, 'job runner failed'),
      );
      await Promise.race([sleep(RESTART_DELAY_MS, null, { ref: false }), stopRequested]);
    }
  }

  const stopped = superviseRunner();
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}

/** Runs jobs until none is due, then returns. */
export function runDueJobs(deps: Deps, pool: pg.Pool, jobs: Job[]): Promise<void> {
  return runOnce(getRunnerOptions(deps, pool, jobs));
}
