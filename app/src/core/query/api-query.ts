import type { UseQueryResult } from '@tanstack/react-query';

/** The result of `useQuery(api.queryOptions(…))`. `error` is whatever the transport threw. */
export type ApiQuery<Data> = UseQueryResult<Data, unknown>;
