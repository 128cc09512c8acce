import { assertNoFieldErrors } from '@stylist/domain/refusals';
import type { DateRangeInput, ExceptionInput } from '@stylist/domain/salons/exception-schema';
import {
  getDailyWindow,
  overlapsNextDay,
  type OpeningCalendar,
} from '@stylist/domain/salons/opening-hours';
import {
  addDays,
  DAY_MS,
  getStartOfDay,
  listDates,
  type EpochMs,
  type IsoDate,
} from '@stylist/domain/time/jst';
import { overlapsRange, parseRange } from '@stylist/domain/time/ranges';
import { sql } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { assertOwnSalon } from '../../core/http/access';
import { enqueueWatchCheck } from '../bookings/notify-watchers';
import type { BookingRow } from '../bookings/select-bookings';
import { getOpeningCalendar } from '../salons/get-salon';
import { lockSalon } from '../salons/lock-salon';
import { publishSalonChange } from '../salons/publish-salon-change';
import { lockAllSeats } from '../salons/seats';
import { resolveConflicts } from './resolve-conflicts';
import { listUpcomingBookings } from './upcoming-bookings';

/** Lists the upcoming bookings that belong to one of `dates` or run into its opening hours. */
function listBookingsOnDates(
  tx: Transaction,
  salonId: string,
  calendar: OpeningCalendar,
  dates: IsoDate[],
  now: EpochMs,
): Promise<BookingRow[]> {
  const windows = dates.flatMap((date) => getDailyWindow(calendar, date) ?? []);
  return listUpcomingBookings(
    tx,
    { salonId },
    now,
    (booking) =>
      dates.includes(booking.businessDate) ||
      windows.some((window) => overlapsRange(window, parseRange(booking))),
  );
}

/** Closing a booked date needs `cancelBookings`. Other hours leave the bookings outside them valid. */
export function setExceptions(
  deps: Deps,
  actor: SalonActor,
  salonId: string,
  { firstDate, lastDate, hours, cancelBookings }: ExceptionInput,
): Promise<void> {
  const dates = listDates(firstDate, lastDate);
  return runTransaction(deps, actor, async (tx, now) => {
    assertOwnSalon(actor, salonId);
    await lockSalon(tx, salonId);
    await lockAllSeats(tx, salonId);
    const calendar = await getOpeningCalendar(tx, salonId, {
      start: getStartOfDay(firstDate),
      end: getStartOfDay(lastDate) + DAY_MS,
    });

    if (hours) {
      const exceptions = dates.map((date) => ({ date, hours }));
      const changed = { ...calendar, exceptions: [...exceptions, ...(calendar.exceptions ?? [])] };
      if ([addDays(firstDate, -1), ...dates].some((date) => overlapsNextDay(changed, date))) {
        assertNoFieldErrors([{ field: 'hours.close', code: 'hours_overlap' }]);
      }
    } else {
      const conflicts = await listBookingsOnDates(tx, salonId, calendar, dates, now);
      await resolveConflicts(tx, actor, conflicts, cancelBookings, now);
    }

    await tx
      .insertInto('salonExceptions')
      .columns(['salonId', 'date', 'hours'])
      .expression(sql`select ${salonId}, unnest(${dates}::date[]), ${hours}`)
      .onConflict((conflict) => conflict.columns(['salonId', 'date']).doUpdateSet({ hours }))
      .execute();
    await enqueueWatchCheck(tx, salonId);
    await publishSalonChange(tx, salonId);
  });
}

/** Restores the weekly hours on the dates of the range. */
export function removeExceptions(
  deps: Deps,
  actor: SalonActor,
  salonId: string,
  { firstDate, lastDate }: DateRangeInput,
): Promise<void> {
  return runTransaction(deps, actor, async (tx) => {
    assertOwnSalon(actor, salonId);
    await lockSalon(tx, salonId);
    await tx
      .deleteFrom('salonExceptions')
      .where('salonId', '=', salonId)
      .where((eb) => eb.between('date', firstDate, lastDate))
      .execute();
    await enqueueWatchCheck(tx, salonId);
    await publishSalonChange(tx, salonId);
  });
}
