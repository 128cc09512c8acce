import { memo, use, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { createThemedStyles, WITHOUT_PAINT_LAYER } from '../../ui/theme';
import type { Obstacle } from './grid-day';
import type { GridRow } from './grid-rows';
import { RowHeightContext } from './row-height-context';
import { SlotButton } from './slot-button';
import { getFocusProps } from './use-roving-focus';

export type SlotState = 'free' | 'selected' | Obstacle;

interface SlotCellProps {
  row: GridRow;
  /** The number of rows between this cell and the one above it, or the top of the column. */
  skippedRowCount: number;
  state: SlotState;
  /** Called by the cell, so that a tap formats only the names of cells whose state changes. */
  formatLabel: (row: GridRow, state: SlotState) => string;
  tabStopRef: RefObject<View | null> | undefined;
  onPress: (row: GridRow) => void;
}

/** A cell that is not free can be pressed too, so that the screen can say why it is unavailable. */
export const SlotCell = memo(function SlotCell({
  row,
  skippedRowCount,
  state,
  formatLabel,
  tabStopRef,
  onPress,
}: SlotCellProps): ReactNode {
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  const isFree = state === 'free' || state === 'selected';
  return (
    <SlotButton
      {...getFocusProps(tabStopRef)}
      aria-label={formatLabel(row, state)}
      onPress={() => onPress(row)}
      style={[
        styles.cell,
        { marginTop: skippedRowCount * rowHeight, height: rowHeight },
        !isFree && styles.unavailable,
      ]}
    >
      {!isFree && <View style={styles.dash} />}
    </SlotButton>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { ...WITHOUT_PAINT_LAYER },
  // Translucent colors, because `opacity` would create a paint layer.
  unavailable: {
    alignItems: 'center',
    backgroundColor: `${colors.sunken}B3`,
    justifyContent: 'center',
  },
  dash: { ...WITHOUT_PAINT_LAYER, backgroundColor: `${colors.muted}B3`, height: 1.5, width: 10 },
}));
