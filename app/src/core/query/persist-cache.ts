import { DAY_MS } from '@stylist/domain/time/jst';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hydrate,
  type DehydratedState,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { GetPath } from '../api/create-api';
import type { UserStorage } from '../session/user-storage';
import { STORAGE_POLICIES, type StoragePolicy } from './stored-queries';

const STORAGE_KEY = 'queryCache';
const MAX_STORED_QUERIES = 100;
// A query leaves the storage when it leaves the memory, which by default takes five minutes.
const UNUSED_QUERY_LIFETIME_MS = 7 * DAY_MS;

type DehydratedQuery = DehydratedState['queries'][number];

function findPolicy([, path]: QueryKey): StoragePolicy | undefined {
  return STORAGE_POLICIES[path as GetPath];
}

/** The default would drop a query whose refetch has failed, which is what a weak signal causes. */
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  return findPolicy(queryKey) !== undefined && state.data !== undefined;
}

function toStoredQuery({ state, ...query }: DehydratedQuery): DehydratedQuery {
  const selectData = findPolicy(query.queryKey)?.selectData;
  const data = selectData ? selectData(state.data as never) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeCache({ clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  return JSON.stringify(newestFirst.slice(0, MAX_STORED_QUERIES).map(toStoredQuery));
}

/** Unlike the persister's own restore, this is synchronous, so the first render has the data. */
export function restoreCache(queryClient: QueryClient, storage: UserStorage): void {
  for (const path of Object.keys(STORAGE_POLICIES)) {
    queryClient.setQueryDefaults(['get', path], { gcTime: UNUSED_QUERY_LIFETIME_MS });
  }
  const queries = JSON.parse(storage.getString(STORAGE_KEY) ?? '[]') as DehydratedQuery[];
  hydrate(queryClient, {
    queries: queries.filter(({ queryKey, state }) =>
      findPolicy(queryKey)?.schema.allows(state.data),
    ),
  });
}

/** Writes the allowed queries to `storage` as they change, until the returned function is called. */
export function persistCache(queryClient: QueryClient, storage: UserStorage): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      storage: {
        getItem: storage.getString,
        setItem: storage.set,
        removeItem: (key) => void storage.remove(key),
      },
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    dehydrateOptions: { shouldDehydrateQuery },
  });
}
