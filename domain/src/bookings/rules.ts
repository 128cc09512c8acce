import type { Side } from '../parties';
import { isInsideOpeningHours, type OpeningCalendar } from '../salons/opening-hours';
import {
  addDays,
  DAY_MS,
  getJstDate,
  HOUR_MS,
  MINUTE_MS,
  roundDownToDay,
  type EpochMs,
  type IsoDate,
} from '../time/jst';
import type { TimeRange } from '../time/ranges';
import { createSlotRange, roundUpToSlot } from '../time/slots';
import type { Booking, BookingStatus } from './schema';

const LEAD_TIME_MS = 15 * MINUTE_MS;
const MAX_DAYS_AHEAD = 60;
const MAX_DAYS_BACK_FOR_STAFF = 60;
const WEEK_MS = 7 * DAY_MS;

export function getLastBookableDate(now: EpochMs): IsoDate {
  return addDays(getJstDate(now), MAX_DAYS_AHEAD);
}

/** Returns the range in which a booking made at `now` may start. */
export function getAllowedStartRange(now: EpochMs): TimeRange {
  return {
    start: roundUpToSlot(now + LEAD_TIME_MS),
    end: roundDownToDay(now) + (MAX_DAYS_AHEAD + 1) * DAY_MS,
  };
}

export function getEarliestStaffStart(now: EpochMs): EpochMs {
  return roundDownToDay(now) - MAX_DAYS_BACK_FOR_STAFF * DAY_MS;
}

export type BookingTimeViolation =
  'start_too_old' | 'start_too_soon' | 'start_too_far' | 'outside_opening_hours';

/** Staff may record slots outside the hours once they have begun, such as an overrun past closing. */
export function findHoursViolation(
  calendar: OpeningCalendar,
  range: TimeRange,
  now: EpochMs,
  side: Side,
): 'outside_opening_hours' | null {
  const start = side === 'salon' ? Math.max(range.start, roundUpToSlot(now)) : range.start;
  return start >= range.end || isInsideOpeningHours(calendar, { start, end: range.end })
    ? null
    : 'outside_opening_hours';
}

/** Checks every rule on the time of a new booking, apart from overlap with taken time. */
export function findBookingTimeViolation(
  calendar: OpeningCalendar,
  range: TimeRange,
  now: EpochMs,
  side: Side = 'hairdresser',
): BookingTimeViolation | null {
  const allowedStarts = getAllowedStartRange(now);
  if (side === 'hairdresser' && range.start < allowedStarts.start) return 'start_too_soon';
  if (range.start < getEarliestStaffStart(now)) return 'start_too_old';
  if (range.start >= allowedStarts.end) return 'start_too_far';
  return findHoursViolation(calendar, range, now, side);
}

/** Lists the same time in each later week in which a booking may start. */
export function listWeeklyRepeats(
  { startAt, slots }: Pick<Booking, 'startAt' | 'slots'>,
  now: EpochMs,
): TimeRange[] {
  const allowedStarts = getAllowedStartRange(now);
  const ranges: TimeRange[] = [];
  for (let start = Date.parse(startAt) + WEEK_MS; start < allowedStarts.end; start += WEEK_MS) {
    if (start >= allowedStarts.start) ranges.push(createSlotRange(start, slots));
  }
  return ranges;
}

export function calculatePriceYen(slots: number, pricePerSlotYen: number): number {
  return slots * pricePerSlotYen;
}

/** Returns the last instant, inclusive, at which the hairdresser may cancel. */
export function getCancelDeadline(start: EpochMs, cancelCutoffHours: number): EpochMs {
  return start - cancelCutoffHours * HOUR_MS;
}

export function getBookingCancelDeadline(
  start: EpochMs,
  terms: Pick<Booking, 'cancelCutoffHours' | 'isCutoffWaived'>,
): EpochMs {
  return terms.isCutoffWaived ? start : getCancelDeadline(start, terms.cancelCutoffHours);
}

export function hasCancelDeadlinePassed(
  booking: Pick<Booking, 'cancelDeadlineAt'>,
  now: EpochMs,
): boolean {
  return now > Date.parse(booking.cancelDeadlineAt);
}

/** `completed` is derived from `now` and never stored. */
export function getBookingStatus(
  { status, endAt }: Pick<Booking, 'status' | 'endAt'>,
  now: EpochMs,
): BookingStatus {
  return status === 'confirmed' && Date.parse(endAt) <= now ? 'completed' : status;
}

export function isCancelledStatus(status: BookingStatus): boolean {
  return status === 'cancelled_by_hairdresser' || status === 'cancelled_by_salon';
}
