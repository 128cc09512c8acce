import type { NotificationKind } from '@stylist/domain/notifications/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Parties, Side } from '../../core/actor';
import type { Transaction } from '../../core/db/database';

interface NotificationEvent {
  kind: NotificationKind;
  /** The application, contract or booking that the event concerns. */
  subject: Parties & { id: string };
  /** `salon` means every staff member. */
  audience: Side | 'both';
  now: EpochMs;
}

/** Writes one notification per recipient in `tx`, so that a rollback notifies nobody. */
export async function notify(tx: Transaction, event: NotificationEvent): Promise<void> {
  const { kind, subject, audience, now } = event;
  await sql`
    insert into notifications (user_id, kind, salon_id, hairdresser_id, subject_id, created_at)
    select id, ${kind}, ${subject.salonId}, ${subject.hairdresserId}, ${subject.id}, ${toInstant(now)}
    from users
    where deleted_at is null
      and (id = ${audience === 'salon' ? null : subject.hairdresserId}
        or salon_id = ${audience === 'hairdresser' ? null : subject.salonId})
  `.execute(tx);
}
