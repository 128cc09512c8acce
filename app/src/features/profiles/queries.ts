import type { Profile, ProfileInput } from '@stylist/domain/profiles/schema';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import { isRefusal } from '../../core/api/errors';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

/** `contractDetails` is undefined in a profile restored from the device, which never stores them. */
export type CachedProfile = Omit<Profile, 'contractDetails'> &
  Partial<Pick<Profile, 'contractDetails'>>;

/** The data is null until the first save. */
export function useProfile(): ApiQuery<CachedProfile | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['get', '/me/profile'],
    queryFn: () =>
      readData(api.GET('/me/profile')).catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) return null;
        throw error;
      }),
  });
}

export function useSaveProfile(): ApiMutation<ProfileInput, Profile> {
  return useApiMutation(['profile'], (api, body) => api.PUT('/me/profile', { body }));
}
