import { useRef, useState } from 'react';
import {
  getInitialOffset,
  getMountedSpans,
  getRevealingOffset,
  getScrollAnchor,
  type CellPosition,
  type GridLayout,
  type Offset,
} from './grid-layout';
import type { IndexSpan } from './grid-rows';
import type { PinnedScrollHandle, PinnedScrollViewProps } from './pinned-scroll-view-props';

interface GridScroll {
  mountedSpans: { rows: IndexSpan; columns: IndexSpan };
  /** Scrolls just far enough to show the cell. */
  revealCell: (position: CellPosition) => void;
  scrollViewProps: Pick<PinnedScrollViewProps, 'ref' | 'initialOffset' | 'onScroll'>;
}

/** Tracks the scroll offset, and re-renders only when other cells need to be mounted. */
export function useGridScroll(layout: GridLayout, initialPosition: CellPosition): GridScroll {
  const [initialOffset] = useState(() => getInitialOffset(layout, initialPosition));
  const [anchor, setAnchor] = useState(() => getScrollAnchor(layout, initialOffset));
  const scrollView = useRef<PinnedScrollHandle>(null);
  const offset = useRef(initialOffset);

  function trackOffset(change: Partial<Offset>): void {
    offset.current = { ...offset.current, ...change };
    const next = getScrollAnchor(layout, offset.current);
    setAnchor((current) =>
      current.rowIndex === next.rowIndex && current.columnIndex === next.columnIndex
        ? current
        : next,
    );
  }

  function revealCell(position: CellPosition): void {
    const { x, y } = getRevealingOffset(layout, offset.current, position);
    if (x !== offset.current.x || y !== offset.current.y) scrollView.current?.scrollTo({ x, y });
  }

  return {
    mountedSpans: getMountedSpans(layout, anchor),
    revealCell,
    scrollViewProps: { ref: scrollView, initialOffset, onScroll: trackOffset },
  };
}
