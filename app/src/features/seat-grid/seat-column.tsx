import { containsTime, overlapsRange, type TimeRange } from '@stylist/domain/time/ranges';
import { memo, use, useCallback, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { createThemedStyles } from '../../ui/theme';
import { EntryBlock } from './entry-block';
import { formatGridRange } from './format-grid-range';
import { findObstacle, type GridDay, type GridEntry, type GridSeat } from './grid-day';
import { containsIndex, type CellPosition } from './grid-layout';
import { getRowSpan, type GridRow } from './grid-rows';
import { RowHeightContext } from './row-height-context';
import type { SelectionAction } from './selection';
import { SlotCell, type SlotState } from './slot-cell';
import { useSeatGridTranslation } from './translations';

interface SeatColumnProps {
  day: GridDay;
  seat: GridSeat;
  rows: GridRow[];
  columnIndex: number;
  width: number;
  firstMountedRow: number;
  lastMountedRow: number;
  /** Undefined unless the selection is on this seat. */
  selectedRange: TimeRange | undefined;
  highlightedEntryId: string | undefined;
  /** Undefined unless the tab stop is in this column. */
  tabStopRow: number | undefined;
  tabStopRef: RefObject<View | null>;
  setTabStop: (position: CellPosition) => void;
  onSelectionAction: (action: SelectionAction) => void;
  onEntryPress: (entry: GridEntry) => void;
}

/** Memoized, so that a tap renders only the columns that lose or gain the selection. */
export const SeatColumn = memo(function SeatColumn({
  day,
  seat,
  rows,
  columnIndex,
  width,
  firstMountedRow,
  lastMountedRow,
  selectedRange,
  highlightedEntryId,
  tabStopRow,
  tabStopRef,
  setTabStop,
  onSelectionAction,
  onEntryPress,
}: SeatColumnProps): ReactNode {
  const t = useSeatGridTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);

  const pressCell = useCallback(
    (row: GridRow) => {
      setTabStop({ rowIndex: row.index, columnIndex });
      onSelectionAction({ type: 'tap', seatId: seat.id, time: row.start });
    },
    [columnIndex, seat.id, setTabStop, onSelectionAction],
  );

  const pressEntry = useCallback(
    (entry: GridEntry) => {
      setTabStop({ rowIndex: getRowSpan(rows, entry.range).first, columnIndex });
      onEntryPress(entry);
    },
    [columnIndex, rows, setTabStop, onEntryPress],
  );

  const formatLabel = useCallback(
    (range: TimeRange, stateText: string) =>
      `${seat.label}, ${formatGridRange(range, day.date, language)}, ${stateText}`,
    [seat.label, day.date, language],
  );
  const formatCellLabel = useCallback(
    (row: GridRow, state: SlotState) => formatLabel(row, t(`states.${state}`)),
    [formatLabel, t],
  );

  // An entry replaces the cells of its rows. The set keeps time order, which screen readers follow.
  const elements = [
    ...new Set(
      rows
        .filter(({ kind }) => kind === 'slot')
        .filter(
          ({ index }) =>
            index === tabStopRow || (index >= firstMountedRow && index <= lastMountedRow),
        )
        .map((row) => seat.entries.find(({ range }) => overlapsRange(range, row)) ?? row),
    ),
  ];
  const cellRows = elements.filter((element) => 'index' in element);

  function renderCell(row: GridRow): ReactNode {
    const previousRowIndex = cellRows[cellRows.indexOf(row) - 1]?.index ?? -1;
    const obstacle = findObstacle(day, seat, row);
    const isSelected = selectedRange && containsTime(selectedRange, row.start);
    return (
      <SlotCell
        key={row.start}
        row={row}
        skippedRowCount={row.index - previousRowIndex - 1}
        state={isSelected ? 'selected' : (obstacle ?? 'free')}
        formatLabel={formatCellLabel}
        tabStopRef={row.index === tabStopRow ? tabStopRef : undefined}
        onPress={pressCell}
      />
    );
  }

  function renderEntry(entry: GridEntry): ReactNode {
    const rowSpan = getRowSpan(rows, entry.range);
    const isTabStop = tabStopRow !== undefined && containsIndex(rowSpan, tabStopRow);
    return (
      <EntryBlock
        key={entry.id}
        entry={entry}
        rows={rows}
        label={formatLabel(entry.range, entry.description ?? entry.title)}
        rangeText={formatGridRange(entry.range, day.date, language)}
        isHighlighted={entry.id === highlightedEntryId}
        tabStopRef={isTabStop ? tabStopRef : undefined}
        onPress={pressEntry}
      />
    );
  }

  return (
    <View
      style={[styles.column, { left: columnIndex * width, width, height: rows.length * rowHeight }]}
    >
      {elements.map((element) => ('id' in element ? renderEntry(element) : renderCell(element)))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  column: { borderLeftColor: colors.line, borderLeftWidth: 1, position: 'absolute', top: 0 },
}));
