import type { Page } from '@stylist/domain/api';
import type { ApplyInput, ApplyResult } from '@stylist/domain/applications/schema';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';

export function useApplyToSalons(): ApiMutation<ApplyInput, Page<ApplyResult>> {
  return useApiMutation(['applications'], (api, body, headers) =>
    api.POST('/applications', { body, headers }),
  );
}
