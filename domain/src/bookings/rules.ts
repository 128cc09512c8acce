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
import { roundUpToSlot } from '../time/slots';
import type { Booking, BookingStatus } from './schema';

const LEAD_TIME_MS = 15 * MINUTE_MS;
export const MAX_DAYS_AHEAD = 60;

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

export type BookingTimeViolation = 'start_too_soon' | 'start_too_far' | 'outside_opening_hours';

/** Checks every rule on the time of a new booking, apart from overlap with taken time. */
export function findBookingTimeViolation(
  calendar: OpeningCalendar,
  range: TimeRange,
  now: EpochMs,
): BookingTimeViolation | null {
  const allowedStarts = getAllowedStartRange(now);
  if (range.start < allowedStarts.start) return 'start_too_soon';
  if (range.start >= allowedStarts.end) return 'start_too_far';
  return isInsideOpeningHours(calendar, range) ? null : 'outside_opening_hours';
}

export function calculatePriceYen(slots: number, pricePerSlotYen: number): number {
  return slots * pricePerSlotYen;
}

/** Returns the last instant, inclusive, at which the hairdresser may cancel. */
export function getCancelDeadline(start: EpochMs, cancelCutoffHours: number): EpochMs {
  return start - cancelCutoffHours * HOUR_MS;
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
