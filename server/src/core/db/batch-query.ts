import DataLoader from 'dataloader';
import {
  sql,
  type ColumnDataType,
  type Compilable,
  type Expression,
  type RawBuilder,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from './database';
import { listDefinedNames, precompileQuery, type Placeholders } from './precompile-query';

/** More calls are split into several batches, which run on separate connections. */
const MAX_BATCH_SIZE = 8;

/** The prefix keeps a value from matching an unqualified column of the query. */
function toCallColumn(valueName: string): RawBuilder<unknown> {
  return sql.raw(`"call_${valueName}"`);
}

/** Runs `query` once for each object in `callsJson`, and returns the results in the same order. */
function selectForEachCall<Row>(
  query: Expression<Row>,
  callsJson: Expression<string>,
  valueTypes: [name: string, type: ColumnDataType][],
): RawBuilder<{ rows: Row[] }> {
  const definitions = valueTypes.map(([name, type]) => sql.raw(`"${name}" ${type}`));
  const columns = valueTypes.map(([name]) => toCallColumn(name));
  return sql`
    select ${jsonArrayFrom(query)} as rows
    from rows from (json_to_recordset(${callsJson}) as (${sql.join(definitions)}))
      with ordinality as calls (${sql.join(columns)}, call_number)
    order by call_number`;
}

/**
 * Like `precompileQuery`, but the calls of one turn of the event loop share a statement, which is
 * sent after the last of them. No result is cached. The calls of a batch wait and fail together,
 * so use it only for short reads that no validated value can make fail.
 */
export function batchQuery<Values extends object, Row>(
  valueTypes: Record<keyof Values, ColumnDataType>,
  build: (db: Database, placeholders: Placeholders<Values>) => Compilable<Row> & Expression<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const selectSingle = precompileQuery<Values, Row>(build);
  const selectBatch = precompileQuery(
    (db, { callsJson, ...definedValues }: Placeholders<{ callsJson: string }>) => {
      const types = Object.entries<ColumnDataType>(valueTypes).filter(
        ([name]) => name in definedValues,
      );
      const columns: object = Object.fromEntries(types.map(([name]) => [name, toCallColumn(name)]));
      return selectForEachCall(build(db, columns as Placeholders<Values>), callsJson, types);
    },
  );

  async function runBatch(db: Database, calls: readonly Values[]): Promise<Row[][]> {
    const [firstCall] = calls;
    if (firstCall && calls.length === 1) return [await selectSingle(db, firstCall)];
    const results = await selectBatch(db, { callsJson: JSON.stringify(calls), ...firstCall });
    return results.map(({ rows }) => rows);
  }

  // Only calls that define the same values have the same statement.
  const loadersByDatabase = new WeakMap<Database, Record<string, DataLoader<Values, Row[]>>>();
  return (db, values) => {
    const loaders = loadersByDatabase.get(db) ?? {};
    loadersByDatabase.set(db, loaders);
    const loader = (loaders[listDefinedNames(values).join()] ??= new DataLoader(
      (calls) => runBatch(db, calls),
      { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_BATCH_SIZE },
    ));
    return loader.load(values);
  };
}
