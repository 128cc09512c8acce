import { getNewBookingTerms } from '@stylist/domain/bookings/changes';
import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import { serializeRange, type TimeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import { getOtherSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { createOnce, type IdempotencyKey } from '../../core/db/idempotency';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { assertExpectedTerms } from './assert-expected-terms';
import { recordBookingEvents, toChangeAuthor, type ChangeAuthor } from './booking-history';
import { claimSeatTime } from './claim-seat-time';
import { assertCanTakeTime, lockRental, type Rental } from './lock-rental';
import { getReminderTime } from './remind-of-deadlines';
import { getBooking } from './select-bookings';

/** Checks the rules for a new booking, stores it and returns its id. */
export async function insertBooking(
  tx: Transaction,
  rental: Rental,
  range: TimeRange,
  author: ChangeAuthor,
  seriesId: string | null = null,
): Promise<string> {
  const { salonId, seatId, hairdresserId, contractId } = rental;
  const { side, now } = author;
  assertCanTakeTime(rental);
  const violation = findBookingTimeViolation(rental.calendar, range, now, side);
  if (violation) throw new Refusal(violation);

  const terms = getNewBookingTerms(rental, range, side);
  const id = await claimSeatTime(tx, {
    ...terms,
    ...serializeRange(range),
    kind: 'booking',
    salonId,
    seatId,
    hairdresserId,
    contractId,
    seriesId,
    remindAt: getReminderTime(range.start, terms, now),
    createdAt: toInstant(now),
  });
  await recordBookingEvents(tx, [id], 'created', author);
  return id;
}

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
  return runTransaction(deps, actor, async (tx, now) => {
    const [bookingId] = await createOnce(tx, idempotencyKey, async () => {
      const hairdresserId = getRenterId(actor, input);
      const rental = await lockRental(tx, actor, { hairdresserId, seatId, range });
      const author = toChangeAuthor(actor, now);
      const id = await insertBooking(tx, rental, range, author);
      const terms = getNewBookingTerms(rental, range, author.side);
      assertExpectedTerms(input, terms, { start: range.start, slots });
      await notify(tx, {
        kind: actor.role === 'hairdresser' ? 'booking_created' : 'booking_entered_by_salon',
        subject: { ...rental, ...serializeRange(range), id },
        audience: getOtherSide(actor),
        now,
      });
      return [id];
    });
    return getBooking(tx, actor, bookingId, now);
  });
}
