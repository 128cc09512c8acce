import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

const FIXTURE_URL = new URL('first-release.json.gz', import.meta.url);

interface Fixture {
  /** The schema and the rows, as SQL statements. */
  dump: string;
  /** What each user read through the API before the dump, by path. */
  users: { email: string; refreshToken: string; responses: Record<string, unknown> }[];
  rowCounts: Record<string, number>;
}

export async function readFixture(): Promise<Fixture> {
  return JSON.parse(gunzipSync(await readFile(FIXTURE_URL)).toString());
}

export function writeFixture(fixture: Fixture) {
  return writeFile(FIXTURE_URL, gzipSync(JSON.stringify(fixture, null, 2)));
}

export async function countRowsByTable({ pool }) {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const rowCounts: Fixture['rowCounts'] = {};
  for (const { tablename } of tables.rows) {
    if (tablename.startsWith('kysely_')) continue;
    rowCounts[tablename] = (await pool.query(`select from ${tablename}`)).rowCount;
  }
  return rowCounts;
}
