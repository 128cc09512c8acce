import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import { parseRange } from '@stylist/domain/time/ranges';
import { sql } from 'kysely';
import type { Transaction } from '../../core/db/database';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { notify } from '../notifications/notify';
import { selectOpeningCalendar } from '../salons/salon-columns';
import { occupiesRange } from './seat-time-filters';

const WATCH_START = sql<string>`seat_watches.start_at`;
const WATCH_END = sql<string>`seat_watches.end_at`;

const IS_BOOKABLE_BY_WATCHER = sql<boolean>`
  (select active from seats where id = seat_watches.seat_id)
  and salons.suspended_at is null
  and exists (
    select from contracts
    where salon_id = seat_watches.salon_id and hairdresser_id = seat_watches.hairdresser_id
      and status = 'signed')
  and not exists (
    select from seat_times
    where salon_id = seat_watches.salon_id and seat_id = seat_watches.seat_id
      and ${occupiesRange(WATCH_START, WATCH_END)})`;

/** A job, because it must see the commits of concurrent cancellations that free one time together. */
export const notifyWatchersJob: Job<{ salonId: string }> = {
  name: 'notify_watchers',
  run: ({ db, clock }, { salonId }) =>
    db.transaction().execute(async (tx) => {
      const now = clock.now();
      const watches = await tx
        .selectFrom('seatWatches')
        .innerJoin('salons', 'salons.id', 'salonId')
        .selectAll('seatWatches')
        .select(selectOpeningCalendar(WATCH_START, WATCH_END).as('calendar'))
        .where('salonId', '=', salonId)
        .where(IS_BOOKABLE_BY_WATCHER)
        .orderBy('seatWatches.id')
        .forUpdate('seatWatches')
        .execute();
      for (const watch of watches) {
        if (findBookingTimeViolation(watch.calendar, parseRange(watch), now)) continue;
        await tx.deleteFrom('seatWatches').where('id', '=', watch.id).execute();
        await notify(tx, {
          kind: 'seat_freed',
          subject: { ...watch, id: watch.seatId },
          audience: 'hairdresser',
          now,
        });
      }
    }),
};

/** Call it whenever time may have become free at `salonId`. */
export async function enqueueWatchCheck(tx: Transaction, salonId: string): Promise<void> {
  const watch = await tx
    .selectFrom('seatWatches')
    .select('id')
    .where('salonId', '=', salonId)
    .limit(1)
    .executeTakeFirst();
  if (watch) await enqueueJob(tx, notifyWatchersJob, { salonId });
}
