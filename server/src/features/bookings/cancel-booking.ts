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

/**
 * Cancels those of `bookings` that are still confirmed, and notifies both sides of each. The caller
 * holds the locks of their seats.
 */
export async function cancelBookings(
  tx: Transaction,
  bookings: Pick<Booking, 'id'>[],
  reason: string | null,
  author: ChangeAuthor,
): Promise<void> {
  const { side, now } = author;
  const bookingIds = bookings.map(({ id }) => id);
  const cancelled = await tx
    .updateTable('seatTimes')
    .set({ status: `cancelled_by_${side}`, cancelReason: reason, remindAt: null })
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where(isAnyOf('id', bookingIds))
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
function listLaterRepeats(
  tx: Transaction,
  { seriesId, startAt }: Booking,
  now: EpochMs,
): Promise<Pick<Booking, 'id'>[]> {
  return tx
    .selectFrom('seatTimes')
    .select('id')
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
    const { salonId, seatId } = await getBooking(tx, actor, bookingId, now);
    // A repeat can be on any seat, and must not be moved or cancelled after it is listed.
    if (input.includeLaterRepeats) await lockAllSeats(tx, salonId);
    else await lockSeats(tx, [seatId]);

    const first = await lockChangeableBooking(tx, bookingId, input.version, now);
    const repeats = input.includeLaterRepeats ? await listLaterRepeats(tx, first, now) : [];
    const bookings = [first];
    for (const { id } of repeats) {
      bookings.push(await lockChangeableBooking(tx, id, undefined, now));
    }

    const isPastDeadline = bookings.some((booking) => hasCancelDeadlinePassed(booking, now));
    if (actor.role === 'hairdresser' && isPastDeadline) throw new Refusal('cancel_deadline_passed');
    if (actor.role === 'salon_staff' && !input.reason) {
      assertNoFieldErrors([{ field: 'reason', code: 'required' }]);
    }

    await cancelBookings(tx, bookings, input.reason ?? null, toChangeAuthor(actor, now));
    return getBooking(tx, actor, bookingId, now);
  });
}
