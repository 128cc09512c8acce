import { createPool, type Database } from '@stylist/server/core/db/database';
import type { Deps } from '@stylist/server/core/deps';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';

/** Runs each transaction as a savepoint inside the transaction that is open on the connection. */
class SavepointDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('savepoint nested'));
  }

  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('release nested'));
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback to nested'));
  }
}

function createNestedDatabase(client: PostgresPoolClient): Database {
  const sharedClient: PostgresPoolClient = {
    query: client.query.bind(client),
    release: () => undefined,
  };
  const pool: PostgresPool = {
    connect: () => Promise.resolve(sharedClient),
    end: () => Promise.resolve(),
  };
  return new Kysely({
    dialect: {
      createDriver: () => new SavepointDriver({ pool }),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
    plugins: [new CamelCasePlugin()],
  });
}

/**
 * Commits all the actions that `work` runs, or none, although each action opens its own
 * transaction. They share one connection, so `work` must run them one at a time.
 */
export async function runAtomically<Result>(
  deps: Deps,
  databaseUrl: string,
  work: (nestedDeps: Deps) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, deps.log, 1);
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work({ ...deps, db: createNestedDatabase(client) });
    await client.query('commit');
    return result;
  } finally {
    // Closing the connection rolls back a transaction that has not committed.
    client.release();
    await pool.end();
  }
}
