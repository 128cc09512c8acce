import type { Badges } from '@stylist/domain/notifications/schema';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';

/** Stops at 100, because a salon that never opens the list accumulates one per booking. */
export function countUnreadNotifications(userId: string | Expression<string>): RawBuilder<number> {
  return sql`(
    select count(*) from (
      select from notifications where user_id = ${userId} and read_at is null limit 100
    ) as unread)`;
}

export function getBadges(db: Database, { role, userId, salonId }: Actor): Promise<Badges> {
  const isParty =
    role === 'hairdresser' ? sql`hairdresser_id = ${userId}` : sql`salon_id = ${salonId}`;
  // A literal, because a prepared plan cannot match a parameter to a partial index.
  const pendingStatus = sql.lit(role === 'hairdresser' ? 'offered' : 'sent');
  return db
    .selectNoFrom([
      countUnreadNotifications(userId).as('unreadNotificationCount'),
      sql<number>`(
        select coalesce(sum(last_sequence - coalesce(thread_reads.sequence, 0)), 0)
        from threads
        left join thread_reads on thread_id = threads.id and user_id = ${userId}
        where ${isParty})`.as('unreadMessageCount'),
      sql<number>`(
        select count(*) from applications
        where ${isParty} and status = ${pendingStatus})`.as('pendingApplicationCount'),
    ])
    .executeTakeFirstOrThrow();
}
