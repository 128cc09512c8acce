import type { RepeatInput, RepeatOption } from '@stylist/domain/bookings/change-schema';
import {
  calculatePriceYen,
  getAllowedStartRange,
  getCancelDeadline,
  listWeeklyRepeats,
} from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { isInsideOpeningHours } from '@stylist/domain/salons/opening-hours';
import { DAY_MS, toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { serializeRange, type TimeRange } from '@stylist/domain/time/ranges';
import type { HairdresserActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { assertExpectedTerms } from './assert-expected-terms';
import { toChangeAuthor } from './booking-history';
import { insertBooking } from './insert-booking';
import { assertCanTakeTime, lockRental, type Rental } from './lock-rental';
import { occupiesRange } from './seat-time-filters';
import { getBooking, selectBookings, toBooking } from './select-bookings';

function lockRentalForRepeats(
  tx: Transaction,
  actor: HairdresserActor,
  booking: Booking,
  now: EpochMs,
): Promise<Rental> {
  const range = { start: now, end: getAllowedStartRange(now).end + DAY_MS };
  return lockRental(tx, actor, { hairdresserId: actor.userId, seatId: booking.seatId, range });
}

async function getRepeatStatus(
  tx: Transaction,
  { calendar, salonId, seatId, hairdresserId }: Rental,
  range: TimeRange,
): Promise<RepeatOption['status']> {
  const occupants = await tx
    .selectFrom('seatTimes')
    .select('hairdresserId')
    .where((eb) => eb.and({ salonId, seatId }))
    .where(occupiesRange(toInstant(range.start), toInstant(range.end)))
    .execute();
  if (occupants.some((occupant) => occupant.hairdresserId === hairdresserId)) return 'booked';
  if (!isInsideOpeningHours(calendar, range)) return 'closed';
  return occupants.length > 0 ? 'taken' : 'free';
}

export function previewRepeats(
  deps: Deps,
  actor: HairdresserActor,
  bookingId: string,
): Promise<RepeatOption[]> {
  return runTransaction(deps, actor, async (tx, now) => {
    const booking = await getBooking(tx, actor, bookingId, now);
    const rental = await lockRentalForRepeats(tx, actor, booking, now);
    assertCanTakeTime(rental);

    const options: RepeatOption[] = [];
    for (const range of listWeeklyRepeats(booking, now)) {
      options.push({
        ...serializeRange(range),
        status: await getRepeatStatus(tx, rental, range),
        priceYen: calculatePriceYen(booking.slots, rental.pricePerSlotYen),
        cancelDeadlineAt: toInstant(getCancelDeadline(range.start, rental.cancelCutoffHours)),
      });
    }
    return options;
  });
}

async function insertRepeats(
  tx: Transaction,
  actor: HairdresserActor,
  booking: Booking,
  input: RepeatInput,
  now: EpochMs,
): Promise<string[]> {
  const starts = new Set(input.startAts.map(Date.parse));
  const ranges = listWeeklyRepeats(booking, now).filter(({ start }) => starts.has(start));
  if (ranges.length < starts.size) {
    const detail = 'must be weekly repeats of the booking inside the booking window';
    throw new Refusal('validation_failed', {
      errors: [{ field: 'startAts', code: 'invalid', detail }],
    });
  }

  const rental = await lockRentalForRepeats(tx, actor, booking, now);
  const seriesId = booking.seriesId ?? booking.id;
  // `booking` was read before the lock, and may have moved to another seat or time since.
  await tx
    .updateTable('seatTimes')
    .set({ seriesId })
    .where((eb) => eb.and({ id: booking.id, version: booking.version }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('booking_changed'));

  const ids: string[] = [];
  for (const range of ranges) {
    const repeat = await insertBooking(tx, rental, { seriesId, range }, toChangeAuthor(actor, now));
    // The salon gets one notification for the whole series, which opens its first booking.
    if (ids.length === 0) {
      await notify(tx, { kind: 'booking_repeated', subject: repeat, audience: 'salon', now });
    }
    ids.push(repeat.id);
  }
  assertExpectedTerms(
    input,
    { ...rental, isCutoffWaived: false },
    { start: Math.min(...starts), slots: booking.slots * ids.length },
  );
  return ids;
}

export function repeatBooking(
  deps: Deps,
  actor: HairdresserActor,
  bookingId: string,
  input: RepeatInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Booking[]> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const booking = await getBooking(tx, actor, bookingId, now);
    const ids = await request.createRowsOnce(() => insertRepeats(tx, actor, booking, input, now));
    const rows = await selectBookings(tx).where(isAnyOf('id', ids)).orderBy('startAt').execute();
    return rows.map((row) => toBooking(row, now));
  });
}
