import { memo, use, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import type { Obstacle } from './grid-day';
import type { GridRow } from './grid-rows';
import { RowHeightContext } from './row-height-context';
import { SlotButton } from './slot-button';
import { getFocusProps } from './use-roving-focus';

export type SlotState = 'free' | 'selected' | Obstacle;

interface SlotCellProps {
  row: GridRow;
  state: SlotState;
  /** Called by the cell, so that a tap formats only the names of cells whose state changes. */
  formatLabel: (row: GridRow, state: SlotState) => string;
  tabStopRef: RefObject<View | null> | undefined;
  onPress: (row: GridRow) => void;
}

/** A cell that is not free can be pressed too, so that the screen can say why it is unavailable. */
export const SlotCell = memo(function SlotCell({
  row,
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
        { top: row.index * rowHeight, height: rowHeight },
        !isFree && styles.unavailable,
      ]}
    >
      {!isFree && <View style={styles.dash} />}
    </SlotButton>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { left: 0, position: 'absolute', right: 0 },
  unavailable: {
    alignItems: 'center',
    backgroundColor: colors.sunken,
    justifyContent: 'center',
    opacity: 0.7,
  },
  dash: { backgroundColor: colors.muted, height: 1.5, width: 10 },
}));
