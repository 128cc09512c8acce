import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import type { Database } from './database';

/** `Values` with each property replaced by a SQL parameter. Optional properties stay optional. */
export type Placeholders<Values> = {
  [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>>;
};

class Placeholder {
  constructor(readonly name: string) {}
}

export function listDefinedNames(values: object): string[] {
  return Object.keys(values).filter((name) => Reflect.get(values, name) !== undefined);
}

/**
 * Builds and compiles a query once instead of on every call, which otherwise costs as much CPU
 * time as the rest of a request. `build` runs once for each combination of defined values.
 */
export function precompileQuery<Values extends object, Row>(
  build: (db: Database, placeholders: Placeholders<Values>) => Compilable<Row> | RawBuilder<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const compiledQueries = new Map<string, CompiledQuery<Row>>();

  function getCompiledQuery(db: Database, names: string[]): CompiledQuery<Row> {
    const key = names.join();
    let query = compiledQueries.get(key);
    if (!query) {
      const entries = names.map((name) => [name, sql.val(new Placeholder(name))]);
      query = build(db, Object.fromEntries(entries) as Placeholders<Values>).compile(db);
      compiledQueries.set(key, query);
    }
    return query;
  }

  return async (db, values) => {
    const valuesByName = values as Record<string, unknown>;
    const query = getCompiledQuery(db, listDefinedNames(values));
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? valuesByName[parameter.name] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
