import { toDailyWindow } from '@stylist/domain/salons/opening-hours';
import {
  combineDateAndTime,
  getJstDate,
  getJstTimeOfDay,
  getStartOfDay,
  type EpochMs,
  type IsoDate,
  type TimeOfDay,
} from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { countSlots, createSlotRange, roundUpToSlot } from '@stylist/domain/time/slots';
import type { GridDay } from '../seat-grid/grid-day';

const DEFAULT_SLOT_COUNT = 4;

/** Suggests an hour from the next open slot today, and from the opening time otherwise. */
export function suggestBlockRange({ date, windows }: GridDay, now: EpochMs): TimeRange {
  const nextSlot = roundUpToSlot(now);
  const nextWindow = windows.find(({ end }) => end > nextSlot);
  const start =
    nextWindow && date === getJstDate(now)
      ? Math.max(nextWindow.start, nextSlot)
      : (windows.at(-1)?.start ?? getStartOfDay(date));
  return createSlotRange(start, DEFAULT_SLOT_COUNT);
}

export function getEndTime(date: IsoDate, start: TimeOfDay, slots: number): TimeOfDay {
  const end = getJstTimeOfDay(createSlotRange(combineDateAndTime(date, start), slots).end);
  return end === '00:00' ? '24:00' : end;
}

/** An `end` before `start` means that time on the next day. */
export function countSlotsUntil(date: IsoDate, start: TimeOfDay, end: TimeOfDay): number {
  return countSlots(toDailyWindow(date, { open: start, close: end }));
}
