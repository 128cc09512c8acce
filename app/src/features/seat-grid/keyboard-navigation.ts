import { containsTime } from '@stylist/domain/time/ranges';
import type { GridSeat } from './grid-day';
import type { CellPosition } from './grid-layout';
import { getRowSpan, type GridRow, type IndexSpan } from './grid-rows';

/** Returns the rows of the element at `position`. An entry is one element over all its rows. */
function getElementSpan(seats: GridSeat[], rows: GridRow[], position: CellPosition): IndexSpan {
  const row = rows[position.rowIndex];
  const entry = seats[position.columnIndex]?.entries.find(
    ({ range }) => row && containsTime(range, row.start),
  );
  return entry
    ? getRowSpan(rows, entry.range)
    : { first: position.rowIndex, last: position.rowIndex };
}

/** Moves `position` to the nearest cell, since a refetch can remove seats and change rows. */
export function clampPosition(
  seats: GridSeat[],
  rows: GridRow[],
  position: CellPosition,
): CellPosition {
  const rowIndex = Math.max(0, Math.min(position.rowIndex, rows.length - 1));
  return {
    rowIndex: rows[rowIndex]?.kind === 'gap' ? rowIndex + 1 : rowIndex,
    columnIndex: Math.max(0, Math.min(position.columnIndex, seats.length - 1)),
  };
}

/** Returns the cell that `key` moves the focus to, or null if `key` is not a navigation key. */
export function getNextPosition(
  seats: GridSeat[],
  rows: GridRow[],
  position: CellPosition,
  key: string,
): CellPosition | null {
  const { first, last } = getElementSpan(seats, rows, position);
  const changesByKey: Record<string, Partial<CellPosition>> = {
    ArrowUp: { rowIndex: rows[first - 1]?.kind === 'gap' ? first - 2 : first - 1 },
    ArrowDown: { rowIndex: last + 1 },
    ArrowLeft: { columnIndex: position.columnIndex - 1 },
    ArrowRight: { columnIndex: position.columnIndex + 1 },
    Home: { rowIndex: 0 },
    End: { rowIndex: rows.length - 1 },
  };
  const change = changesByKey[key];
  return change ? clampPosition(seats, rows, { ...position, ...change }) : null;
}
