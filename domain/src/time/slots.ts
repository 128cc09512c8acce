import { getJstTimeOfDay, MINUTE_MS, roundDownToDay, type EpochMs, type TimeOfDay } from './jst';
import type { TimeRange } from './ranges';

export const SLOT_MINUTES = 15;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
/** The maximum length of a booking or block: 24 hours. */
export const MAX_SLOTS = 96;

/** `00:00`, `00:15` and so on through `23:45`. */
export const SLOT_START_TIMES: TimeOfDay[] = Array.from({ length: MAX_SLOTS }, (_time, index) =>
  getJstTimeOfDay(roundDownToDay(0) + index * SLOT_MS),
);

// The JST offset is a whole number of slots, so slot boundaries in JST and UTC coincide.
export function isSlotBoundary(time: EpochMs): boolean {
  return time % SLOT_MS === 0;
}

export function roundUpToSlot(time: EpochMs): EpochMs {
  return Math.ceil(time / SLOT_MS) * SLOT_MS;
}

export function createSlotRange(start: EpochMs, slots: number): TimeRange {
  return { start, end: start + slots * SLOT_MS };
}

export function countSlots({ start, end }: TimeRange): number {
  return (end - start) / SLOT_MS;
}
