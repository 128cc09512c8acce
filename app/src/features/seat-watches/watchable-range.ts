import { overlapsRange, type TimeRange } from '@stylist/domain/time/ranges';
import { createSlotRange, MAX_SLOTS } from '@stylist/domain/time/slots';
import type { GridDay } from '../seat-grid/grid-day';

/** Returns the first part of `taken` that could be booked if it were free, or null if none could. */
export function findWatchableRange(day: GridDay, taken: TimeRange): TimeRange | null {
  const upcoming = { start: Math.max(taken.start, day.allowedStarts.start), end: taken.end };
  const openWindow = day.windows.find((range) => overlapsRange(range, upcoming));
  if (!openWindow) return null;
  const start = Math.max(upcoming.start, openWindow.start);
  const end = Math.min(upcoming.end, openWindow.end, createSlotRange(start, MAX_SLOTS).end);
  return start < end && start < day.allowedStarts.end ? { start, end } : null;
}

/** A watch fires only when all of its time is free, so it starts as narrow as the search allows. */
export function getInitialWatchRange(watchable: TimeRange, searched: TimeRange | null): TimeRange {
  if (!searched || !overlapsRange(watchable, searched)) return watchable;
  return {
    start: Math.max(watchable.start, searched.start),
    end: Math.min(watchable.end, searched.end),
  };
}
