import { createContext, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme';

// Leaves room for an error message that is about to appear below the revealed field.
const REVEAL_MARGIN = 32;

interface ScrollAreaControls {
  /** Scrolls just far enough to show `view`. */
  revealView: (view: View | null) => void;
  /** Sets the field that is kept visible when the keyboard shrinks the area. */
  setFocusedView: (view: View | null) => void;
}

export const ScrollAreaContext = createContext<ScrollAreaControls | null>(null);

/** The scrolling, width-limited column of a screen or sheet. */
export function ScrollArea({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const focusedView = useRef<View>(null);

  const controls = useMemo(
    (): ScrollAreaControls => ({
      setFocusedView(view) {
        focusedView.current = view;
      },
      revealView(view) {
        if (!content.current) return;
        view?.measureLayout(content.current, (_left, top, _width, height) => {
          const { offset, height: viewportHeight } = viewport.current;
          const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
          const y = Math.max(0, Math.min(Math.max(offset, minOffset), top - REVEAL_MARGIN));
          scrollView.current?.scrollTo({ y });
        });
      },
    }),
    [],
  );

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        const hasKeyboardOpened = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (hasKeyboardOpened) controls.revealView(focusedView.current);
      }}
    >
      <View ref={content} collapsable={false} style={styles.column}>
        <ScrollAreaContext value={controls}>{children}</ScrollAreaContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: SPACE.lg,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    width: '100%',
  },
});
