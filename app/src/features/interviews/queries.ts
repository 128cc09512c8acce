import type { Interview, InterviewInput } from '@stylist/domain/interviews/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useInterview(id: string): ApiQuery<Interview> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/interviews/{id}', { params: { path: { id } } }));
}

export function useScheduleInterview(
  applicationId: string,
): ApiMutation<InterviewInput, Interview> {
  return useApiMutation(['applications'], (api, body, headers) =>
    api.POST('/applications/{id}/interviews', {
      params: { path: { id: applicationId } },
      body,
      headers,
    }),
  );
}

export function useMoveInterview(id: string): ApiMutation<InterviewInput, Interview> {
  return useApiMutation(['applications'], (api, body) =>
    api.PATCH('/interviews/{id}', { params: { path: { id } }, body }),
  );
}

export function useCancelInterview(id: string): ApiMutation<void, Interview> {
  return useApiMutation(['applications'], (api) =>
    api.POST('/interviews/{id}/cancel', { params: { path: { id } } }),
  );
}
