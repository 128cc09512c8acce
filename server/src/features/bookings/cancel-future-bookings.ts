import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { PartyFilter } from '../../core/actor';
import type { Database, Transaction } from '../../core/db/database';
import { lockSeats } from '../salons/seats';
import { cancelBookings } from './cancel-booking';

// One stored reason is shown to both parties, whose languages can differ.
const REASONS = {
  hairdresser: 'アカウントが利用できなくなったため / The account is no longer available',
  salon: 'サロンが利用できなくなったため / The salon is no longer available',
};

/** Lists the confirmed bookings of `party` that have not started. */
export function listFutureBookings(
  db: Database,
  party: PartyFilter,
  now: EpochMs,
): Promise<{ id: string; seatId: string }[]> {
  return db
    .selectFrom('seatTimes')
    .select(['id', 'seatId'])
    .where(party.column, '=', party.id)
    .where((eb) => eb.and({ kind: 'booking', status: 'confirmed' }))
    .where('startAt', '>', toInstant(now))
    .execute();
}

/** For a hairdresser or salon that is being deleted or suspended. The cutoff does not apply. */
export async function cancelFutureBookings(
  tx: Transaction,
  party: PartyFilter,
  now: EpochMs,
): Promise<void> {
  // Waits for bookings in progress, which hold a share lock on their contract.
  await tx
    .selectFrom('contracts')
    .select('id')
    .where(party.column, '=', party.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const bookings = await listFutureBookings(tx, party, now);
  const seatIds = bookings.map(({ seatId }) => seatId);
  await lockSeats(tx, seatIds);

  const side = party.column === 'salonId' ? 'salon' : 'hairdresser';
  await cancelBookings(tx, bookings, REASONS[side], { side, userId: null, now });
}
