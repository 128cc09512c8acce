import type { EndSessionsInput } from '@stylist/domain/auth/recovery-schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';
import { publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { confirmPassword } from './confirm-password';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

/** Revokes the sessions that match `filter`, closes their sockets, and returns their number. */
async function endSessions(
  tx: Transaction,
  filter: ExpressionOrFactory<DB, 'sessions', SqlBool>,
): Promise<number> {
  const sessions = await tx.deleteFrom('sessions').where(filter).returning('id').execute();
  const channels = sessions.map(({ id }) => `session:${id}` as const);
  if (channels.length > 0) await publishEvents(tx, { channels, frame: 'disconnect' });
  return sessions.length;
}

export async function signOut(deps: Deps, actor: Actor): Promise<void> {
  await deps.db
    .transaction()
    .execute((tx) => endSessions(tx, (eb) => eb('id', '=', actor.sessionId)));
}

export function endUserSessions(
  tx: Transaction,
  userId: string,
  keptSessionId: string | null = null,
): Promise<number> {
  return endSessions(tx, (eb) =>
    eb('userId', '=', userId).and('id', 'is distinct from', keptSessionId),
  );
}

/** Ends all but the `keptCount` most recently refreshed sessions of `userId`. */
export function endLeastRecentSessions(
  tx: Transaction,
  userId: string,
  keptCount: number,
): Promise<number> {
  const excessIds = tx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .offset(keptCount);
  return endSessions(tx, (eb) => eb('id', 'in', excessIds));
}

export function endIdleSessions(tx: Transaction, now: EpochMs): Promise<number> {
  return endSessions(tx, (eb) => eb('refreshedAt', '<=', toInstant(now - SESSION_IDLE_TIMEOUT_MS)));
}

export function endAllSessions(tx: Transaction): Promise<number> {
  return endSessions(tx, (eb) => eb.lit(true));
}

export async function endOtherSessions(
  deps: Deps,
  actor: Actor,
  { password, sessionId }: EndSessionsInput,
): Promise<void> {
  const { userId } = actor;
  await confirmPassword(deps, actor, password);
  const endedCount = await deps.db
    .transaction()
    .execute((tx) =>
      sessionId
        ? endSessions(tx, (eb) => eb.and({ id: sessionId, userId }))
        : endUserSessions(tx, userId, actor.sessionId),
    );
  if (sessionId && endedCount === 0) throw new Refusal('not_found');
  logSecurityEvent(deps.log, 'sessions_ended', { userId });
}
