import type { FastifyBaseLogger } from 'fastify';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { DB } from './db-types.gen';
import { isConnectionUnusable } from './errors';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 3000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
} satisfies pg.ClientConfig;

const QUEUE_POOL_SIZE = 5;
const STATEMENT_TIMEOUT_MS = 15_000;
/** Measured by the client, for a server that is frozen or cut off and so enforces no timeout. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

const SESSION_SETTINGS = {
  timezone: 'Asia/Tokyo',
  datestyle: 'ISO',
  lock_timeout: '3s',
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: '30s',
  // JIT compilation takes longer than any statement of this server.
  jit: 'off',
};

// Dates and timestamps stay ISO strings, identical to how PostgreSQL writes them inside JSON. The
// default parsers would create `Date` objects in the process time zone.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => `${text.replace(' ', 'T')}:00`);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  log: FastifyBaseLogger,
  size = 10,
  types = typeParsers,
): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: size,
    // Idle connections stay open, because a new one has to prepare every statement again.
    idleTimeoutMillis: 0,
    query_timeout: QUERY_TIMEOUT_MS,
    types,
    options: Object.entries(SESSION_SETTINGS)
      .map(([name, value]) => `-c ${name}=${value}`)
      .join(' '),
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients, and
  // a checked-out client emits it itself.
  const logError = (error: Error): void => log.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/**
 * The job queue has its own pool, because it holds one connection permanently for LISTEN, and its
 * cron backfill compares timestamps as the `Date` objects of the default parsers.
 */
export function createQueuePool(databaseUrl: string, log: FastifyBaseLogger): pg.Pool {
  return createPool(databaseUrl, log, QUEUE_POOL_SIZE, new pg.TypeOverrides());
}

const statementNames = new Map<string, string>();

function getStatementName(sqlText: string): string {
  const name = statementNames.get(sqlText) ?? `statement_${statementNames.size}`;
  statementNames.set(sqlText, name);
  return name;
}

/**
 * Names every statement that has parameters, so that each connection parses and plans it once.
 * SQL text must therefore not vary with the data: pass a list as one array with `isAnyOf`.
 */
function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
        const statement = values.length > 0 ? { text, name: getStatementName(text) } : text;
        try {
          return await client.query(statement, values);
        } catch (error) {
          if (isConnectionUnusable(error)) await client.end();
          throw error;
        }
      }
      // The cast drops the cursor overload of `query`; no cursor is configured.
      return { query, release: client.release.bind(client) } as unknown as PostgresPoolClient;
    },
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
