import { sql } from 'kysely';
import { expect } from 'vitest';
import { createDatabase, createPool } from '../../src/core/db/database';
import { isTransientDatabaseError } from '../../src/core/db/errors';
import { test } from '../support/fixtures';

test('a query without an answer fails as transient and discards its connection', async ({
  server,
}) => {
  const pool = createPool(server.databaseUrl, server.deps.log);
  pool.options.query_timeout /= 100;

  const transaction = createDatabase(pool)
    .transaction()
    .execute((tx) => sql`select pg_sleep(10)`.execute(tx));

  await expect(transaction).rejects.toSatisfy(isTransientDatabaseError);
  expect(pool.totalCount).toBe(0);
});
