import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { rethrowWithSetupAdvice } from '../src/core/db/errors';

export const MAINTENANCE_DATABASE_NAME = 'postgres';

const UNKNOWN_DATABASE_SQL_STATE = '3D000';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * Returns the address of the server for development and tests: `DATABASE_URL`, or what `psql`
 * would use. `pg` reads `PGPORT` and `PGPASSWORD` itself, but defaults to TCP, for which Debian
 * requires a password.
 */
function getServerUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGDATABASE = MAINTENANCE_DATABASE_NAME } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const host =
    PGHOST ?? (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost');
  const parameters = new URLSearchParams({ host, user: PGUSER ?? userInfo().username });
  return `postgres:///${PGDATABASE}?${parameters.toString()}`;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function runAdminQuery(
  text: string,
  values?: string[],
  connectionString = getServerUrl(),
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    // The configured database may be the one that is about to be created.
    const fallbackUrl = getDatabaseUrl(MAINTENANCE_DATABASE_NAME);
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQL_STATE;
    if (isMissing && connectionString !== fallbackUrl) {
      return await runAdminQuery(text, values, fallbackUrl);
    }
    return rethrowWithSetupAdvice(error);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string, templateName = 'template0'): Promise<string> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    // The C locale is valid with UTF8 whatever locale the cluster was initialized with.
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}
        encoding 'UTF8' locale 'C'`,
    );
  }
  return getDatabaseUrl(name);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `stylist_temporary_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name, templateName),
    async drop() {
      await runAdminQuery(`drop database ${name} with (force)`);
    },
  };
}
