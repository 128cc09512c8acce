import { describeNotification } from '@stylist/domain/notifications/describe-notification';
import { toInstant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Database } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Deps } from '../../core/deps';
import type { Job } from '../../core/jobs/job';
import type { PushMessage, PushTicket } from '../../core/push';
import { countUnreadNotifications } from './get-badges';
import { selectNotifications } from './list-notifications';

const IS_UNDELIVERED = sql<boolean>`not exists (
  select from push_deliveries
  where notification_id = notifications.id and push_token = devices.push_token)`;

async function buildMessages(db: Database, notificationIds: string[]): Promise<PushMessage[]> {
  const rows = await selectNotifications(db)
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('devices', 'devices.userId', 'users.id')
    .select(['devices.userId', 'pushToken', 'language'])
    .select((eb) => countUnreadNotifications(eb.ref('users.id')).as('badgeCount'))
    .where(isAnyOf('notifications.id', notificationIds))
    .where('pushEnabled', '=', true)
    .where('readAt', 'is', null)
    .where(IS_UNDELIVERED)
    .execute();
  return rows.map(({ pushToken, userId, language, badgeCount, ...notification }) => {
    const { title, body, path } = describeNotification(notification, language);
    return {
      pushToken,
      title,
      body,
      badgeCount,
      data: { notificationId: notification.id, userId, path },
    };
  });
}

async function recordTicket(
  { db, clock }: Deps,
  { pushToken, data }: PushMessage,
  ticket: PushTicket,
): Promise<void> {
  if (ticket.status === 'retryable') return;
  if (ticket.status === 'unregistered') {
    await db.deleteFrom('devices').where('pushToken', '=', pushToken).execute();
    return;
  }
  const receiptId = ticket.status === 'accepted' ? ticket.receiptId : null;
  // Selecting from `devices` inserts nothing if the user has signed out in the meantime.
  await sql`
    insert into push_deliveries (push_token, notification_id, receipt_id, sent_at)
    select push_token, ${data.notificationId}, ${receiptId}, ${toInstant(clock.now())}
    from devices where push_token = ${pushToken}
    on conflict do nothing`.execute(db);
}

export const sendPushJob: Job<{ notificationIds: string[] }> = {
  name: 'send_push',
  // About three hours of back-off. After that, the in-app list is the better way to learn of it.
  maxAttempts: 10,
  // Most jobs are of this kind. If the push service is slow, codes and PDFs must not queue behind them.
  priority: 1,
  async run(deps, { notificationIds }) {
    const messages = await buildMessages(deps.db, notificationIds);
    const tickets = await deps.push.send(messages);
    for (const [index, message] of messages.entries()) {
      await recordTicket(deps, message, tickets[index] ?? { status: 'retryable' });
    }
    const retryCount = tickets.filter(({ status }) => status === 'retryable').length;
    if (retryCount > 0)
      throw new Error(`${retryCount} of ${messages.length} push messages need a retry`);
  },
};
