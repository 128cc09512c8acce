import type { Page } from '@stylist/domain/api';
import type { BlockedContact, ReportInput } from '@stylist/domain/moderation/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useBlockedContacts(): ApiQuery<Page<BlockedContact>> {
  return useQuery(useRuntime().api.queryOptions('get', '/blocked-contacts'));
}

/** Returns false until the list has loaded. Blocking a blocked contact again has no effect. */
export function useIsBlocked(pairId: string): boolean {
  return useBlockedContacts().data?.items.some(({ id }) => id === pairId) ?? false;
}

export function useSetContactBlocked(pairId: string): ApiMutation<boolean, unknown> {
  const params = { path: { id: pairId } };
  return useApiMutation(['threads'], (api, isBlocked) =>
    isBlocked
      ? api.PUT('/blocked-contacts/{id}', { params })
      : api.DELETE('/blocked-contacts/{id}', { params }),
  );
}

export function useCreateReport(): ApiMutation<ReportInput, unknown> {
  return useApiMutation([], (api, body, headers) => api.POST('/reports', { body, headers }));
}
