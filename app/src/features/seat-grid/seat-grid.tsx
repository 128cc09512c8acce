import { useMemo, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { hasFinePointer } from '../../ui/pointer';
import { createThemedStyles, MAX_CONTENT_WIDTH, SPACE, useIsWideLayout } from '../../ui/theme';
import {
  createLayout,
  DENSE_ROW_HEIGHT,
  HEADER_HEIGHT,
  ROW_HEIGHT,
  TIME_AXIS_WIDTH,
  type Size,
} from './grid-layout';
import { buildRows } from './grid-rows';
import { GridViewport, type GridContentProps } from './grid-viewport';
import { RowHeightContext } from './row-height-context';

const SKELETON_ROW_COUNT = 24;

interface SeatGridProps extends GridContentProps {
  /** Replaces the grid if `day` has no open time and no entries. */
  closedState: ReactNode;
  /** Floats over the bottom edge, so that the grid keeps its size when a message appears. */
  notice: ReactNode;
}

/** Time runs down and seats run across. Render it with `day.date` as its `key`. */
export function SeatGrid({ closedState, notice, ...contentProps }: SeatGridProps): ReactNode {
  const { day, selection } = contentProps;
  const styles = useStyles();
  const rowHeight = useIsWideLayout() && hasFinePointer() ? DENSE_ROW_HEIGHT : ROW_HEIGHT;
  const [size, setSize] = useState<Size | null>(null);

  // Rows that were added for a selection past midnight stay, so that shortening it never scrolls.
  const [latestEnd, setLatestEnd] = useState(day.end);
  if (selection && selection.range.end > latestEnd) setLatestEnd(selection.range.end);
  const rows = useMemo(() => buildRows(day, latestEnd), [day, latestEnd]);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that another one covers reports a size of zero.
    if (layout.width > 0) setSize(layout);
  }

  if (rows.length === 0) return closedState;
  return (
    <View testID="seat-grid" style={styles.grid} onLayout={updateSize}>
      {size && (
        <RowHeightContext value={rowHeight}>
          <GridViewport
            key={rowHeight}
            {...contentProps}
            rows={rows}
            layout={createLayout(size, day.seats.length, rows.length, rowHeight)}
          />
        </RowHeightContext>
      )}
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

export function SeatGridSkeleton(): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('loading')} style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_row, index) => (
        <View key={index} style={styles.skeletonRow}>
          <View style={styles.skeletonTime} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
  },
  notice: {
    alignSelf: 'center',
    bottom: 0,
    gap: SPACE.xs,
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACE.sm,
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
    zIndex: 3,
  },
  skeleton: { paddingTop: HEADER_HEIGHT - 1 },
  skeletonRow: { borderTopColor: colors.line, borderTopWidth: 1, height: ROW_HEIGHT },
  skeletonTime: {
    backgroundColor: colors.sunken,
    borderRadius: SPACE.sm,
    height: 10,
    margin: SPACE.sm,
    width: TIME_AXIS_WIDTH - 2 * SPACE.sm,
  },
}));
