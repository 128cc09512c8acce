import type { SignInInput } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { endLeastRecentSessions } from './end-sessions';
import { verifyPassword } from './passwords';
import { startSession, type SessionTokens } from './sessions';

const MAX_SESSIONS_PER_USER = 20;

export async function signIn(
  deps: Deps,
  input: SignInInput,
  userAgent: string,
): Promise<SessionTokens> {
  const user = await deps.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', input.email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, input.password);
  if (!user || !isPasswordCorrect) {
    logSecurityEvent(deps.log, 'sign_in_failed', { userId: user?.id });
    throw new Refusal('invalid_credentials');
  }

  const tokens = await deps.db.transaction().execute(async (tx) => {
    // The password may have been changed, or the account deleted, during the verification.
    const current = await tx
      .selectFrom('users')
      .select(['passwordHash', 'suspendedAt', 'salonId'])
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirstOrThrow();
    if (current.passwordHash !== user.passwordHash) throw new Refusal('invalid_credentials');
    const salon = await tx
      .selectFrom('salons')
      .select('suspendedAt')
      .where('id', '=', current.salonId)
      .executeTakeFirst();
    if (current.suspendedAt || salon?.suspendedAt) throw new Refusal('account_suspended');
    await endLeastRecentSessions(tx, user.id, MAX_SESSIONS_PER_USER - 1);
    return startSession(deps, tx, user.id, userAgent);
  });
  logSecurityEvent(deps.log, 'signed_in', { userId: user.id });
  return tokens;
}
