import pg from 'pg';
import { expect } from 'vitest';
import type { ApiClient } from './api-client';
import { getOutcome } from './responses';
import type { TestServer } from './test-server';

type SendRequest = () => ReturnType<ApiClient['send']>;

export function waitForBlockedQueries({ pool }: TestServer, expectedCount: number) {
  async function countBlockedQueries() {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }
  return expect.poll(countBlockedQueries, { interval: 5 }).toBe(expectedCount);
}

/** Runs `work` while `tableName` is in SHARE mode, which blocks writes but not reads or row locks. */
export async function runWithWritesBlocked<Result>(
  { pool }: TestServer,
  tableName: string,
  work: () => Promise<Result>,
) {
  const client = await pool.connect();
  try {
    await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`);
    return await work();
  } finally {
    await client.query('rollback');
    client.release();
  }
}

/**
 * Forces one ordering of a race. `first` is paused, uncommitted, at its first write to
 * `pauseAtTable`, and resumed once `second` waits for a lock too. Returns `getOutcome` of each.
 */
export async function interleaveRequests(
  server: TestServer,
  {
    pauseAtTable,
    first,
    second,
  }: { pauseAtTable: string; first: SendRequest; second: SendRequest },
) {
  const requests: ReturnType<SendRequest>[] = [];
  await runWithWritesBlocked(server, pauseAtTable, async () => {
    for (const sendRequest of [first, second]) {
      requests.push(sendRequest());
      await waitForBlockedQueries(server, requests.length);
    }
  });
  return (await Promise.all(requests)).map(getOutcome);
}
