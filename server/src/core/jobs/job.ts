import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Deps } from '../deps';

export interface Job<Payload = never> {
  name: string;
  /** A crontab schedule in UTC, for a job that runs without being enqueued. */
  cron?: string;
  /** Defaults to 25 attempts, which exponential back-off spreads over about three days. */
  maxAttempts?: number;
  /** Of the jobs that are due, those with the lowest value run first. Defaults to 0. */
  priority?: number;
  /** Must be safe to run twice. `payload` holds ids, never personal details. */
  run: (deps: Deps, payload: Payload) => Promise<void>;
}

/**
 * Enqueues `job`. Pass a transaction so that the job exists exactly if the transaction commits.
 * A pending job with the same `deduplicationKey` is replaced.
 */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  deduplicationKey: string | null = null,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)},
      max_attempts => ${job.maxAttempts ?? null},
      priority => ${job.priority ?? null},
      job_key => ${deduplicationKey && `${job.name}:${deduplicationKey}`}
    )`.execute(db);
}
