import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { PinnedScrollViewProps } from './pinned-scroll-view-props';

/**
 * One element scrolls in both directions, so both scrollbars are within reach of a mouse and the
 * axes can be sticky. `isScrollLocked` is unused, because a child sets `touch-action` instead.
 */
export function PinnedScrollView({
  ref,
  corner,
  topAxis,
  leftAxis,
  initialOffset,
  onScroll,
  children,
}: PinnedScrollViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x, y }) => container.current?.scrollTo(x, y) }));
  useLayoutEffect(() => {
    container.current?.scrollTo(initialOffset.x, initialOffset.y);
  }, [initialOffset]);

  return (
    <div
      ref={container}
      tabIndex={-1}
      style={styles.container}
      onScroll={({ currentTarget }) =>
        onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
      }
    >
      <div style={styles.corner}>{corner}</div>
      <div style={styles.topAxis}>{topAxis}</div>
      <div style={styles.leftAxis}>{leftAxis}</div>
      {children}
    </div>
  );
}

const styles = {
  container: {
    display: 'grid',
    flex: '1 1 0',
    gridTemplate: 'max-content max-content / max-content max-content',
    minHeight: 0,
    overflow: 'auto',
    overscrollBehavior: 'none',
    scrollbarWidth: 'thin',
  },
  corner: { left: 0, position: 'sticky', top: 0, zIndex: 2 },
  topAxis: { position: 'sticky', top: 0, zIndex: 1 },
  leftAxis: { left: 0, position: 'sticky', zIndex: 1 },
} satisfies Record<string, CSSProperties>;
