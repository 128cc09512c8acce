import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { GridSeat } from './grid-day';
import type { CellPosition } from './grid-layout';
import type { GridRow } from './grid-rows';
import { clampPosition, getNextPosition } from './keyboard-navigation';

interface RovingFocus {
  /** The grid's only tab stop. Its element must stay mounted, and receive `tabStopRef`. */
  tabStop: CellPosition;
  tabStopRef: RefObject<View | null>;
  setTabStop: (position: CellPosition) => void;
  /** Props for the view that contains the cells. */
  containerProps: object;
}

/** Returns the props of a cell or entry. `tabStopRef` is undefined unless it is the tab stop. */
export function getFocusProps(tabStopRef: RefObject<View | null> | undefined): object {
  // Android moves the focus between views by itself, and skips those with a negative index.
  return Platform.OS === 'web' ? { ref: tabStopRef, tabIndex: tabStopRef ? 0 : -1 } : {};
}

/** Makes the grid a single tab stop in a browser, inside which the arrow keys move the focus. */
export function useRovingFocus(
  seats: GridSeat[],
  rows: GridRow[],
  initialPosition: CellPosition,
  revealCell: (position: CellPosition) => void,
): RovingFocus {
  const [position, setTabStop] = useState(initialPosition);
  const tabStopRef = useRef<View>(null);
  const isFocusPending = useRef(false);
  const tabStop = clampPosition(seats, rows, position);

  useEffect(() => {
    if (isFocusPending.current) tabStopRef.current?.focus();
    isFocusPending.current = false;
  }, [position]);

  function moveFocus(event: { key: string; preventDefault: () => void }): void {
    const nextPosition = getNextPosition(seats, rows, tabStop, event.key);
    if (!nextPosition) return;
    event.preventDefault();
    isFocusPending.current = true;
    setTabStop(nextPosition);
    revealCell(nextPosition);
  }

  const containerProps = Platform.OS === 'web' ? { onKeyDown: moveFocus } : {};
  return { tabStop, tabStopRef, setTabStop, containerProps };
}
