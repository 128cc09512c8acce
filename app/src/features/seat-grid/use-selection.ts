import type { IsoDate } from '@stylist/domain/time/jst';
import { useReducer, useState } from 'react';
import type { GridDay, Obstacle } from './grid-day';
import {
  EMPTY_SELECTION_STATE,
  findSelectionObstacle,
  reduceSelection,
  type Selection,
  type SelectionAction,
  type SelectionState,
} from './selection';

export interface SelectionControls extends SelectionState {
  /** Set if a refetch or the clock has made `selection` unavailable since it was made. */
  obstacle: Obstacle | null;
  /** Has a stable identity. */
  dispatch: (action: SelectionAction) => void;
}

/** Holds the selection on `day`, which is undefined while it loads. A new date resets it. */
export function useSelection(
  day: GridDay | undefined,
  getInitialSelection?: (day: GridDay) => Selection | null,
): SelectionControls {
  const [state, dispatch] = useReducer(
    (previousState: SelectionState, action: SelectionAction) =>
      day ? reduceSelection(day, previousState, action) : EMPTY_SELECTION_STATE,
    EMPTY_SELECTION_STATE,
  );

  const [selectionDate, setSelectionDate] = useState<IsoDate>();
  if (selectionDate !== day?.date) {
    setSelectionDate(day?.date);
    dispatch({ type: 'replace', selection: (day && getInitialSelection?.(day)) ?? null });
  }

  const obstacle = day && state.selection ? findSelectionObstacle(day, state.selection) : null;
  return { ...state, obstacle, dispatch };
}
