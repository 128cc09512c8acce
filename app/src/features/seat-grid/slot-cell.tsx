import { memo, use, type ReactNode, type RefObject } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import type { Obstacle } from './grid-day';
import type { GridRow } from './grid-rows';
import { RowHeightContext } from './row-height-context';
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
    <Pressable
      {...getFocusProps(tabStopRef)}
      role="button"
      aria-label={formatLabel(row, state)}
      onPress={() => onPress(row)}
      style={({ pressed }) => [
        styles.cell,
        { top: row.index * rowHeight, height: rowHeight },
        !isFree && styles.unavailable,
        pressed && styles.pressed,
      ]}
    >
      {!isFree && <View style={styles.dash} />}
    </Pressable>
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
  pressed: { backgroundColor: colors.primary, opacity: 0.2 },
  dash: { backgroundColor: colors.muted, height: 1.5, width: 10 },
}));
