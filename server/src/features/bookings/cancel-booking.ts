import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { Booking, CancelInput } from '@stylist/domain/bookings/schema';
import { assertNoFieldErrors, Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { NotNull } from 'kysely';
import type { PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { lockAllSeats, lockSeats } from '../salons/seats';
import { recordBookingEvents, toChangeAuthor, type ChangeAuthor } from './booking-history';
import { lockChangeableBooking } from './lock-booking';
import { enqueueWatchCheck } from './notify-watchers';
import { getBooking } from './select-bookings';

interface BookingReference {
  id: string;
  seatId: string;
}

/** Cancels those of `bookings` that are still confirmed, and notifies both sides of each. */
export async function cancelBookings(
  tx: Transaction,
  bookings: BookingReference[],
  reason: string | null,
  author: ChangeAuthor,
): Promise<void> {
  const { side, now } = author;
  await lockSeats(
    tx,
    bookings.map(({ seatId }) => seatId),
  );
  const cancelled = await tx
    .updateTable('seatTimes')
    .set({ status: `cancelled_by_${side}`, cancelReason: reason, remindAt: null })
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where(
      isAnyOf(
        'id',
        bookings.map(({ id }) => id),
      ),
    )
    .where('status', '=', 'confirmed')
    .returning(['id', 'salonId', 'hairdresserId', 'startAt', 'endAt'])
    .$narrowType<{ hairdresserId: NotNull }>()
    .execute();

  await recordBookingEvents(
    tx,
    cancelled.map(({ id }) => id),
    'cancelled',
    author,
  );
  for (const subject of cancelled) {
    await notify(tx, { kind: `booking_cancelled_by_${side}`, subject, audience: 'both', now });
  }
  for (const salonId of new Set(cancelled.map((booking) => booking.salonId)))
    await enqueueWatchCheck(tx, salonId);
}

/** Omits repeats that have started, because cancelling them would remove used time from the bill. */
async function lockLaterRepeats(
  tx: Transaction,
  { salonId, seriesId, startAt }: Booking,
  now: EpochMs,
): Promise<BookingReference[]> {
  // A repeat can be on any seat, and must not be moved or cancelled after it is listed.
  await lockAllSeats(tx, salonId);
  return tx
    .selectFrom('seatTimes')
    .select(['id', 'seatId'])
    .where('seriesId', '=', seriesId)
    .where('status', '=', 'confirmed')
    .where('startAt', '>', startAt)
    .where('startAt', '>', toInstant(now))
    .execute();
}

export function cancelBooking(
  deps: Deps,
  actor: PartyActor,
  bookingId: string,
  input: CancelInput,
): Promise<Booking> {
  return runTransaction(deps, actor, async (tx, now) => {
    const first = await getBooking(tx, actor, bookingId, now);
    const bookings = [
      first,
      ...(input.includeLaterRepeats ? await lockLaterRepeats(tx, first, now) : []),
    ];

    await lockSeats(
      tx,
      bookings.map(({ seatId }) => seatId),
    );
    for (const { id } of bookings) {
      const booking = await lockChangeableBooking(
        tx,
        id,
        id === bookingId ? input.version : undefined,
        now,
      );
      if (actor.role === 'hairdresser' && hasCancelDeadlinePassed(booking, now)) {
        throw new Refusal('cancel_deadline_passed');
      }
    }
    if (actor.role === 'salon_staff' && !input.reason) {
      assertNoFieldErrors([{ field: 'reason', code: 'required' }]);
    }

    await cancelBookings(tx, bookings, input.reason ?? null, toChangeAuthor(actor, now));
    return getBooking(tx, actor, bookingId, now);
  });
}
