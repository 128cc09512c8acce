import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { Database } from '../../core/db/database';
import { endsAfter } from '../bookings/seat-time-filters';
import { selectBookings, type BookingRow } from '../bookings/select-bookings';

/** Lists the confirmed bookings of a salon, or of one of its seats, that have not ended. */
export function listUpcomingBookings(
  db: Database,
  scope: { salonId: string; seatId?: string },
  now: EpochMs,
): Promise<BookingRow[]> {
  return selectBookings(db)
    .where((eb) => eb.and({ ...scope, status: 'confirmed' }))
    .where(endsAfter(toInstant(now)))
    .orderBy('startAt')
    .execute();
}
