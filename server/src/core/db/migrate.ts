import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { rethrowWithSetupAdvice } from './errors';

// Resolved through the package, because this module's own depth differs once it is bundled.
const MIGRATIONS_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@stylist/server/package.json'),
  '../migrations',
);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Brings the schema up to date. Any number of processes may call it at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A separate pool, because migrations must not be subject to the request timeouts.
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const lockClient = await pool.connect().catch(rethrowWithSetupAdvice);
  try {
    // graphile-worker's schema bootstrap is not safe against a concurrent first start.
    await lockClient.query("select pg_advisory_lock(hashtext('migrate'))");
    await migrateJobQueue({ connectionString: databaseUrl }).catch(rethrowWithSetupAdvice);
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) rethrowWithSetupAdvice(error);
  } finally {
    lockClient.release();
    await pool.end();
  }
}
