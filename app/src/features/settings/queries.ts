import type { User, UserSettingsInput } from '@stylist/domain/auth/schema';
import { useEffect } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useIsOnline } from '../../core/query/use-is-online';
import { useRuntime } from '../../core/runtime';

export function useUpdateSettings(): ApiMutation<UserSettingsInput, User> {
  return useApiMutation(['account'], (api, body) => api.PATCH('/me', { body }));
}

/** Reports the app's language to the server, which writes mail and push notifications in it. */
export function useLanguageSync(): void {
  const { session } = useRuntime();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate } = useUpdateSettings();
  useEffect(() => {
    // The stored language is not a dependency: two devices would overwrite each other endlessly.
    if (isOnline && session.user.getState()?.language !== language) mutate({ language });
  }, [isOnline, language, mutate, session]);
}
