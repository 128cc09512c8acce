import { assertNoFieldErrors } from '@stylist/domain/refusals';
import type { Actor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { verifyPassword } from './passwords';

/** Re-authenticates `actor` before a sensitive change. Call it outside a transaction: it is slow. */
export async function confirmPassword(
  { db, log, rateLimiter }: Deps,
  actor: Actor,
  password: string,
): Promise<void> {
  // Keyed by session, so that a stolen session cannot keep the user from ending it.
  await rateLimiter.consume('passwordCheckPerSession', actor.sessionId);
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (!(await verifyPassword(passwordHash, password))) {
    logSecurityEvent(log, 'password_check_failed', { userId: actor.userId });
    assertNoFieldErrors([{ field: 'password', code: 'password_incorrect' }]);
  }
}
