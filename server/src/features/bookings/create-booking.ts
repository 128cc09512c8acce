import { calculatePriceYen, findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { getBusinessDate } from '@stylist/domain/salons/opening-hours';
import { toInstant } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import type { HairdresserActor } from '../../core/actor';
import { createOnce, type IdempotencyKey } from '../../core/db/idempotency';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { claimSeatTime } from './claim-seat-time';
import { lockRental } from './lock-rental';
import { getBooking } from './select-bookings';

export function createBooking(
  deps: Deps,
  actor: HairdresserActor,
  input: BookingInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Booking> {
  const range = createSlotRange(Date.parse(input.startAt), input.slots);
  return runTransaction(deps, actor, async (tx, now) => {
    const [bookingId] = await createOnce(tx, idempotencyKey, async () => {
      const { calendar, ...rental } = await lockRental(tx, actor.userId, input.seatId);
      const violation = findBookingTimeViolation(calendar, range, now);
      if (violation) throw new Refusal(violation);
      const currentPriceYen = calculatePriceYen(input.slots, rental.pricePerSlotYen);
      if ((input.expectedPriceYen ?? currentPriceYen) !== currentPriceYen) {
        throw new Refusal('price_changed', { currentPriceYen });
      }

      const id = await claimSeatTime(tx, {
        ...rental,
        ...serializeRange(range),
        kind: 'booking',
        businessDate: getBusinessDate(calendar, range.start),
        createdAt: toInstant(now),
      });
      await notify(tx, {
        kind: 'booking_created',
        subject: { ...rental, id },
        audience: 'salon',
        now,
      });
      return [id];
    });
    return getBooking(tx, actor, bookingId, now);
  });
}
