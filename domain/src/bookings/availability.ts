import { getDayRange, getOpenWindows, type OpeningCalendar } from '../salons/opening-hours';
import {
  combineDateAndTime,
  DAY_MS,
  getStartOfDay,
  type EpochMs,
  type IsoDate,
  type TimeOfDay,
} from '../time/jst';
import { overlapsRange, subtractRanges, type TimeRange } from '../time/ranges';
import { countSlots, createSlotRange, MAX_SLOTS, SLOT_MS } from '../time/slots';
import { getAllowedStartRange } from './rules';

const NEAREST_RANGE_COUNT = 3;

/** Returns the time that bookings of `slots` slots can cover when they start inside `starts`. */
function getCoveredRange(starts: TimeRange, slots: number): TimeRange {
  return { start: starts.start, end: starts.end + (slots - 1) * SLOT_MS };
}

/**
 * Returns the open windows in the grid of `date`. A window that is still open when the day ends
 * continues for as long as the longest booking that starts on `date`.
 */
export function getGridWindows(calendar: OpeningCalendar, date: IsoDate): TimeRange[] {
  const day = getDayRange(calendar, date);
  return getOpenWindows(calendar, getCoveredRange(day, MAX_SLOTS)).filter(
    (window) => window.start < day.end,
  );
}

/** Returns the time on one seat that is open, not taken, and not earlier than the lead time. */
export function getFreeRanges(
  windows: readonly TimeRange[],
  taken: readonly TimeRange[],
  now: EpochMs,
): TimeRange[] {
  return subtractRanges(windows, [...taken, { start: 0, end: getAllowedStartRange(now).start }]);
}

export interface TimeFilter {
  date: IsoDate;
  /** Omitted to accept any start on `date`. */
  start?: TimeOfDay;
  slots: number;
}

/** Returns a range that contains every booking matching `filter`, whatever the opening hours. */
export function getFilterBounds({ date, start, slots }: TimeFilter): TimeRange {
  if (start) return createSlotRange(combineDateAndTime(date, start), slots);
  // The day's window can open just before midnight and last almost 24 hours.
  const startOfDay = getStartOfDay(date);
  return getCoveredRange({ start: startOfDay, end: startOfDay + 2 * DAY_MS }, slots);
}

/** False if no salon could match `filter`, because its time is too soon or too far ahead. */
export function isInsideBookingWindow({ date, start }: TimeFilter, now: EpochMs): boolean {
  const possibleStarts = getFilterBounds({ date, start, slots: 1 });
  return overlapsRange(possibleStarts, getAllowedStartRange(now));
}

export interface SeatMatch<Seat> {
  seat: Seat;
  range: TimeRange;
}

/** Returns the earliest bookable range that matches `filter`, on the first seat that has it. */
export function findBookableRange<Seat extends { taken: readonly TimeRange[] }>(
  calendar: OpeningCalendar,
  seats: readonly Seat[],
  { date, start, slots }: TimeFilter,
  now: EpochMs,
): SeatMatch<Seat> | null {
  const starts = start ? getFilterBounds({ date, start, slots: 1 }) : getDayRange(calendar, date);
  const windows = getOpenWindows(calendar, getCoveredRange(starts, slots));

  let match = null;
  let startLimit = getAllowedStartRange(now).end;
  for (const seat of seats) {
    const freeRange = getFreeRanges(windows, seat.taken, now).find(
      (range) => countSlots(range) >= slots,
    );
    if (freeRange && freeRange.start < startLimit) {
      match = { seat, range: createSlotRange(freeRange.start, slots) };
      startLimit = freeRange.start;
    }
  }
  return match;
}

/** Returns the bookable ranges in `bounds` that are as long as `target` and start closest to it. */
export function findNearestRanges<Seat extends { taken: readonly TimeRange[] }>(
  calendar: OpeningCalendar,
  seats: readonly Seat[],
  { target, bounds }: { target: TimeRange; bounds: TimeRange },
  now: EpochMs,
): SeatMatch<Seat>[] {
  const slots = countSlots(target);
  const windows = getOpenWindows(calendar, bounds);
  const matchesByStart = new Map<EpochMs, SeatMatch<Seat>>();
  for (const seat of seats) {
    for (const free of getFreeRanges(windows, seat.taken, now)) {
      const start = Math.min(Math.max(target.start, free.start), free.end - slots * SLOT_MS);
      const isBookable = start >= free.start && start < getAllowedStartRange(now).end;
      if (isBookable && !matchesByStart.has(start)) {
        matchesByStart.set(start, { seat, range: createSlotRange(start, slots) });
      }
    }
  }

  const getDistance = ({ range }: SeatMatch<Seat>): number => Math.abs(range.start - target.start);
  return [...matchesByStart.values()]
    .sort((left, right) => getDistance(left) - getDistance(right))
    .slice(0, NEAREST_RANGE_COUNT)
    .sort((left, right) => left.range.start - right.range.start);
}
