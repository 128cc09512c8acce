import type { IndexSpan } from './grid-rows';

export const ROW_HEIGHT = 44;
/** For a mouse. WCAG 2.2 requires targets of at least 24 px. */
export const DENSE_ROW_HEIGHT = 26;
export const HEADER_HEIGHT = 40;
export const TIME_AXIS_WIDTH = 56;
/** Space below the last row, so that it can scroll clear of a floating notice. */
export const BOTTOM_PADDING = 72;

const MIN_COLUMN_WIDTH = 96;
const MAX_FITTED_SEAT_COUNT = 3;
const ROWS_ABOVE_INITIAL_ROW = 2;
const MAX_UNVIRTUALIZED_CELL_COUNT = 200;
const OVERSCAN_ROW_COUNT = 8;
const OVERSCAN_COLUMN_COUNT = 1;
/** Rows are mounted in batches, so that most scroll events render nothing. */
const ROW_BATCH_SIZE = 4;

export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface GridLayout {
  /** The visible area of the cells, without the two axes. */
  viewport: Size;
  columnWidth: number;
  rowHeight: number;
  columnCount: number;
  rowCount: number;
}

export function createLayout(
  size: Size,
  columnCount: number,
  rowCount: number,
  rowHeight = ROW_HEIGHT,
): GridLayout {
  const viewport = { width: size.width - TIME_AXIS_WIDTH, height: size.height - HEADER_HEIGHT };
  const minWidth = columnCount > MAX_FITTED_SEAT_COUNT ? MIN_COLUMN_WIDTH : 0;
  const columnWidth = Math.max(minWidth, viewport.width / columnCount);
  return { viewport, columnWidth, rowHeight, columnCount, rowCount };
}

export function getVerticalBounds(
  { first, last }: IndexSpan,
  rowHeight: number,
): { top: number; height: number } {
  return { top: first * rowHeight, height: (last - first + 1) * rowHeight };
}

export function containsIndex({ first, last }: IndexSpan, index: number): boolean {
  return first <= index && index <= last;
}

/** Returns the top left cell at `offset`, with its row rounded down to the start of a batch. */
export function getScrollAnchor(
  { columnWidth, rowHeight }: GridLayout,
  { x, y }: Offset,
): CellPosition {
  return {
    rowIndex: Math.floor(y / rowHeight / ROW_BATCH_SIZE) * ROW_BATCH_SIZE,
    columnIndex: Math.floor(x / columnWidth),
  };
}

export function getMountedSpans(
  { viewport, columnWidth, rowHeight, columnCount, rowCount }: GridLayout,
  { rowIndex, columnIndex }: CellPosition,
): { rows: IndexSpan; columns: IndexSpan } {
  if (columnCount * rowCount <= MAX_UNVIRTUALIZED_CELL_COUNT) {
    return { rows: { first: 0, last: rowCount - 1 }, columns: { first: 0, last: columnCount - 1 } };
  }
  const visibleRowCount = Math.ceil(viewport.height / rowHeight);
  const visibleColumnCount = Math.ceil(viewport.width / columnWidth);
  return {
    rows: {
      first: Math.max(0, rowIndex - OVERSCAN_ROW_COUNT),
      last: rowIndex + ROW_BATCH_SIZE + visibleRowCount + OVERSCAN_ROW_COUNT,
    },
    columns: {
      first: Math.max(0, columnIndex - OVERSCAN_COLUMN_COUNT),
      last: columnIndex + visibleColumnCount + OVERSCAN_COLUMN_COUNT,
    },
  };
}

/** Returns the offset nearest to `offset` at which the cell at `position` is fully visible. */
export function getRevealingOffset(
  { viewport, columnWidth, rowHeight }: GridLayout,
  offset: Offset,
  position: CellPosition,
): Offset {
  const left = position.columnIndex * columnWidth;
  const top = position.rowIndex * rowHeight;
  return {
    x: Math.min(left, Math.max(offset.x, left + columnWidth - viewport.width)),
    y: Math.min(top, Math.max(offset.y, top + rowHeight - viewport.height)),
  };
}

/** Returns the offset that shows the cell at `position` near the top. */
export function getInitialOffset(layout: GridLayout, position: CellPosition): Offset {
  const maxY = layout.rowCount * layout.rowHeight + BOTTOM_PADDING - layout.viewport.height;
  const y = Math.min(maxY, (position.rowIndex - ROWS_ABOVE_INITIAL_ROW) * layout.rowHeight);
  return getRevealingOffset(layout, { x: 0, y: Math.max(0, y) }, position);
}
