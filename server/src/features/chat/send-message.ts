import type { Message, MessageInput } from '@stylist/domain/chat/schema';
import { parsePairId } from '@stylist/domain/parties';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type Instant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import { getOtherSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { getPartyChannels, publishEvents } from '../../core/realtime/publish';
import { notify } from '../notifications/notify';
import { selectMessages, SENDER_NAME } from './list-messages';
import { advanceReadMark } from './mark-thread-read';
import { getContactStatus } from './thread-access';

/** Creates the thread if necessary and locks it, so that sequence order equals commit order. */
async function lockThread(
  tx: Transaction,
  threadId: string,
  createdAt: Instant,
): Promise<{ lastSequence: number }> {
  return tx
    .insertInto('threads')
    .values({ ...parsePairId(threadId), id: threadId, lastSequence: 0, lastMessageAt: createdAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ lastSequence: eb.ref('threads.lastSequence') })),
    )
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
}

/** Resolves after the commit. A repeat of `input.id` returns the stored message. */
export function sendMessage(deps: Deps, actor: PartyActor, input: MessageInput): Promise<Message> {
  const { threadId } = input;
  const parties = parsePairId(threadId);
  return runTransaction(deps, actor, async (tx, now) => {
    const sentAt = toInstant(now);
    const contactStatus = await getContactStatus(tx, actor, threadId);
    const { lastSequence } = await lockThread(tx, threadId, sentAt);

    const stored = await selectMessages(tx).where('id', '=', input.id).executeTakeFirst();
    if (stored?.senderId === actor.userId && stored.threadId === threadId) return stored;
    if (stored) throw new Refusal('idempotency_key_reused');
    if (contactStatus !== 'open') throw new Refusal('contact_unavailable');

    const sequence = lastSequence + 1;
    const message = await tx
      .insertInto('messages')
      .values({ ...input, sequence, sentAt, senderId: actor.userId })
      .returningAll()
      .returning(SENDER_NAME)
      .executeTakeFirstOrThrow();
    await tx
      .updateTable('threads')
      .set({ lastSequence: sequence, lastMessageAt: sentAt })
      .where('id', '=', threadId)
      .execute();
    await advanceReadMark(tx, actor.userId, threadId, sequence);
    await publishEvents(tx, {
      channels: getPartyChannels(parties),
      frame: { type: 'message', message },
    });

    // The notification list shows only the latest message of each thread.
    await tx
      .deleteFrom('notifications')
      .where((eb) => eb.and({ ...parties }))
      .where('kind', '=', sql.lit('message_received' as const))
      .execute();
    const subject = { ...parties, id: message.id };
    await notify(tx, { kind: 'message_received', subject, audience: getOtherSide(actor), now });
    return message;
  });
}
