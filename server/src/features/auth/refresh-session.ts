import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import { hashSha256 } from '../../core/crypto';
import type { Deps } from '../../core/deps';
import { issueTokens, SESSION_IDLE_TIMEOUT_MS, type SessionTokens } from './sessions';

/**
 * Issues a new access token and restarts the idle timeout. `refreshToken` is not rotated: on a
 * mobile network, a lost response would then sign the user out.
 */
export async function refreshSession(deps: Deps, refreshToken: string): Promise<SessionTokens> {
  const now = deps.clock.now();
  const session = await deps.db
    .updateTable('sessions')
    .set({ refreshedAt: toInstant(now) })
    .where('refreshTokenHash', '=', hashSha256(refreshToken))
    .where('refreshedAt', '>', toInstant(now - SESSION_IDLE_TIMEOUT_MS))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthenticated');
  return issueTokens(deps, deps.db, session, refreshToken);
}
