import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/core/db/database';
import { isTransientDatabaseError } from '../../src/core/db/errors';
import { test } from '../support/fixtures';

test('a prepared statement that a migration has invalidated succeeds on retry', async ({
  server,
}) => {
  const db = createDatabase(createPool(server.databaseUrl, server.deps.log, 1));
  onTestFinished(() => db.destroy());
  const selectSeats = () => sql`select * from seats where label = ${'A'}`.execute(db);
  await selectSeats();

  await server.pool.query('alter table seats add column sample text');

  await expect(selectSeats()).rejects.toSatisfy(isTransientDatabaseError);
  expect((await selectSeats()).rows).toEqual([]);
});
