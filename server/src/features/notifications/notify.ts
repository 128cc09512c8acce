import {
  NOTIFICATION_TYPES,
  type SubjectType,
} from '@stylist/domain/notifications/notification-types';
import type { NotificationKind } from '@stylist/domain/notifications/schema';
import type { Parties, Side } from '@stylist/domain/parties';
import type { Topic } from '@stylist/domain/realtime/topics';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { InstantRange } from '@stylist/domain/time/ranges';
import { sql } from 'kysely';
import type { Transaction } from '../../core/db/database';
import { enqueueJob } from '../../core/jobs/job';
import { createChangeEvent, getPartyChannels, publishEvents } from '../../core/realtime/publish';
import { sendPushJob } from './send-push';

const TOPICS_BY_SUBJECT: Record<SubjectType, Topic> = {
  application: 'applications',
  interview: 'applications',
  contract: 'applications',
  booking: 'bookings',
  seat: 'bookings',
  invoice: 'billing',
  message: 'threads',
};

interface NotificationEvent {
  kind: NotificationKind;
  subject: Parties & Partial<InstantRange> & { id: string };
  /** `salon` means every staff member. */
  audience: Side | 'both';
  now: EpochMs;
}

/**
 * Notifies `audience` in the app and by push, and refreshes the open screens of both parties.
 * Everything is written in `tx`, so a rollback sends nothing and a crash loses nothing.
 */
export async function notify(
  tx: Transaction,
  { kind, subject, audience, now }: NotificationEvent,
): Promise<void> {
  const { salonId, hairdresserId, startAt = null, endAt = null } = subject;
  const { rows } = await sql<{ id: string; hasDevice: boolean }>`
    insert into notifications
      (user_id, kind, salon_id, hairdresser_id, subject_id, start_at, end_at, created_at)
    select id, ${kind}, ${salonId}, ${hairdresserId}, ${subject.id}, ${startAt}, ${endAt},
      ${toInstant(now)}
    from users
    where deleted_at is null
      and (id = ${audience === 'salon' ? null : hairdresserId}
        or salon_id = ${audience === 'hairdresser' ? null : salonId})
    returning id, exists (select from devices where user_id = notifications.user_id) as has_device
  `.execute(tx);

  const notificationIds = rows.filter((row) => row.hasDevice).map((row) => row.id);
  if (notificationIds.length > 0) await enqueueJob(tx, sendPushJob, { notificationIds });

  const topic = TOPICS_BY_SUBJECT[NOTIFICATION_TYPES[kind].subject];
  const events = [createChangeEvent(getPartyChannels(subject), topic, 'notifications')];
  if (topic === 'bookings') events.push(createChangeEvent([`watchers:${salonId}`], 'availability'));
  await publishEvents(tx, ...events);
}
