import type { Side } from '../parties';
import { getBusinessDate, type OpeningCalendar } from '../salons/opening-hours';
import type { EpochMs } from '../time/jst';
import { containsRange, parseRange, type TimeRange } from '../time/ranges';
import { countSlots } from '../time/slots';
import {
  findBookingTimeViolation,
  findHoursViolation,
  getAllowedStartRange,
  hasCancelDeadlinePassed,
  type BookingTimeViolation,
} from './rules';
import type { Booking } from './schema';

export interface SeatRange {
  seatId: string;
  range: TimeRange;
}

export type BookingChange = 'unchanged' | 'extended' | 'shortened' | 'moved';

export function classifyChange(booking: Booking, { seatId, range }: SeatRange): BookingChange {
  const current = parseRange(booking);
  if (seatId !== booking.seatId) return 'moved';
  if (range.start === current.start && range.end === current.end) return 'unchanged';
  if (containsRange(current, range)) return 'shortened';
  return range.start === current.start ? 'extended' : 'moved';
}

export interface ChangeContext {
  side: Side;
  calendar: OpeningCalendar;
  now: EpochMs;
}

/** Checks every rule on the time of a change, apart from overlap with taken time. */
export function findChangeViolation(
  booking: Booking,
  target: SeatRange,
  { side, calendar, now }: ChangeContext,
): BookingTimeViolation | 'booking_ended' | 'cancel_deadline_passed' | null {
  const change = classifyChange(booking, target);
  if (change === 'extended') {
    const addedRange = { start: Date.parse(booking.endAt), end: target.range.end };
    if (side === 'hairdresser' && now >= addedRange.start) return 'booking_ended';
    return findHoursViolation(calendar, addedRange, now, side);
  }
  if (side === 'hairdresser' && hasCancelDeadlinePassed(booking, now))
    return 'cancel_deadline_passed';
  if (change === 'moved') return findBookingTimeViolation(calendar, target.range, now, side);
  // Shortening can delay the start, so alternating it with extending could leave the window.
  return target.range.start >= getAllowedStartRange(now).end ? 'start_too_far' : null;
}

/** What a salon offers at present. */
export interface SalonConditions {
  calendar: OpeningCalendar;
  pricePerSlotYen: number;
  cancelCutoffHours: number;
}

/** What a booking freezes. */
export type BookingTerms = Pick<
  Booking,
  'pricePerSlotYen' | 'cancelCutoffHours' | 'businessDate' | 'isCutoffWaived' | 'staffAddedSlots'
>;

export function getNewBookingTerms(
  conditions: SalonConditions,
  range: TimeRange,
  side: Side,
): BookingTerms {
  return {
    pricePerSlotYen: conditions.pricePerSlotYen,
    cancelCutoffHours: conditions.cancelCutoffHours,
    businessDate: getBusinessDate(conditions.calendar, range.start),
    isCutoffWaived: side === 'salon',
    staffAddedSlots: side === 'salon' ? countSlots(range) : 0,
  };
}

/** Only a new start on another business date takes the salon's current price and cutoff. */
export function getChangedBookingTerms(
  booking: Booking,
  target: SeatRange,
  conditions: SalonConditions,
  side: Side,
): BookingTerms {
  const hasNewStart = target.range.start !== Date.parse(booking.startAt);
  const onlyEndsEarlier = !hasNewStart && classifyChange(booking, target) === 'shortened';
  const newTerms = getNewBookingTerms(conditions, target.range, side);
  const { pricePerSlotYen, cancelCutoffHours, businessDate } =
    hasNewStart && newTerms.businessDate !== booking.businessDate ? newTerms : booking;

  const slots = countSlots(target.range);
  const staffAddedSlots = booking.staffAddedSlots + (side === 'salon' ? slots - booking.slots : 0);
  return {
    pricePerSlotYen,
    cancelCutoffHours,
    businessDate,
    // Otherwise the hairdresser could hold time of their own choice and cancel it at the start.
    isCutoffWaived: side === 'salon' || (booking.isCutoffWaived && onlyEndsEarlier),
    staffAddedSlots: Math.min(Math.max(staffAddedSlots, 0), slots),
  };
}
