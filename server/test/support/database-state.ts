import pg from 'pg';
import type { TestServer } from './test-server';

/** Returns a checksum of each table, the job queue included, keyed by table name. */
export async function snapshotTables({
  pool,
}: {
  pool: pg.Pool | pg.Client;
}): Promise<Record<string, unknown>> {
  const tables = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  const columns = tables.rows.map(
    ({ name }) =>
      `(select sum(hashtext(record::text)) from ${name} as record) as ${pg.escapeIdentifier(name)}`,
  );
  const { rows } = await pool.query(`select ${columns.join()}`);
  return rows[0];
}

/** Returns the kinds of the notifications that `user` has about `subjectId`, oldest first. */
export async function listNotificationKinds(
  { pool }: TestServer,
  user: { id: string },
  subjectId: string,
) {
  const { rows } = await pool.query(
    'select kind from notifications where user_id = $1 and subject_id = $2 order by sort_order',
    [user.id, subjectId],
  );
  return rows.map(({ kind }) => kind);
}

/** Keeps a later `runJobs` from rendering PDFs that no assertion reads. */
export async function discardPendingJobs({ pool }: TestServer) {
  await pool.query(
    'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

/** Runs the jobs that failed, without waiting for their back-off delay. */
export async function retryFailedJobs(server: TestServer) {
  await server.pool.query(`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now())`);
  await server.runJobs();
}
