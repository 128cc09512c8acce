import type { Page } from '@stylist/domain/api';
import { MESSAGE_PAGE_SIZE, type Message, type MessageQuery } from '@stylist/domain/chat/schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { assertOwnPair } from './thread-access';

export const SENDER_NAME = sql<
  string | null
>`(select display_name from users where id = messages.sender_id)`.as('senderName');

export function selectMessages(db: Database): SelectQueryBuilder<DB, 'messages', Message> {
  return db.selectFrom('messages').selectAll().select(SENDER_NAME);
}

export async function listMessages(
  db: Database,
  actor: PartyActor,
  threadId: string,
  { cursor, after }: MessageQuery,
): Promise<Page<Message>> {
  assertOwnPair(actor, threadId);
  const query = selectMessages(db)
    .where('threadId', '=', threadId)
    .limit(sql.lit(MESSAGE_PAGE_SIZE));

  if (after !== undefined) {
    const items = await query.where('sequence', '>', after).orderBy('sequence').execute();
    return {
      items,
      nextCursor: items.length < MESSAGE_PAGE_SIZE ? null : String(after + items.length),
    };
  }
  const olderMessages = cursor === undefined ? query : query.where('sequence', '<', cursor);
  const items = (await olderMessages.orderBy('sequence', 'desc').execute()).reverse();
  const oldestSequence = items[0]?.sequence ?? 1;
  return { items, nextCursor: oldestSequence > 1 ? String(oldestSequence) : null };
}
