import type { EpochMs } from '@stylist/domain/time/jst';
import { countSlots } from '@stylist/domain/time/slots';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { formatGridRange } from './format-grid-range';
import { GridCorner, SeatAxis, TimeAxis } from './grid-axes';
import type { GridDay, GridEntry } from './grid-day';
import { BOTTOM_PADDING, containsIndex, getVerticalBounds, type GridLayout } from './grid-layout';
import { GapSeparators, NowLine, RowLines } from './grid-lines';
import { findRowIndex, getRowSpan, type GridRow } from './grid-rows';
import { PinnedScrollView } from './pinned-scroll-view';
import { SeatColumn } from './seat-column';
import type { Selection, SelectionAction } from './selection';
import { ResizeHandle, SelectionBlock } from './selection-block';
import { useSeatGridTranslation } from './translations';
import { useGridScroll } from './use-grid-scroll';
import { useRovingFocus } from './use-roving-focus';

/** Keep `day` and both callbacks stable: a change to any of them renders every mounted column. */
export interface GridContentProps {
  day: GridDay;
  /** The time at which the grid opens. */
  initialTime: EpochMs;
  selection: Selection | null;
  highlightedEntryId?: string;
  onSelectionAction: (action: SelectionAction) => void;
  onEntryPress: (entry: GridEntry) => void;
}

interface GridViewportProps extends GridContentProps {
  rows: GridRow[];
  layout: GridLayout;
}

/** The scrolling part of `SeatGrid`. It mounts only the cells that are near the visible area. */
export function GridViewport({
  day,
  rows,
  layout,
  initialTime,
  selection,
  highlightedEntryId,
  onSelectionAction,
  onEntryPress,
}: GridViewportProps): ReactNode {
  const t = useSeatGridTranslation();
  const language = useLanguage();
  const { columnWidth, rowHeight, viewport } = layout;
  const contentWidth = day.seats.length * columnWidth;
  const selectedColumn = day.seats.findIndex(({ id }) => id === selection?.seatId);
  const selectedRows = selection && getRowSpan(rows, selection.range);
  const selectionBounds = selectedRows && {
    ...getVerticalBounds(selectedRows, rowHeight),
    left: selectedColumn * columnWidth,
    width: columnWidth,
  };

  const initialPosition = {
    rowIndex: findRowIndex(rows, initialTime),
    columnIndex: Math.max(0, selectedColumn),
  };
  const { mountedSpans, revealCell, scrollViewProps } = useGridScroll(layout, initialPosition);
  const { tabStop, tabStopRef, setTabStop, containerProps } = useRovingFocus(
    day.seats,
    rows,
    initialPosition,
    revealCell,
  );
  const [isDragging, setIsDragging] = useState(false);
  // A handle that is unmounted during a drag never reports its release.
  if (isDragging && !selection) setIsDragging(false);

  // The end of the selection stays in view as it changes. A preselection is shown from its start.
  const [initialSelection] = useState(selection);
  const revealSelectionEnd = useEffectEvent(() => {
    if (!selectedRows || selection === initialSelection) return;
    const { first, last } = selectedRows;
    // An extension also shows the following row, which it would take next.
    revealCell({ rowIndex: last > first ? last + 1 : last, columnIndex: selectedColumn });
  });
  useEffect(() => revealSelectionEnd(), [selection, viewport.height]);

  return (
    <PinnedScrollView
      {...scrollViewProps}
      isScrollLocked={isDragging}
      corner={<GridCorner />}
      topAxis={<SeatAxis seats={day.seats} columnWidth={columnWidth} />}
      leftAxis={<TimeAxis date={day.date} rows={rows} />}
    >
      <View
        {...containerProps}
        role="group"
        aria-label={t('label')}
        style={{ width: contentWidth, height: rows.length * rowHeight + BOTTOM_PADDING }}
      >
        <RowLines rows={rows} />
        {selectionBounds && (
          <SelectionBlock
            bounds={selectionBounds}
            rangeText={formatGridRange(selection.range, day.date, language)}
          />
        )}
        {day.seats.map((seat, columnIndex) => {
          const hasTabStop = columnIndex === tabStop.columnIndex;
          if (!hasTabStop && !containsIndex(mountedSpans.columns, columnIndex)) return null;
          return (
            <SeatColumn
              key={seat.id}
              day={day}
              seat={seat}
              rows={rows}
              columnIndex={columnIndex}
              width={columnWidth}
              firstMountedRow={mountedSpans.rows.first}
              lastMountedRow={mountedSpans.rows.last}
              selectedRange={columnIndex === selectedColumn ? selection?.range : undefined}
              highlightedEntryId={highlightedEntryId}
              tabStopRow={hasTabStop ? tabStop.rowIndex : undefined}
              tabStopRef={tabStopRef}
              setTabStop={setTabStop}
              onSelectionAction={onSelectionAction}
              onEntryPress={onEntryPress}
            />
          );
        })}
        <GapSeparators
          date={day.date}
          rows={rows}
          labelCount={Math.round(contentWidth / viewport.width)}
        />
        <NowLine rows={rows} />
        {selectionBounds && (
          <ResizeHandle
            bounds={selectionBounds}
            slots={countSlots(selection.range)}
            onResize={(slots) => onSelectionAction({ type: 'resize', slots })}
            onDraggingChange={setIsDragging}
          />
        )}
      </View>
    </PinnedScrollView>
  );
}
