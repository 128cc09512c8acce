import type { SignUpInput } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { hashNewPassword } from './passwords';
import { startSession, type SessionTokens } from './sessions';

export async function signUp(
  deps: Deps,
  input: SignUpInput,
  userAgent: string,
): Promise<SessionTokens> {
  const { email, role, language = 'ja' } = input;
  const passwordHash = await hashNewPassword(input.password, 'password');
  const tokens = await deps.db.transaction().execute(async (tx) => {
    const user = await tx
      .insertInto('users')
      .values({ email, role, language, passwordHash, createdAt: toInstant(deps.clock.now()) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new Refusal('email_taken');
    return startSession(deps, tx, user.id, userAgent);
  });
  logSecurityEvent(deps.log, 'signed_up', { userId: tokens.user.id });
  return tokens;
}
