import type { BookingEvent } from '@stylist/domain/bookings/change-schema';
import type { Side } from '@stylist/domain/parties';
import { toInstant, type EpochMs, type Instant } from '@stylist/domain/time/jst';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { getSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';
import { getBooking } from './select-bookings';

/** Who changes a booking, and when. */
export interface ChangeAuthor {
  side: Side;
  /** Null if the change follows from a deletion or suspension. */
  userId: string | null;
  now: EpochMs;
}

export function toChangeAuthor(actor: PartyActor, now: EpochMs): ChangeAuthor {
  return { side: getSide(actor), userId: actor.userId, now };
}

export interface EventValues {
  side: Side;
  actorId: string | null;
  createdAt: Instant;
}

/** Records the current state of the rows of `seat_times` that match `condition`. */
export function buildEventInsert(
  condition: Expression<SqlBool>,
  kind: BookingEvent['kind'],
  { side, actorId, createdAt }: EventValues | Placeholders<EventValues>,
): RawBuilder<never> {
  return sql`
    insert into booking_events
      (booking_id, version, kind, side, actor_id, seat_id, start_at, end_at, price_yen, created_at)
    select id, version, ${kind}, ${side}, ${actorId}, seat_id, start_at, end_at,
      slots * price_per_slot_yen, ${createdAt}
    from seat_times where ${condition}`;
}

/** Records the current state of `bookingIds`. Call it after the write. */
export async function recordBookingEvents(
  tx: Transaction,
  bookingIds: string[],
  kind: BookingEvent['kind'],
  { side, userId, now }: ChangeAuthor,
): Promise<void> {
  const values = { side, actorId: userId, createdAt: toInstant(now) };
  await buildEventInsert(isAnyOf('id', bookingIds), kind, values).execute(tx);
}

export async function listBookingEvents(
  { db, clock }: Deps,
  actor: PartyActor,
  bookingId: string,
): Promise<BookingEvent[]> {
  const booking = await getBooking(db, actor, bookingId, clock.now());
  return db
    .selectFrom('bookingEvents')
    .innerJoin('seats', 'seats.id', 'seatId')
    .leftJoin('users', 'users.id', 'actorId')
    .selectAll('bookingEvents')
    .select(['label as seatLabel', 'displayName as staffName'])
    .where('bookingId', '=', booking.id)
    .orderBy('version')
    .execute();
}
