import { use, useRef, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { ROW_HEIGHT } from './grid-layout';
import { GridText } from './grid-text';
import { RowHeightContext } from './row-height-context';

const HANDLE_WIDTH = 64;
// A finger that aims at the grip often lands just below the selection.
const HANDLE_OVERHANG = 12;

interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Drawn behind the transparent cells, which keep receiving taps and show the focus ring. */
export function SelectionBlock({
  bounds,
  rangeText,
}: {
  bounds: Bounds;
  rangeText: string;
}): ReactNode {
  const styles = useStyles();
  const isShort = bounds.height < ROW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, bounds]}>
      <View style={[styles.block, isShort && styles.shortBlock]}>
        <GridText
          color="onPrimary"
          bold
          maxFontSizeMultiplier={1}
          numberOfLines={bounds.height < 2 * ROW_HEIGHT ? 1 : 2}
        >
          {rangeText}
        </GridText>
        {!isShort && <View style={styles.grip} />}
      </View>
    </View>
  );
}

interface ResizeHandleProps {
  /** The bounds of the selection. */
  bounds: Bounds;
  slots: number;
  onResize: (slots: number) => void;
  /** iOS lets a scroll view take over a child's touch, so the parent must disable scrolling. */
  onDraggingChange: (isDragging: boolean) => void;
}

/** The touch area over the grip. Keyboard and screen reader users have the summary's stepper. */
export function ResizeHandle({
  bounds,
  slots,
  onResize,
  onDraggingChange,
}: ResizeHandleProps): ReactNode {
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  const drag = useRef({ startY: 0, startSlots: 0, requestedSlots: 0 });

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    drag.current = { startY: nativeEvent.pageY, startSlots: slots, requestedSlots: slots };
    onDraggingChange(true);
    // On Android, returning true keeps native ancestors from intercepting the touch.
    return true;
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const { startY, startSlots } = drag.current;
    const requestedSlots = startSlots + Math.round((nativeEvent.pageY - startY) / rowHeight);
    if (requestedSlots === drag.current.requestedSlots) return;
    drag.current.requestedSlots = requestedSlots;
    onResize(requestedSlots);
  }

  return (
    <View
      testID="resize-handle"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={() => onDraggingChange(false)}
      onResponderTerminate={() => onDraggingChange(false)}
      style={[
        styles.handle,
        {
          left: bounds.left + (bounds.width - HANDLE_WIDTH) / 2,
          top: bounds.top + bounds.height + HANDLE_OVERHANG - rowHeight,
          height: rowHeight,
        },
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: 2, paddingLeft: 3, position: 'absolute' },
  block: {
    backgroundColor: colors.primary,
    borderRadius: SPACE.sm,
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
  shortBlock: { justifyContent: 'center', paddingVertical: 0 },
  grip: {
    alignSelf: 'center',
    backgroundColor: colors.onPrimary,
    borderRadius: RADIUS.pill,
    height: 5,
    width: 32,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    ...Platform.select<object>({ web: { cursor: 'ns-resize', touchAction: 'none' } }),
  },
}));
