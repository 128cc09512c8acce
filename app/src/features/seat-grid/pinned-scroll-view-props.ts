import type { ReactNode, Ref } from 'react';
import type { Offset } from './grid-layout';

export interface PinnedScrollHandle {
  scrollTo: (offset: Offset) => void;
}

export interface PinnedScrollViewProps {
  ref: Ref<PinnedScrollHandle>;
  /** Fills the top left corner, and never moves. */
  corner: ReactNode;
  /** Stays at the top, and follows the horizontal offset. */
  topAxis: ReactNode;
  /** Stays at the left, and follows the vertical offset. */
  leftAxis: ReactNode;
  /** Must keep its identity. */
  initialOffset: Offset;
  /** Keeps a touch that a child is handling from starting a scroll. */
  isScrollLocked: boolean;
  onScroll: (change: Partial<Offset>) => void;
  children: ReactNode;
}
