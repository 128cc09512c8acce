import type { Page } from '@stylist/domain/api';
import { sql, type Expression, type OrderByDirection, type RawBuilder } from 'kysely';

const PAGE_SIZE = 20;

/** Queries fetch one row more than a page, to learn whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** By default the cursor is the id of the last item, and the next query looks up its sort key. */
export function toPage<Item extends { id: string }>(
  rows: Item[],
  getCursor = (item: Item): string => item.id,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > PAGE_SIZE ? getCursor(lastItem) : null };
}

/** Matches the rows of `table` that follow the row `cursor` when ordered by `sort_order`. */
export function followsCursor(
  table: 'applications' | 'invoices' | 'salons',
  cursor: string | Expression<string>,
  direction: OrderByDirection,
): RawBuilder<boolean> {
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`${sql.table(table)}.sort_order ${operator} (
    select sort_order from ${sql.table(table)} where id = ${cursor})`;
}
