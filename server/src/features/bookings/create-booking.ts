import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { createSlotRange } from '@stylist/domain/time/slots';
import { getOtherSide, type PartyActor } from '../../core/actor';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { assertExpectedTerms } from './assert-expected-terms';
import { toChangeAuthor } from './booking-history';
import { insertBooking } from './insert-booking';
import { lockRental } from './lock-rental';
import { getBooking } from './select-bookings';

function getRenterId(actor: PartyActor, { hairdresserId }: BookingInput): string {
  if (actor.role === 'hairdresser') return actor.userId;
  if (hairdresserId) return hairdresserId;
  throw new Refusal('validation_failed', {
    errors: [{ field: 'hairdresserId', code: 'required' }],
  });
}

export function createBooking(
  deps: Deps,
  actor: PartyActor,
  input: BookingInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Booking> {
  const { seatId, slots } = input;
  const range = createSlotRange(Date.parse(input.startAt), slots);
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const id = request.rowId;
    if (request.isRepeat) return getBooking(tx, actor, id, now);

    const hairdresserId = getRenterId(actor, input);
    const rental = await lockRental(tx, actor, { hairdresserId, seatId, range });
    const booking = await insertBooking(tx, rental, { id, range }, toChangeAuthor(actor, now));
    assertExpectedTerms(input, booking, { start: range.start, slots });
    await notify(tx, {
      kind: actor.role === 'hairdresser' ? 'booking_created' : 'booking_entered_by_salon',
      subject: booking,
      audience: getOtherSide(actor),
      now,
    });
    return booking;
  });
}
