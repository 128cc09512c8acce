import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';
import { publishEvents } from '../../core/realtime/publish';

/** Revokes the sessions that match `filter`, closes their sockets, and returns their number. */
export async function endSessions(
  tx: Transaction,
  filter: ExpressionOrFactory<DB, 'sessions', SqlBool>,
): Promise<number> {
  const sessions = await tx.deleteFrom('sessions').where(filter).returning('id').execute();
  const channels = sessions.map(({ id }) => `session:${id}` as const);
  await publishEvents(tx, { channels, frame: 'disconnect' });
  return sessions.length;
}

export async function signOut(deps: Deps, actor: Actor): Promise<void> {
  await deps.db
    .transaction()
    .execute((tx) => endSessions(tx, (eb) => eb('id', '=', actor.sessionId)));
}
