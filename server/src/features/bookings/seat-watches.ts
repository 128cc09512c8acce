import type { SeatWatch } from '@stylist/domain/bookings/change-schema';
import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { SeatTimeInput } from '@stylist/domain/bookings/schema';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import type { HairdresserActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { assertCanTakeTime, lockRental } from './lock-rental';
import { enqueueWatchCheck } from './notify-watchers';

const MAX_WATCHES = 30;

export function listSeatWatches(
  db: Database,
  actor: HairdresserActor,
  now: EpochMs,
): Promise<SeatWatch[]> {
  return db
    .selectFrom('seatWatches')
    .innerJoin('seats', 'seats.id', 'seatId')
    .innerJoin('salons', 'salons.id', 'seats.salonId')
    .selectAll('seatWatches')
    .select(['label as seatLabel', 'name as salonName'])
    .where('hairdresserId', '=', actor.userId)
    .where('startAt', '>', toInstant(now))
    .orderBy('startAt')
    .execute();
}

/** Asks for one notification when all of the time is free. Repeating it returns the same watch. */
export function createSeatWatch(
  deps: Deps,
  actor: HairdresserActor,
  { seatId, startAt, slots }: SeatTimeInput,
): Promise<SeatWatch> {
  const hairdresserId = actor.userId;
  const range = createSlotRange(Date.parse(startAt), slots);
  return runTransaction(deps, actor, async (tx, now) => {
    const rental = await lockRental(tx, actor, { hairdresserId, seatId, range });
    assertCanTakeTime(rental);
    const violation = findBookingTimeViolation(rental.calendar, range, now);
    if (violation) throw new Refusal(violation);

    const { id } = await tx
      .insertInto('seatWatches')
      .values({ ...serializeRange(range), hairdresserId, seatId, salonId: rental.salonId })
      .onConflict((conflict) => conflict.constraint('seat_watches_time').doUpdateSet({ seatId }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const watches = await listSeatWatches(tx, actor, now);
    if (watches.length > MAX_WATCHES) throw new Refusal('watch_limit_reached');
    // The time may have become free since the user's screen was loaded.
    await enqueueWatchCheck(tx, rental.salonId);
    return requireFound(watches.find((watch) => watch.id === id));
  });
}

export function removeSeatWatch(
  deps: Deps,
  actor: HairdresserActor,
  watchId: string,
): Promise<void> {
  return runTransaction(deps, actor, async (tx) => {
    await tx
      .deleteFrom('seatWatches')
      .where((eb) => eb.and({ id: watchId, hairdresserId: actor.userId }))
      .returning('id')
      .executeTakeFirst()
      .then(requireFound);
  });
}
