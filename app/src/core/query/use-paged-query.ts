import type { Page } from '@stylist/domain/api';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readData, type Api, type GetPath } from '../api/create-api';
import { useRuntime } from '../runtime';

/** `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Searches every cached list of `path`, whatever its parameters. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- The cache is untyped, so the caller names the type.
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  path: GetPath,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: ['get', path] })
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .find(({ id }) => id === itemId);
}

/** `key` is the path that `fetchPage` requests, followed by its parameters other than `cursor`. */
export function usePagedQuery<Item>(
  key: [path: GetPath, parameters?: object],
  fetchPage: (api: Api, cursor: string | undefined) => Promise<{ data?: Page<Item> }>,
): PagedQuery<Item> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['get', ...key],
    queryFn: ({ pageParam }) => readData(fetchPage(api, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
