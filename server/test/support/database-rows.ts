import { extractPageTexts } from './pdf-text';
import type { TestServer } from './test-server';

/**
 * Returns a function that lists each row as `table (values)`, the job queue included and file
 * contents excluded.
 */
export async function createRowLister({ pool }: TestServer) {
  const tables = await pool.query<{ query: string }>(`
    select format('select %L || record::text as text from %I.%I as record',
      tablename || ' ', schemaname, tablename) as query
    from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename <> 'file_contents'
    order by 1`);
  const text = tables.rows.map(({ query }) => query).join(' union all ');
  return async () => {
    const { rows } = await pool.query<{ text: string }>({ name: 'list_rows', text });
    return rows.map((row) => row.text);
  };
}

/** Returns the sorted names of the tables in which any column contains `value`. */
export async function findTablesContaining(server: TestServer, value: string) {
  const listRows = await createRowLister(server);
  const rows = (await listRows()).filter((row) => row.includes(value));
  return [...new Set(rows.map((row) => row.split(' ')[0]))].sort();
}

/** Returns every stored file, with the text of each PDF. */
export async function listStoredFiles({ pool }: TestServer) {
  const { rows } = await pool.query(
    'select id, kind, content from files join file_contents on file_id = id',
  );
  return Promise.all(
    rows.map(async ({ id, kind, content }) => ({
      id,
      kind,
      text: kind === 'pdf' ? (await extractPageTexts(content)).join('') : '',
    })),
  );
}
