import type { SeatPatch } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { enqueueWatchCheck } from '../bookings/notify-watchers';
import { lockSeat, saveSeat } from '../salons/seats';
import { resolveConflicts } from './resolve-conflicts';
import { listUpcomingBookings } from './upcoming-bookings';

/** Belongs to this feature because deactivating a seat can cancel its bookings. */
export function updateSeat(
  deps: Deps,
  actor: SalonActor,
  seatId: string,
  { cancelBookings, ...changes }: SeatPatch,
): Promise<Seat> {
  const { salonId } = actor;
  return runTransaction(deps, actor, async (tx, now) => {
    const seat = { ...(await lockSeat(tx, salonId, seatId)), ...changes };
    if (changes.active === false) {
      const conflicts = await listUpcomingBookings(tx, { salonId, seatId }, now);
      await resolveConflicts(tx, actor, conflicts, cancelBookings, now);
    }
    await saveSeat(tx, seat);
    if (changes.active) await enqueueWatchCheck(tx, salonId);
    return seat;
  });
}
