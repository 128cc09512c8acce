import { parsePairId } from '@stylist/domain/parties';
import { toInstant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { assertOwnPair } from './thread-access';

/** The mark never moves backward, and never past the thread's last message. */
export async function advanceReadMark(
  tx: Transaction,
  userId: string,
  threadId: string,
  sequence: number,
): Promise<void> {
  await sql`
    insert into thread_reads (user_id, thread_id, sequence)
    select ${userId}, id, least(${sequence}, last_sequence) from threads where id = ${threadId}
    on conflict (user_id, thread_id)
      do update set sequence = greatest(thread_reads.sequence, excluded.sequence)`.execute(tx);
}

/** Takes the last `sequence` that was shown, so that a message arriving meanwhile stays unread. */
export function markThreadRead(
  deps: Deps,
  actor: PartyActor,
  threadId: string,
  sequence: number,
): Promise<void> {
  const { userId } = actor;
  return runTransaction(deps, actor, async (tx, now) => {
    assertOwnPair(actor, threadId);
    await advanceReadMark(tx, userId, threadId, sequence);
    await tx
      .updateTable('notifications')
      .set({ readAt: toInstant(now) })
      .where((eb) => eb.and({ ...parsePairId(threadId), userId }))
      .where('readAt', 'is', null)
      .where('kind', '=', sql.lit('message_received' as const))
      .where(sql`(select sequence from messages where id = subject_id)`, '<=', sequence)
      .execute();
    await publishEvents(tx, createChangeEvent([`user:${userId}`], 'threads', 'notifications'));
  });
}
