import { API_PREFIX } from '@stylist/domain/api';
import createFetchClient, { type Client } from 'openapi-fetch';
import createQueryHelpers, { type OpenapiQueryClient } from 'openapi-react-query';
import type { paths } from './api-types.gen';
import type { Transport } from './transport';

/** The typed client, generated from the server's OpenAPI document. */
export type Api = Client<paths> & Pick<OpenapiQueryClient<paths>, 'queryOptions'>;

export type GetPath = {
  [Path in keyof paths]: paths[Path] extends { get: object } ? Path : never;
}[keyof paths];

export function createApi(apiOrigin: string, transport: Transport): Api {
  const client = createFetchClient<paths>({
    baseUrl: apiOrigin + API_PREFIX,
    credentials: 'include',
    fetch: transport,
  });
  return { ...client, queryOptions: createQueryHelpers(client).queryOptions };
}

/** Returns the response body. The transport has thrown already if the request failed. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}
