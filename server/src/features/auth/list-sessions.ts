import type { SessionInfo } from '@stylist/domain/auth/recovery-schema';
import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

export async function listSessions({ db, clock }: Deps, actor: Actor): Promise<SessionInfo[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userAgent', 'createdAt', 'refreshedAt'])
    .where('userId', '=', actor.userId)
    .where('refreshedAt', '>', toInstant(clock.now() - SESSION_IDLE_TIMEOUT_MS))
    .orderBy('refreshedAt', 'desc')
    .execute();
  return sessions.map((session) => ({ ...session, isCurrent: session.id === actor.sessionId }));
}
