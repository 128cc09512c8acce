import type { SeatPatch } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import { toInstant } from '@stylist/domain/time/jst';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { enqueueWatchCheck } from '../bookings/notify-watchers';
import { endsAfter } from '../bookings/seat-time-filters';
import { selectBookings } from '../bookings/select-bookings';
import { lockSeat, saveSeat } from '../salons/seats';
import { resolveConflicts } from './resolve-conflicts';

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
      const conflicts = await selectBookings(tx)
        .where((eb) => eb.and({ salonId, seatId, status: 'confirmed' }))
        .where(endsAfter(toInstant(now)))
        .orderBy('startAt')
        .execute();
      await resolveConflicts(tx, actor, conflicts, cancelBookings, now);
    }
    await saveSeat(tx, seat);
    if (changes.active) await enqueueWatchCheck(tx, salonId);
    return seat;
  });
}
