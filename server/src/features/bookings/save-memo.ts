import type { Booking } from '@stylist/domain/bookings/schema';
import type { HairdresserActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { lockAllSeats } from '../salons/seats';
import { getBooking } from './select-bookings';

/** The version and the history are unchanged, so the salon cannot tell that a memo exists. */
export function saveMemo(
  deps: Deps,
  actor: HairdresserActor,
  bookingId: string,
  text: string,
): Promise<Booking> {
  const memo = text === '' ? null : text;
  return runTransaction(deps, actor, async (tx, now) => {
    const booking = await getBooking(tx, actor, bookingId, now);
    // A concurrent move can change the booking's seat.
    await lockAllSeats(tx, booking.salonId);
    await tx.updateTable('seatTimes').set({ memo }).where('id', '=', bookingId).execute();
    await publishEvents(tx, createChangeEvent([`user:${actor.userId}`], 'bookings'));
    return { ...booking, memo };
  });
}
