import { toInstant, type EpochMs, type Instant } from './jst';

/** A half-open interval: `start` is included and `end` is excluded. */
export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}

/** The serialized form of a `TimeRange`. */
export interface InstantRange {
  startAt: Instant;
  endAt: Instant;
}

export function parseRange({ startAt, endAt }: InstantRange): TimeRange {
  return { start: Date.parse(startAt), end: Date.parse(endAt) };
}

export function serializeRange({ start, end }: TimeRange): InstantRange {
  return { startAt: toInstant(start), endAt: toInstant(end) };
}

export function overlapsRange(left: TimeRange, right: TimeRange): boolean {
  return left.start < right.end && right.start < left.end;
}

export function containsRange(outer: TimeRange, inner: TimeRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function containsTime(range: TimeRange, time: EpochMs): boolean {
  return range.start <= time && time < range.end;
}

/** Sorts `ranges` by start and joins those that overlap or are adjacent. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { start, end } of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** Returns the parts of `ranges` that no range in `excluded` covers, sorted by start. */
export function subtractRanges(
  ranges: readonly TimeRange[],
  excluded: readonly TimeRange[],
): TimeRange[] {
  const exclusions = mergeRanges(excluded);
  const remaining: TimeRange[] = [];
  for (const range of mergeRanges(ranges)) {
    let start = range.start;
    for (const exclusion of exclusions.filter((other) => overlapsRange(range, other))) {
      if (start < exclusion.start) remaining.push({ start, end: exclusion.start });
      start = exclusion.end;
    }
    if (start < range.end) remaining.push({ start, end: range.end });
  }
  return remaining;
}
