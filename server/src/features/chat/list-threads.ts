import type { Page } from '@stylist/domain/api';
import type { Thread, ThreadDetail } from '@stylist/domain/chat/schema';
import { toPhotoUrl } from '@stylist/domain/files/schema';
import { parsePairId, type Parties } from '@stylist/domain/parties';
import { requireFound } from '@stylist/domain/refusals';
import { sql, type Compilable, type Expression } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import { batchQuery } from '../../core/db/batch-query';
import type { Database } from '../../core/db/database';
import { PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { getContactStatus } from './thread-access';

type ThreadRow = Pick<
  Thread,
  'id' | keyof Parties | 'lastSequence' | 'lastMessageAt' | 'lastMessageText'
>;

const SALON_PHOTO_URL = sql<
  string | null
>`${sql.lit(toPhotoUrl('salon_photo', ''))} || salons.photo_ids[1]`;

/** Adds the names and the unread count of `userId` to the rows of `threadRows`. */
function describeThreads(
  db: Database,
  threadRows: Expression<ThreadRow>,
  userId: Expression<string>,
): Compilable<Thread> & Expression<Thread> {
  return db
    .selectFrom(sql<ThreadRow>`${threadRows}`.as('thread'))
    .innerJoin('salons', 'salons.id', 'thread.salonId')
    .select(['thread.id', 'thread.salonId', 'thread.hairdresserId', 'thread.lastMessageAt'])
    .select([
      'thread.lastSequence',
      'thread.lastMessageText',
      'salons.name as salonName',
      SALON_PHOTO_URL.as('salonPhotoUrl'),
      sql<string | null>`(select name from profiles where user_id = thread.hairdresser_id)`.as(
        'hairdresserName',
      ),
      sql<number>`thread.last_sequence - coalesce((
        select sequence from thread_reads where thread_id = thread.id and user_id = ${userId}), 0)`.as(
        'unreadCount',
      ),
    ])
    .orderBy('thread.lastMessageAt', 'desc')
    .orderBy('thread.id', 'desc');
}

const selectThreadPage = batchQuery(
  { userId: 'uuid', hairdresserId: 'uuid', salonId: 'uuid', cursor: 'text' },
  (
    db,
    {
      userId,
      salonId,
      hairdresserId,
      cursor,
    }: Placeholders<Partial<Parties> & { userId: string; cursor?: string }>,
  ) => {
    let rows = db
      .selectFrom('threads')
      .selectAll()
      .orderBy('lastMessageAt', 'desc')
      .orderBy('id', 'desc')
      .limit(sql.lit(PAGE_QUERY_LIMIT));
    if (salonId) rows = rows.where('salonId', '=', salonId);
    if (hairdresserId) rows = rows.where('hairdresserId', '=', hairdresserId);
    if (cursor) {
      rows = rows.where(
        sql`(last_message_at, id)`,
        '<',
        sql`(select last_message_at, id from threads where id = ${cursor})`,
      );
    }
    return describeThreads(db, rows, userId);
  },
);

const selectThread = precompileQuery(
  (
    db,
    {
      userId,
      threadId,
      salonId,
      hairdresserId,
    }: Placeholders<Parties & { userId: string; threadId: string }>,
  ) => {
    // The aggregates yield one row even if the pair has no thread yet.
    const row = sql<ThreadRow>`(
      select ${threadId}::text as id, ${salonId}::uuid as salon_id,
        ${hairdresserId}::uuid as hairdresser_id,
        coalesce(max(last_sequence), 0) as last_sequence, max(last_message_at) as last_message_at,
        max(last_message_text) as last_message_text
      from threads where id = ${threadId})`;
    return describeThreads(db, row, userId);
  },
);

export async function listThreads(
  db: Database,
  actor: PartyActor,
  cursor?: string,
): Promise<Page<Thread>> {
  const party = getPartyFilter(actor);
  return toPage(
    await selectThreadPage(db, { [party.column]: party.id, userId: actor.userId, cursor }),
  );
}

export async function getThread(
  db: Database,
  actor: PartyActor,
  threadId: string,
): Promise<ThreadDetail> {
  const contactStatus = await getContactStatus(db, actor, threadId);
  const [thread] = await selectThread(db, {
    ...parsePairId(threadId),
    threadId,
    userId: actor.userId,
  });
  return { ...requireFound(thread), contactStatus };
}
