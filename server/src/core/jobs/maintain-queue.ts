import { sql } from 'kysely';
import type { Job } from './job';

export const maintainQueueJob: Job = {
  name: 'maintain_queue',
  cron: '* * * * *',
  async run({ db }) {
    // The queue keeps the jobs of a killed worker locked for four hours. Queries, mail and push
    // time out after 15 seconds, and a job that is still running is safe to run twice.
    await sql`
      select from graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - interval '1 minute'))`.execute(db);
    // The queue never deletes a job that has used all of its attempts.
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - interval '7 days'))`.execute(db);
  },
};
