import type { Page } from '@stylist/domain/api';

const PAGE_SIZE = 20;

/** Queries fetch one row more than a page, to learn whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The cursor is the id of the last item; the next query looks up that row's sort key. */
export function toPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
