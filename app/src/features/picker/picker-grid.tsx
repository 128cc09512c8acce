import type { EpochMs } from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import type { GridDay, GridEntry } from '../seat-grid/grid-day';
import { SeatGrid } from '../seat-grid/seat-grid';
import type { Selection } from '../seat-grid/selection';
import { WatchSheet } from '../seat-watches/watch-sheet';
import { findWatchableRange } from '../seat-watches/watchable-range';
import { useDraft } from './draft-context';
import { PickerNotice } from './picker-notice';

interface PickerGridProps {
  day: GridDay;
  /** The time at which the grid opens if nothing is preselected. */
  initialTime: EpochMs;
  searchedRange: TimeRange | null;
  /** The error from confirming the selection. */
  error: unknown;
  closedState: ReactNode;
}

/** Selects free time, opens the user's own bookings, and offers to watch time that is taken. */
export function PickerGrid({
  day,
  initialTime,
  searchedRange,
  error,
  closedState,
}: PickerGridProps): ReactNode {
  const draft = useDraft();
  const { selection, dispatch } = draft;
  const [timeToWatch, setTimeToWatch] = useState<Selection | null>(null);

  const pressEntry = useCallback(
    ({ id, kind, seatId, range }: GridEntry) => {
      const watchableRange = findWatchableRange(day, range);
      if (kind === 'booking') router.push(`/bookings/${id}`);
      else if (watchableRange) setTimeToWatch({ seatId, range: watchableRange });
      else dispatch({ type: 'tap', seatId, time: range.start });
    },
    [day, dispatch],
  );

  return (
    <>
      <SeatGrid
        day={day}
        initialTime={selection?.range.start ?? initialTime}
        selection={selection}
        onSelectionAction={dispatch}
        onEntryPress={pressEntry}
        notice={<PickerNotice draft={draft} error={error} />}
        closedState={closedState}
      />
      {timeToWatch && (
        <WatchSheet
          day={day}
          takenTime={timeToWatch}
          searchedRange={searchedRange}
          onClose={() => setTimeToWatch(null)}
        />
      )}
    </>
  );
}
