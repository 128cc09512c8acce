import {
  NOTIFICATION_TYPES,
  type SubjectType,
} from '@stylist/domain/notifications/notification-types';
import type { NotificationKind } from '@stylist/domain/notifications/schema';
import type { Parties, Side } from '@stylist/domain/parties';
import type { Topic } from '@stylist/domain/realtime/topics';
import { toInstant, type EpochMs, type Instant } from '@stylist/domain/time/jst';
import type { InstantRange } from '@stylist/domain/time/ranges';
import { expressionBuilder, sql } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { enqueueJob } from '../../core/jobs/job';
import {
  buildPublishCall,
  createChangeEvent,
  createPayload,
  getPartyChannels,
  type RealtimeEvent,
} from '../../core/realtime/publish';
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
  /** Published before the events that refresh the screens. */
  realtimeEvents?: RealtimeEvent[];
}

interface NotificationValues extends Parties {
  kind: NotificationKind;
  subjectId: string;
  startAt: Instant | null;
  endAt: Instant | null;
  createdAt: Instant;
  recipientId?: string;
  recipientSalonId?: string;
  payload: string;
}

const insertAndPublish = precompileQuery((_db, values: Placeholders<NotificationValues>) => {
  const { kind, salonId, hairdresserId, subjectId, startAt, endAt, createdAt } = values;
  const isRecipient = expressionBuilder<DB, 'users'>().or({
    id: values.recipientId,
    salonId: values.recipientSalonId,
  });
  return sql<{ pushableIds: string[] }>`
    with inserted as (
      insert into notifications
        (user_id, kind, salon_id, hairdresser_id, subject_id, start_at, end_at, created_at)
      select id, ${kind}, ${salonId}, ${hairdresserId}, ${subjectId}, ${startAt}, ${endAt},
        ${createdAt}
      from users where deleted_at is null and ${isRecipient}
      returning id, exists (select from devices where user_id = notifications.user_id) as has_device)
    select array(select id from inserted where has_device) as pushable_ids,
      ${buildPublishCall(values.payload)}`;
});

function listChangeEvents({ kind, subject }: NotificationEvent): RealtimeEvent[] {
  const topic = TOPICS_BY_SUBJECT[NOTIFICATION_TYPES[kind].subject];
  const partyEvent = createChangeEvent(getPartyChannels(subject), topic, 'notifications');
  return topic === 'bookings'
    ? [partyEvent, createChangeEvent([`watchers:${subject.salonId}`], 'availability')]
    : [partyEvent];
}

/**
 * Notifies `audience` in the app and by push, and refreshes the open screens of both parties.
 * Everything is written in `tx`, so a rollback sends nothing and a crash loses nothing.
 */
export async function notify(tx: Transaction, event: NotificationEvent): Promise<void> {
  const { kind, subject, audience, now, realtimeEvents = [] } = event;
  const { salonId, hairdresserId, startAt = null, endAt = null } = subject;
  const rows = await insertAndPublish(tx, {
    kind,
    salonId,
    hairdresserId,
    subjectId: subject.id,
    startAt,
    endAt,
    createdAt: toInstant(now),
    recipientId: audience === 'salon' ? undefined : hairdresserId,
    recipientSalonId: audience === 'hairdresser' ? undefined : salonId,
    payload: await createPayload(tx, [...realtimeEvents, ...listChangeEvents(event)]),
  });
  const notificationIds = rows.flatMap((row) => row.pushableIds);
  if (notificationIds.length > 0) await enqueueJob(tx, sendPushJob, { notificationIds });
}
