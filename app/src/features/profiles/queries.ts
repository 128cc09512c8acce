import type { Profile, ProfileInput } from '@stylist/domain/profiles/schema';
import { useQuery } from '@tanstack/react-query';
import { readData, type Api } from '../../core/api/create-api';
import { isRefusal } from '../../core/api/errors';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

/** `contractDetails` is undefined in a profile restored from the device, which never stores them. */
export type CachedProfile = Omit<Profile, 'contractDetails'> &
  Partial<Pick<Profile, 'contractDetails'>>;

const PROFILE_QUERY_KEY = ['get', '/me/profile'];

function fetchProfile(api: Api): Promise<CachedProfile | null> {
  return readData(api.GET('/me/profile')).catch((error: unknown) => {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  });
}

/** The data is null until the first save. */
export function useProfile(): ApiQuery<CachedProfile | null> {
  const { api } = useRuntime();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => fetchProfile(api) });
}

/** Like `useProfile`, but has no data while only the device's copy is available. */
export function useCompleteProfile(): ApiQuery<CachedProfile | null | undefined> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => fetchProfile(api),
    select: (profile) => (profile && profile.contractDetails === undefined ? undefined : profile),
  });
}

export function useSaveProfile(): ApiMutation<ProfileInput, Profile> {
  return useApiMutation(['profile'], (api, body) => api.PUT('/me/profile', { body }));
}
