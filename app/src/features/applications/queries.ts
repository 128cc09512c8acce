import type {
  Application,
  ApplicationStage,
  DeclineInput,
} from '@stylist/domain/applications/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';

/** Omitting `stage` lists the applications of every stage. */
export function useApplications(stage?: ApplicationStage): PagedQuery<Application> {
  return usePagedQuery(['/applications', { stage }], (api, cursor) =>
    api.GET('/applications', { params: { query: { stage, cursor } } }),
  );
}

export function useApplication(id: string): ApiQuery<Application> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/applications/{id}', { params: { path: { id } } }));
}

export function useWithdrawApplication(id: string): ApiMutation<void, Application> {
  return useApiMutation(['applications'], (api) =>
    api.POST('/applications/{id}/withdraw', { params: { path: { id } } }),
  );
}

export function useDeclineApplication(id: string): ApiMutation<DeclineInput, Application> {
  return useApiMutation(['applications'], (api, body) =>
    api.POST('/applications/{id}/decline', { params: { path: { id } }, body }),
  );
}
