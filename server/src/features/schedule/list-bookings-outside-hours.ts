import type { Booking } from '@stylist/domain/bookings/schema';
import { isInsideOpeningHours } from '@stylist/domain/salons/opening-hours';
import { DAY_MS, toInstant } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import type { SalonActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { assertOwnSalon } from '../../core/http/access';
import { toBooking } from '../bookings/select-bookings';
import { selectOpeningCalendar } from '../salons/salon-columns';
import { listUpcomingBookings } from './upcoming-bookings';

/** Lists the upcoming bookings that were left outside the opening hours when those changed. */
export async function listBookingsOutsideHours(
  { db, clock }: Deps,
  actor: SalonActor,
  salonId: string,
): Promise<Booking[]> {
  assertOwnSalon(actor, salonId);
  const now = clock.now();
  const { calendar } = await db
    .selectFrom('salons')
    .select(selectOpeningCalendar(toInstant(now - DAY_MS), 'infinity').as('calendar'))
    .where('id', '=', salonId)
    .executeTakeFirstOrThrow();
  const rows = await listUpcomingBookings(
    db,
    { salonId },
    now,
    (time) => !isInsideOpeningHours(calendar, parseRange(time)),
  );
  return rows.map((row) => toBooking(row, now));
}
