import type { LegalLinks } from '@stylist/domain/account/schema';
import type { EmailChallenge, PasswordResetInput } from '@stylist/domain/auth/recovery-schema';
import type { SignInInput } from '@stylist/domain/auth/schema';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import type { ApiQuery } from '../../core/query/api-query';
import { useRuntime, type Runtime } from '../../core/runtime';

export async function signIn(
  { publicApi, session }: Runtime,
  credentials: SignInInput,
): Promise<void> {
  const body = { ...credentials, refreshTokenDelivery: session.refreshTokenDelivery };
  await session.start(await readData(publicApi.POST('/auth/sign-in', { body })));
}

export function requestPasswordReset(
  { publicApi }: Runtime,
  email: string,
): Promise<EmailChallenge> {
  return readData(publicApi.POST('/auth/password-reset', { body: { email } }));
}

export async function resetPassword(
  { publicApi }: Runtime,
  body: PasswordResetInput,
): Promise<void> {
  await publicApi.POST('/auth/password-reset/confirm', { body });
}

export function useLegalLinks(): ApiQuery<LegalLinks> {
  return useQuery(useRuntime().publicApi.queryOptions('get', '/legal-links'));
}
