import type { Page } from '@stylist/domain/api';
import type { Notification, NotificationQuery } from '@stylist/domain/notifications/schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';

const COUNTERPART_NAME = sql<string | null>`
  case when notifications.user_id = notifications.hairdresser_id
    then (select name from salons where id = notifications.salon_id)
    else (select name from profiles where user_id = notifications.hairdresser_id)
  end`;

// Short enough to keep a push notification below its limit of 4,096 bytes.
const MESSAGE_PREVIEW = sql<string | null>`
  case when notifications.kind = 'message_received'
    then (select left(text, 120) from messages where id = notifications.subject_id)
  end`;

export function selectNotifications(
  db: Database,
): SelectQueryBuilder<DB, 'notifications', Notification & { sortOrder: number }> {
  return db
    .selectFrom('notifications')
    .selectAll('notifications')
    .select([COUNTERPART_NAME.as('counterpartName'), MESSAGE_PREVIEW.as('messagePreview')]);
}

export async function listNotifications(
  db: Database,
  actor: Actor,
  { cursor }: NotificationQuery,
): Promise<Page<Notification>> {
  let query = selectNotifications(db)
    .where('userId', '=', actor.userId)
    .orderBy('sortOrder', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor) query = query.where('sortOrder', '<', Number(cursor));
  // The cursor is not an id, because a new message deletes the notification of the previous one.
  return toPage(await query.execute(), ({ sortOrder }) => String(sortOrder));
}
