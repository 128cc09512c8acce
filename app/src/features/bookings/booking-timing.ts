import type { Booking } from '@stylist/domain/bookings/schema';
import {
  addDays,
  DAY_MS,
  getJstDate,
  getStartOfDay,
  getWeekday,
  MINUTE_MS,
  type EpochMs,
  type IsoDate,
} from '@stylist/domain/time/jst';
import { containsTime, parseRange } from '@stylist/domain/time/ranges';

const DAYS_PER_WEEK = 7;

type TimedBooking = Pick<Booking, 'status' | 'startAt' | 'endAt'>;

export interface Week {
  monday: IsoDate;
  /** 0 for the current week, 1 for the next and -1 for the previous one. */
  offset: number;
}

export function isInProgress(booking: TimedBooking, now: EpochMs): boolean {
  return booking.status === 'confirmed' && containsTime(parseRange(booking), now);
}

export function getRemainingMinutes(booking: TimedBooking, now: EpochMs): number {
  return Math.ceil((Date.parse(booking.endAt) - now) / MINUTE_MS);
}

function getMonday(time: EpochMs): IsoDate {
  const date = getJstDate(time);
  const daysSinceMonday = (getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the week that `booking` starts in a list, where bookings in progress belong to none. */
export function findWeekHeading(
  booking: TimedBooking,
  previousBooking: TimedBooking | undefined,
  now: EpochMs,
): Week | null {
  const monday = getMonday(Date.parse(booking.startAt));
  const continuesWeek =
    previousBooking &&
    !isInProgress(previousBooking, now) &&
    getMonday(Date.parse(previousBooking.startAt)) === monday;
  if (continuesWeek) return null;
  const dayCount = (getStartOfDay(monday) - getStartOfDay(getMonday(now))) / DAY_MS;
  return { monday, offset: dayCount / DAYS_PER_WEEK };
}
