import type { EpochMs, IsoDate } from '@stylist/domain/time/jst';
import { containsRange, overlapsRange, type TimeRange } from '@stylist/domain/time/ranges';

/** Something that occupies a seat. `taken` is time whose holder the user may not see. */
export interface GridEntry {
  id: string;
  kind: 'taken' | 'booking' | 'block';
  seatId: string;
  range: TimeRange;
  title: string;
  /** Replaces `title` in the accessible name, if `title` alone does not tell the state. */
  description?: string;
}

export interface GridSeat {
  id: string;
  label: string;
  entries: GridEntry[];
  /** The time that can be selected, sorted by start. */
  freeRanges: TimeRange[];
}

/** The input of `SeatGrid`. The picker and the schedule each build it from their own response. */
export interface GridDay {
  date: IsoDate;
  /** Midnight, or the closing time if that is later. A window may continue beyond it. */
  end: EpochMs;
  windows: TimeRange[];
  /** The range in which a selection may start. */
  allowedStarts: TimeRange;
  seats: GridSeat[];
}

/** Why a range of a seat is not free. */
export type Obstacle = 'taken' | 'closed' | 'too_soon' | 'seat_inactive';

export function findSeat(day: GridDay, seatId: string): GridSeat | undefined {
  return day.seats.find(({ id }) => id === seatId);
}

/** Returns null if all of `range` is free. `seat` is undefined if it is no longer in `day`. */
export function findObstacle(
  day: GridDay,
  seat: GridSeat | undefined,
  range: TimeRange,
): Obstacle | null {
  if (seat?.freeRanges.some((freeRange) => containsRange(freeRange, range))) return null;
  if (seat?.entries.some((entry) => overlapsRange(entry.range, range))) return 'taken';
  if (!day.windows.some((window) => containsRange(window, range))) return 'closed';
  return range.start < day.allowedStarts.start ? 'too_soon' : 'seat_inactive';
}
