import { getStartOfDay, HOUR_MS, type EpochMs } from '@stylist/domain/time/jst';
import { mergeRanges, overlapsRange, type TimeRange } from '@stylist/domain/time/ranges';
import { createSlotRange, SLOT_MS } from '@stylist/domain/time/slots';
import type { GridDay } from './grid-day';

/** How much of a window that continues past the end of the day is shown ahead of the selection. */
const LOOKAHEAD_MS = 2 * HOUR_MS;

/** One slot, or a whole closed period between two slots. Both have the same height. */
export interface GridRow extends TimeRange {
  index: number;
  kind: 'slot' | 'gap';
}

/** Row or column indexes from `first` through `last`. */
export interface IndexSpan {
  first: number;
  last: number;
}

function clipRanges(ranges: TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .filter((range) => overlapsRange(range, bounds))
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }));
}

/** Lists the rows for the open windows and for every entry outside them. */
export function buildRows(day: GridDay, selectionEnd: EpochMs = day.end): GridRow[] {
  const start = getStartOfDay(day.date);
  const entryRanges = day.seats.flatMap(({ entries }) => entries.map(({ range }) => range));
  const shownRanges = mergeRanges([
    ...clipRanges(day.windows, { start, end: Math.max(day.end, selectionEnd) + LOOKAHEAD_MS }),
    ...clipRanges(entryRanges, { start, end: day.end }),
  ]);

  const rows: GridRow[] = [];
  for (const range of shownRanges) {
    const previousRow = rows.at(-1);
    if (previousRow) {
      rows.push({ index: rows.length, kind: 'gap', start: previousRow.end, end: range.start });
    }
    for (let time = range.start; time < range.end; time += SLOT_MS) {
      rows.push({ index: rows.length, kind: 'slot', ...createSlotRange(time, 1) });
    }
  }
  return rows;
}

/** Returns the first slot row that ends after `time`, or the last row if there is none. */
export function findRowIndex(rows: GridRow[], time: EpochMs): number {
  return rows.find(({ kind, end }) => kind === 'slot' && end > time)?.index ?? rows.length - 1;
}

/** Returns the rows that `range` covers. `range` must overlap at least one slot row. */
export function getRowSpan(rows: GridRow[], { start, end }: TimeRange): IndexSpan {
  return { first: findRowIndex(rows, start), last: findRowIndex(rows, end - SLOT_MS) };
}
