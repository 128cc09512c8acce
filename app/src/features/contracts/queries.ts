import type {
  Contract,
  OfferInput,
  SignatureInput,
  VoidInput,
} from '@stylist/domain/contracts/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useContract(id: string): ApiQuery<Contract> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/contracts/{id}', { params: { path: { id } } }));
}

export function useOfferContract(applicationId: string): ApiMutation<OfferInput, Contract> {
  return useApiMutation(['applications'], (api, body, headers) =>
    api.POST('/applications/{id}/contract', {
      params: { path: { id: applicationId } },
      body,
      headers,
    }),
  );
}

/** Refetches the profile too, because a signature can save its details there. */
export function useSignContract(id: string): ApiMutation<SignatureInput, Contract> {
  return useApiMutation(['applications', 'profile'], (api, body, headers) =>
    api.POST('/contracts/{id}/sign', { params: { path: { id } }, body, headers }),
  );
}

export function useVoidContract(id: string): ApiMutation<VoidInput, Contract> {
  return useApiMutation(['applications'], (api, body) =>
    api.POST('/contracts/{id}/void', { params: { path: { id } }, body }),
  );
}
