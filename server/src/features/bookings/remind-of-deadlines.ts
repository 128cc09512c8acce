import type { BookingTerms } from '@stylist/domain/bookings/changes';
import { getBookingCancelDeadline, hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import { HOUR_MS, toInstant, type EpochMs, type Instant } from '@stylist/domain/time/jst';
import type { Job } from '../../core/jobs/job';
import { notify } from '../notifications/notify';
import { lockSeats } from '../salons/seats';
import { selectBookings, toBooking } from './select-bookings';

const REMINDER_LEAD_MS = 2 * HOUR_MS;

/** Returns null if that time has passed: the user has then just seen the deadline. */
export function getReminderTime(start: EpochMs, terms: BookingTerms, now: EpochMs): Instant | null {
  const reminderTime = getBookingCancelDeadline(start, terms) - REMINDER_LEAD_MS;
  return reminderTime > now ? toInstant(reminderTime) : null;
}

export const remindOfDeadlinesJob: Job = {
  name: 'remind_of_deadlines',
  cron: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const dueRows = await selectBookings(db).where('remindAt', '<=', toInstant(now)).execute();
    // One transaction per booking, so that no seat stays locked for the whole run.
    for (const row of dueRows) {
      await db.transaction().execute(async (tx) => {
        await lockSeats(tx, [row.seatId]);
        const { numUpdatedRows } = await tx
          .updateTable('seatTimes')
          .set({ remindAt: null })
          .where((eb) => eb.and({ id: row.id, version: row.version }))
          .where('remindAt', '<=', toInstant(now))
          .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n || hasCancelDeadlinePassed(toBooking(row, now), now)) return;
        await notify(tx, {
          kind: 'booking_deadline_near',
          subject: row,
          audience: 'hairdresser',
          now,
        });
      });
    }
  },
};
