import { hasCancelDeadlinePassed, isCancelledStatus } from '@stylist/domain/bookings/rules';
import type { Booking, CancelInput } from '@stylist/domain/bookings/schema';
import type { Side } from '@stylist/domain/parties';
import { assertNoFieldErrors, Refusal, requireFound } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import { getPartyFilter, getSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { getBooking, selectBookings, toBooking } from './select-bookings';

interface Cancellation {
  side: Side;
  reason: string | null;
  now: EpochMs;
}

/** Cancels those of `bookingIds` that are still confirmed, and notifies both sides of each. */
export async function cancelBookings(
  tx: Transaction,
  bookingIds: string[],
  { side, reason, now }: Cancellation,
): Promise<void> {
  const cancelled = await tx
    .updateTable('seatTimes')
    .set({ status: `cancelled_by_${side}`, cancelReason: reason })
    .where(isAnyOf('id', bookingIds))
    .where('status', '=', 'confirmed')
    .returning(['id', 'salonId', 'hairdresserId'])
    .$narrowType<{ hairdresserId: string }>()
    .execute();
  for (const subject of cancelled) {
    await notify(tx, { kind: `booking_cancelled_by_${side}`, subject, audience: 'both', now });
  }
}

export function cancelBooking(
  deps: Deps,
  actor: PartyActor,
  bookingId: string,
  input: CancelInput,
): Promise<Booking> {
  const side = getSide(actor);
  const party = getPartyFilter(actor);
  return runTransaction(deps, actor, async (tx, now) => {
    const row = await selectBookings(tx)
      .where('id', '=', bookingId)
      .where(party.column, '=', party.id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const booking = toBooking(requireFound(row), now);
    if (isCancelledStatus(booking.status)) throw new Refusal('booking_already_cancelled');
    if (side === 'hairdresser' && hasCancelDeadlinePassed(booking, now)) {
      throw new Refusal('cancel_deadline_passed');
    }
    if (side === 'salon' && !input.reason)
      assertNoFieldErrors([{ field: 'reason', code: 'required' }]);

    await cancelBookings(tx, [bookingId], { side, reason: input.reason ?? null, now });
    return getBooking(tx, actor, bookingId, now);
  });
}
