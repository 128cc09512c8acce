import type { DeletionPreview } from '@stylist/domain/account/schema';
import type { Page } from '@stylist/domain/api';
import type {
  EmailChallenge,
  EmailChangeInput,
  EmailCodeInput,
  EndSessionsInput,
  PasswordChangeInput,
  SessionInfo,
} from '@stylist/domain/auth/recovery-schema';
import type { User } from '@stylist/domain/auth/schema';
import { getJstDate } from '@stylist/domain/time/jst';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime, type Runtime } from '../../core/runtime';

export function useChangePassword(): ApiMutation<PasswordChangeInput, unknown> {
  return useApiMutation(['account'], (api, body) => api.PUT('/me/password', { body }));
}

export function useRequestEmailConfirmation(): ApiMutation<void, EmailChallenge> {
  return useApiMutation([], (api) => api.POST('/me/email/code'));
}

export function useRequestEmailChange(): ApiMutation<EmailChangeInput, EmailChallenge> {
  return useApiMutation([], (api, body) => api.POST('/me/email/change', { body }));
}

export function useConfirmEmail(): ApiMutation<EmailCodeInput, User> {
  return useApiMutation(['account'], (api, body) => api.POST('/me/email/confirm', { body }));
}

export function useSessions(): ApiQuery<Page<SessionInfo>> {
  return useQuery(useRuntime().api.queryOptions('get', '/me/sessions'));
}

export function useEndSessions(): ApiMutation<EndSessionsInput, unknown> {
  return useApiMutation(['account'], (api, body) => api.POST('/me/sessions/end', { body }));
}

export async function exportPersonalData({ api, clock, services }: Runtime): Promise<void> {
  const json = await readData(api.GET('/me/export', { parseAs: 'text' }));
  await services.exportFile({
    name: `my-data-${getJstDate(clock.now())}.json`,
    mimeType: 'application/json',
    content: new TextEncoder().encode(json).buffer,
  });
}

/** The preview is not cached, so that nobody decides on the figures of an earlier visit. */
export function useDeletionPreview(): ApiQuery<DeletionPreview> {
  const { api } = useRuntime();
  return useQuery({ ...api.queryOptions('get', '/me/deletion-preview'), gcTime: 0 });
}

export function useDeleteAccount(): ApiMutation<{ password: string }, unknown> {
  return useApiMutation([], (api, body) => api.DELETE('/me', { body }));
}
