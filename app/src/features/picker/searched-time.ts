import type { TimeFilter } from '@stylist/domain/bookings/availability';
import { getLastBookableDate } from '@stylist/domain/bookings/rules';
import type { SeatTimeInput } from '@stylist/domain/bookings/schema';
import {
  combineDateAndTime,
  getJstDate,
  getJstTimeOfDay,
  type EpochMs,
  type IsoDate,
} from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import { IsoDateField, SlotCount, StartTimeField } from '@stylist/domain/validation/time-fields';
import { type } from 'arktype';
import type { GridDay } from '../seat-grid/grid-day';
import { findSelectionObstacle, type Selection } from '../seat-grid/selection';

/** The time, and the preferred seat, for which the picker was opened. */
export type SearchedTime = Partial<TimeFilter & { seatId: string }>;

export function toSearchedTime({ seatId, startAt, slots }: SeatTimeInput): SearchedTime {
  const start = Date.parse(startAt);
  return { date: getJstDate(start), start: getJstTimeOfDay(start), slots, seatId };
}

/** Returns null unless the date, the start and the length were all searched for. */
export function getSearchedRange({ date, start, slots }: SearchedTime): TimeRange | null {
  return date && start && slots ? createSlotRange(combineDateAndTime(date, start), slots) : null;
}

function discardErrors<Value>(result: Value | type.errors): Value | undefined {
  return result instanceof type.errors ? undefined : result;
}

/** Reads the route's parameters. An invalid one is ignored, since a link can hold anything. */
export function parseSearchedTime(
  params: Partial<Record<keyof SearchedTime, unknown>>,
): SearchedTime {
  return {
    date: discardErrors(IsoDateField(params.date)),
    start: discardErrors(StartTimeField(params.start)),
    slots: discardErrors(SlotCount(Number(params.slots))),
    seatId: discardErrors(type.string(params.seatId)),
  };
}

/** Returns the bookable date nearest to `date`, or today if `date` is undefined. */
export function clampToBookableDate(date: IsoDate | undefined, now: EpochMs): IsoDate {
  const today = getJstDate(now);
  const lastDate = getLastBookableDate(now);
  if (date === undefined || date < today) return today;
  return date > lastDate ? lastDate : date;
}

/** Lists the start of every free range that begins on `day`, earliest first. */
function listFreeStarts(day: GridDay): EpochMs[] {
  return day.seats
    .flatMap(({ freeRanges }) => freeRanges.map(({ start }) => start))
    .filter((start) => start < Math.min(day.end, day.allowedStarts.end))
    .sort((left, right) => left - right);
}

/** Selects the searched time on `seatId`, or else on any seat. A length alone starts earliest. */
export function findSearchedSelection(
  day: GridDay,
  { date, start, slots, seatId }: SearchedTime,
): Selection | null {
  if (date !== day.date || (start === undefined && slots === undefined)) return null;
  const starts = start ? [combineDateAndTime(date, start)] : listFreeStarts(day);
  const candidates = starts.flatMap((time) =>
    day.seats.map(({ id }) => ({ seatId: id, range: createSlotRange(time, slots ?? 1) })),
  );
  const freeCandidates = candidates.filter((candidate) => !findSelectionObstacle(day, candidate));
  return (
    freeCandidates.find((candidate) => candidate.seatId === seatId) ?? freeCandidates[0] ?? null
  );
}

/** Returns the time at which the grid opens: the searched time, or else the first free slot. */
export function getInitialTime(day: GridDay, { start }: SearchedTime): EpochMs {
  if (start) return Math.max(combineDateAndTime(day.date, start), day.allowedStarts.start);
  return listFreeStarts(day)[0] ?? day.allowedStarts.start;
}
