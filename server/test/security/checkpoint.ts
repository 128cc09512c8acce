import { createRowLister } from '../support/database-rows';
import type { TestServer } from '../support/test-server';

/** Their triggers forbid deleting signed and invoiced records. */
const PROTECTED_TABLES = ['contracts', 'invoices', 'seat_times'];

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
    ...PROTECTED_TABLES.map((name) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(
      tables.map(
        ({ name, columns }) => `insert into ${name} (${columns}) overriding system value
          select ${columns} from checkpoint.${name}`,
      ),
    ),
    ...PROTECTED_TABLES.map((name) => `alter table ${name} enable trigger user`),
  ].join(';');

  const listRows = await createRowLister(server);
  let baselineRows: string[] = [];
  async function save() {
    await server.pool.query(saveScript);
    baselineRows = await listRows();
  }
  await save();

  return {
    /** Replaces the checkpoint with the current state. */
    save,
    /** Returns the rows that had been inserted or deleted, and both versions of updated ones. */
    async restore() {
      const rows = await listRows();
      const changedRows = [
        ...rows.filter((row) => !baselineRows.includes(row)),
        ...baselineRows.filter((row) => !rows.includes(row)),
      ];
      if (changedRows.length > 0) {
        await server.pool.query(restoreScript);
        baselineRows = await listRows();
      }
      return changedRows;
    },
  };
}
