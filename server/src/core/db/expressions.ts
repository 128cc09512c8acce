import type { Instant } from '@stylist/domain/time/jst';
import { sql, type Expression, type RawBuilder } from 'kysely';

export type InstantOperand = Instant | Expression<Instant>;

/** `column = any(values)`. Unlike `in`, it has one SQL text for every list length, zero included. */
export function isAnyOf(
  column: string,
  values: readonly string[] | Expression<readonly string[]>,
): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}
