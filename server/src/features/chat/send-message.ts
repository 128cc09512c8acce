import type { Message, MessageInput } from '@stylist/domain/chat/schema';
import { parsePairId, type Parties } from '@stylist/domain/parties';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { toInstant, type Instant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import { getOtherSide, type PartyActor } from '../../core/actor';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { getPartyChannels } from '../../core/realtime/publish';
import { notify } from '../notifications/notify';
import { selectMessages, SENDER_NAME } from './list-messages';
import { advanceReadMark } from './mark-thread-read';
import { getContactStatus } from './thread-access';

/** Creates the thread if necessary and locks it, so that sequence order equals commit order. */
const lockThread = precompileQuery(
  (db, thread: Placeholders<Parties & { id: string; lastMessageAt: Instant }>) =>
    db
      .insertInto('threads')
      .values({ lastSequence: 0, ...thread })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) => ({ lastSequence: eb.ref('threads.lastSequence') })),
      ),
);

const selectMessage = precompileQuery((db, { id }: Placeholders<{ id: string }>) =>
  selectMessages(db).where('id', '=', id),
);

/** The trigger `copy_last_message_text` then updates the thread's preview. */
const appendMessage = precompileQuery(
  (db, message: Placeholders<MessageInput & { senderId: string; sentAt: Instant }>) =>
    db
      .with('thread', (creator) =>
        creator
          .updateTable('threads')
          .set({ lastSequence: sql`last_sequence + 1`, lastMessageAt: message.sentAt })
          .where('id', '=', message.threadId)
          .returning('lastSequence'),
      )
      .insertInto('messages')
      .values({ sequence: sql`(select last_sequence from thread)`, ...message })
      .returningAll()
      .returning(SENDER_NAME),
);

const deleteMessageNotifications = precompileQuery((db, parties: Placeholders<Parties>) =>
  db
    .deleteFrom('notifications')
    .where((eb) => eb.and(parties))
    .where('kind', '=', sql.lit('message_received' as const)),
);

/** Resolves after the commit. A repeat of `input.id` returns the stored message. */
export function sendMessage(deps: Deps, actor: PartyActor, input: MessageInput): Promise<Message> {
  const { id, threadId, text } = input;
  const parties = parsePairId(threadId);
  return runTransaction(deps, actor, async (tx, now) => {
    const sentAt = toInstant(now);
    const contactStatus = await getContactStatus(tx, actor, threadId);
    await lockThread(tx, { id: threadId, lastMessageAt: sentAt, ...parties });

    const [stored] = await selectMessage(tx, { id });
    if (stored?.senderId === actor.userId && stored.threadId === threadId) return stored;
    if (stored) throw new Refusal('idempotency_key_reused');
    if (contactStatus !== 'open') throw new Refusal('contact_unavailable');

    const [inserted] = await appendMessage(tx, {
      id,
      threadId,
      text,
      senderId: actor.userId,
      sentAt,
    });
    const message = requireFound(inserted);
    await advanceReadMark(tx, actor.userId, threadId, message.sequence);

    // The notification list shows only the latest message of each thread.
    await deleteMessageNotifications(tx, parties);
    await notify(tx, {
      kind: 'message_received',
      subject: { id, ...parties },
      audience: getOtherSide(actor),
      now,
      realtimeEvents: [
        { channels: getPartyChannels(parties), frame: { type: 'message', message } },
      ],
    });
    return message;
  });
}
