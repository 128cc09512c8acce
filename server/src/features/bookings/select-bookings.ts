import {
  calculatePriceYen,
  getBookingCancelDeadline,
  getBookingStatus,
} from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import type { Parties } from '@stylist/domain/parties';
import { requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql, type Expression, type NotNull, type SelectQueryBuilder } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';

export type BookingRow = Omit<Booking, 'priceYen' | 'cancelDeadlineAt'>;

type BookingOnlyColumn = 'hairdresserId' | 'pricePerSlotYen' | 'cancelCutoffHours' | 'businessDate';

// The profile of a deleted hairdresser is erased, but the signed contract still has the name.
const HAIRDRESSER_NAME = sql<string>`coalesce(
  (select name from profiles where user_id = seat_times.hairdresser_id),
  (select signed_name from contracts where id = seat_times.contract_id))`;

/** `memo` is null except on the bookings of `viewerId`. */
export function selectBookings(
  db: Database,
  viewerId: string | Expression<string> | null = null,
): SelectQueryBuilder<DB, 'seatTimes', BookingRow> {
  return db
    .selectFrom('seatTimes')
    .select(['id', 'seatId', 'salonId', 'hairdresserId', 'status', 'startAt', 'endAt', 'slots'])
    .select(['pricePerSlotYen', 'cancelCutoffHours', 'businessDate', 'cancelReason'])
    .select(['version', 'seriesId', 'invoiceId', 'isCutoffWaived', 'staffAddedSlots'])
    .select([
      sql<string>`(select name from salons where id = seat_times.salon_id)`.as('salonName'),
      sql<string>`(select label from seats where id = seat_times.seat_id)`.as('seatLabel'),
      sql<string | null>`case when hairdresser_id = ${viewerId} then memo end`.as('memo'),
      HAIRDRESSER_NAME.as('hairdresserName'),
    ])
    .where('kind', '=', sql.lit('booking' as const))
    .$narrowType<Record<BookingOnlyColumn, NotNull>>();
}

/** Mutates `row`, because copying such wide rows takes a sixth of the time of a list request. */
export function toBooking(row: BookingRow, now: EpochMs): Booking {
  return Object.assign(row, {
    status: getBookingStatus(row, now),
    priceYen: calculatePriceYen(row.slots, row.pricePerSlotYen),
    cancelDeadlineAt: toInstant(getBookingCancelDeadline(Date.parse(row.startAt), row)),
  });
}

const selectOwnBooking = precompileQuery(
  (db, filter: Placeholders<Partial<Parties> & { id: string }>) =>
    selectBookings(db, filter.hairdresserId).where((eb) => eb.and(filter)),
);

export async function getBooking(
  db: Database,
  actor: PartyActor,
  bookingId: string,
  now: EpochMs,
): Promise<Booking> {
  const party = getPartyFilter(actor);
  const [row] = await selectOwnBooking(db, { id: bookingId, [party.column]: party.id });
  return toBooking(requireFound(row), now);
}
