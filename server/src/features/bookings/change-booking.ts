import type { BookingPatch } from '@stylist/domain/bookings/change-schema';
import {
  classifyChange,
  findChangeViolation,
  getChangedBookingTerms,
} from '@stylist/domain/bookings/changes';
import type { Booking } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import { getOtherSide, getSide, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { assertExpectedTerms } from './assert-expected-terms';
import { recordBookingEvents, toChangeAuthor } from './booking-history';
import { updateSeatTime } from './claim-seat-time';
import { lockChangeableBooking } from './lock-booking';
import { assertCanTakeTime, lockRental } from './lock-rental';
import { enqueueWatchCheck } from './notify-watchers';
import { getReminderTime } from './remind-of-deadlines';
import { getBooking } from './select-bookings';

async function applyPatch(
  tx: Transaction,
  actor: PartyActor,
  bookingId: string,
  patch: BookingPatch,
  now: EpochMs,
): Promise<void> {
  const side = getSide(actor);
  const unlocked = await getBooking(tx, actor, bookingId, now);
  // `version` defaults to the one just read, which the omitted fields were taken from.
  const { seatId, startAt, slots, version } = { ...unlocked, ...patch };
  const target = { seatId, range: createSlotRange(Date.parse(startAt), slots) };

  const rental = await lockRental(tx, actor, {
    ...target,
    hairdresserId: unlocked.hairdresserId,
    previousSeatId: unlocked.seatId,
  });
  if (rental.salonId !== unlocked.salonId) throw new Refusal('not_found');
  const booking = await lockChangeableBooking(tx, bookingId, version, now);

  const change = classifyChange(booking, target);
  if (change === 'unchanged') return;
  if (change !== 'shortened') assertCanTakeTime(rental);
  const violation = findChangeViolation(booking, target, { side, calendar: rental.calendar, now });
  if (violation) throw new Refusal(violation);
  const terms = getChangedBookingTerms(booking, target, rental, side);
  assertExpectedTerms(patch, terms, { start: target.range.start, slots });

  const instants = serializeRange(target.range);
  const remindAt = getReminderTime(target.range.start, terms, now);
  await updateSeatTime(tx, bookingId, {
    ...terms,
    ...instants,
    seatId,
    remindAt,
    version: version + 1,
  });
  await recordBookingEvents(tx, [bookingId], change, toChangeAuthor(actor, now));
  await notify(tx, {
    kind: `booking_${change}`,
    subject: { ...booking, ...instants },
    audience: getOtherSide(actor),
    now,
  });
  if (change !== 'extended') await enqueueWatchCheck(tx, booking.salonId);
}

/** Extends, shortens or moves a booking. A refusal leaves it as it was. */
export function changeBooking(
  deps: Deps,
  actor: PartyActor,
  bookingId: string,
  patch: BookingPatch,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Booking> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    if (!request.isRepeat) await applyPatch(tx, actor, bookingId, patch, now);
    return getBooking(tx, actor, bookingId, now);
  });
}
