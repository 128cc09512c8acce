import { extractPageTexts } from './pdf-text';
import type { TestServer } from './test-server';

/** Returns each row as `table (values)`, the job queue included and file contents excluded. */
async function listRows({ pool }: TestServer): Promise<string[]> {
  const tables = await pool.query(`
    select format('select %L || record::text as text from %I.%I as record',
      tablename || ' ', schemaname, tablename) as query
    from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename <> 'file_contents'
    order by 1`);
  const text = tables.rows.map(({ query }) => query).join(' union all ');
  const { rows } = await pool.query({ name: 'list_rows', text });
  return rows.map((row) => row.text);
}

/** Returns the sorted names of the tables in which any column contains `value`. */
export async function findTablesContaining(server: TestServer, value: string) {
  const rows = (await listRows(server)).filter((row) => row.includes(value));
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

/** Foreign keys are checked at the end of a statement, so one statement needs no table order. */
function combineStatements(statements: string[]) {
  return `with ${statements.map((text, index) => `step_${index} as (${text})`).join()} select`;
}

/** Copies every table, so that many tests can start from one scenario that is slow to build. */
export async function createCheckpoint(server: TestServer) {
  const { rows: tables } = await server.pool.query(`
    select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_name`);
  const saveScript = [
    'drop schema if exists checkpoint cascade; create schema checkpoint',
    ...tables.map(({ name }) => `create table checkpoint.${name} as table ${name}`),
  ].join(';');
  const restoreScript = [
    // Triggers forbid deleting contracts and invoices.
    ...tables.map(({ name }) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(
      tables.map(
        ({ name, columns }) => `insert into ${name} (${columns}) overriding system value
          select ${columns} from checkpoint.${name}`,
      ),
    ),
    ...tables.map(({ name }) => `alter table ${name} enable trigger user`),
  ].join(';');

  let baselineRows: string[] = [];
  async function save() {
    await server.pool.query(saveScript);
    baselineRows = await listRows(server);
  }
  await save();

  return {
    /** Replaces the checkpoint with the current state. */
    save,
    /** Returns the rows that had been inserted or deleted, and both versions of updated ones. */
    async restore() {
      const rows = await listRows(server);
      const changedRows = [
        ...rows.filter((row) => !baselineRows.includes(row)),
        ...baselineRows.filter((row) => !rows.includes(row)),
      ];
      if (changedRows.length > 0) {
        await server.pool.query(restoreScript);
        baselineRows = await listRows(server);
      }
      return changedRows;
    },
  };
}
