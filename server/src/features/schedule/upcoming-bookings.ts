import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { Database } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { endsAfter } from '../bookings/seat-time-filters';
import { selectBookings, type BookingRow } from '../bookings/select-bookings';

type BookingTime = Pick<BookingRow, 'businessDate' | 'startAt' | 'endAt'>;

/** Lists the confirmed bookings of a salon, or of one of its seats, that have not ended. */
export async function listUpcomingBookings(
  db: Database,
  scope: { salonId: string; seatId?: string },
  now: EpochMs,
  matchesTime: (time: BookingTime) => boolean = () => true,
): Promise<BookingRow[]> {
  const upcoming = selectBookings(db)
    .where((eb) => eb.and({ ...scope, status: 'confirmed' }))
    .where(endsAfter(toInstant(now)));
  // An index covers the times, so only the matching rows are read from the table.
  const times = await db
    .selectFrom(upcoming.as('bookings'))
    .select(['id', 'businessDate', 'startAt', 'endAt'])
    .execute();
  const ids = times.filter(matchesTime).map(({ id }) => id);
  return upcoming.where(isAnyOf('id', ids)).orderBy('startAt').execute();
}
