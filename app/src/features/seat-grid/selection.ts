import type { SeatTimeInput } from '@stylist/domain/bookings/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { countSlots, createSlotRange, MAX_SLOTS } from '@stylist/domain/time/slots';
import { findObstacle, findSeat, type GridDay, type Obstacle } from './grid-day';

export interface Selection {
  seatId: string;
  range: TimeRange;
}

export type ExtensionLimit = 'stopped_at_taken' | 'stopped_at_closing' | 'stopped_at_max_length';

export interface SelectionState {
  selection: Selection | null;
  /** Why the last action selected less than it asked for; otherwise null. */
  limit: ExtensionLimit | Obstacle | 'too_far' | null;
}

export type SelectionAction =
  | { type: 'tap'; seatId: string; time: EpochMs }
  /** Keeps the length of the selection, or without one selects `defaultSlots` slots. */
  | { type: 'move'; seatId: string; time: EpochMs; defaultSlots: number }
  | { type: 'resize'; slots: number }
  | { type: 'replace'; selection: Selection | null };

export const EMPTY_SELECTION_STATE: SelectionState = { selection: null, limit: null };

export function toSeatTimeInput({ seatId, range }: Selection): SeatTimeInput {
  return { seatId, startAt: toInstant(range.start), slots: countSlots(range) };
}

export function findSelectionObstacle(day: GridDay, { seatId, range }: Selection): Obstacle | null {
  return findObstacle(day, findSeat(day, seatId), range);
}

/** Selects the slot at `time`, or keeps `current` if a selection cannot start there. */
function startSelection(
  day: GridDay,
  current: Selection | null,
  seatId: string,
  time: EpochMs,
): SelectionState {
  const selection = { seatId, range: createSlotRange(time, 1) };
  const limit = time >= day.allowedStarts.end ? 'too_far' : findSelectionObstacle(day, selection);
  return { selection: limit ? current : selection, limit };
}

function findExtensionLimit(day: GridDay, extended: Selection): ExtensionLimit | null {
  if (countSlots(extended.range) > MAX_SLOTS) return 'stopped_at_max_length';
  const obstacle = findSelectionObstacle(day, extended);
  if (!obstacle) return null;
  return obstacle === 'taken' ? 'stopped_at_taken' : 'stopped_at_closing';
}

/** Returns the longest selection of 1 to `requestedSlots` slots that has the same start. */
function resizeSelection(
  day: GridDay,
  { seatId, range }: Selection,
  requestedSlots: number,
): SelectionState {
  let selection = { seatId, range: createSlotRange(range.start, 1) };
  for (let slots = 2; slots <= requestedSlots; slots++) {
    const extended = { seatId, range: createSlotRange(range.start, slots) };
    const limit = findExtensionLimit(day, extended);
    if (limit) return { selection, limit };
    selection = extended;
  }
  return { selection, limit: null };
}

function applyTap(
  day: GridDay,
  { selection, limit }: SelectionState,
  seatId: string,
  time: EpochMs,
): SelectionState {
  const restarted = startSelection(day, selection, seatId, time);
  if (selection?.seatId !== seatId || time < selection.range.start) return restarted;

  const requestedSlots = countSlots({ start: selection.range.start, end: time }) + 1;
  const resized = resizeSelection(day, selection, requestedSlots);
  // A second tap beyond a limit starts again, or free time behind the limit would be unreachable.
  const isLimitRepeated = resized.limit !== null && resized.limit === limit;
  return isLimitRepeated && !restarted.limit ? restarted : resized;
}

function applyMove(
  day: GridDay,
  current: Selection | null,
  { seatId, time, defaultSlots }: Extract<SelectionAction, { type: 'move' }>,
): SelectionState {
  const restarted = startSelection(day, current, seatId, time);
  if (restarted.limit || !restarted.selection) return restarted;
  const slots = current ? countSlots(current.range) : defaultSlots;
  return resizeSelection(day, restarted.selection, slots);
}

/** A selection that is no longer free in `day` is discarded before `action` is applied. */
export function reduceSelection(
  day: GridDay,
  previousState: SelectionState,
  action: SelectionAction,
): SelectionState {
  const isOutdated = previousState.selection && findSelectionObstacle(day, previousState.selection);
  const state = isOutdated ? EMPTY_SELECTION_STATE : previousState;
  switch (action.type) {
    case 'tap':
      return applyTap(day, state, action.seatId, action.time);
    case 'move':
      return applyMove(day, state.selection, action);
    case 'resize':
      return state.selection ? resizeSelection(day, state.selection, action.slots) : state;
    case 'replace':
      return { selection: action.selection, limit: null };
  }
}
