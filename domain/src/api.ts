import { type, type Type } from 'arktype';

export const API_PREFIX = '/api/v1';

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Lowercase only, so that ids can be compared as strings. */
export const Id = type.string.matching(new RegExp(`^${UUID_PATTERN}$`)).describe('a UUID');

export const IdParams = type({ id: Id });

/** `cursor` is the `nextCursor` of the previous page. */
export const PageQuery = type({ 'cursor?': Id });
export type PageQuery = typeof PageQuery.infer;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePage<Item>(item: Type<Item>): Type<Page<Item>> {
  // arktype cannot infer an object definition that contains a type parameter.
  return type.raw({ items: item.array(), nextCursor: 'string | null' }) as never;
}

/** Wraps a list that is bounded, and so never paginated, in the shape that all lists share. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
