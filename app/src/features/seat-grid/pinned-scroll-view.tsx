import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { PinnedScrollViewProps } from './pinned-scroll-view-props';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * Scrolls in both directions by nesting two scroll views. The left axis is outside the horizontal
 * one, and the top axis is translated by the native driver, so neither waits for JavaScript.
 */
export function PinnedScrollView({
  ref,
  corner,
  topAxis,
  leftAxis,
  initialOffset,
  isScrollLocked,
  onScroll,
  children,
}: PinnedScrollViewProps): ReactNode {
  const verticalView = useRef<ScrollView>(null);
  const horizontalView = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(initialOffset.x));
  const [translateX] = useState(() =>
    scrollX.interpolate({ inputRange: [0, 1], outputRange: [0, -1] }),
  );

  useImperativeHandle(ref, () => ({
    scrollTo({ x, y }) {
      horizontalView.current?.scrollTo({ x });
      verticalView.current?.scrollTo({ y });
    },
  }));

  return (
    <>
      <View style={styles.row}>
        {corner}
        <View style={styles.topAxisClip}>
          <Animated.View style={{ transform: [{ translateX }] }}>{topAxis}</Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalView}
        contentOffset={{ x: 0, y: initialOffset.y }}
        contentContainerStyle={styles.row}
        directionalLockEnabled
        scrollEnabled={!isScrollLocked}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
      >
        {leftAxis}
        <Animated.ScrollView
          ref={horizontalView}
          horizontal
          bounces={false}
          contentOffset={{ x: initialOffset.x, y: 0 }}
          directionalLockEnabled
          scrollEnabled={!isScrollLocked}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={Animated.event<NativeScrollEvent>(
            [{ nativeEvent: { contentOffset: { x: scrollX } } }],
            {
              useNativeDriver: true,
              listener: ({ nativeEvent }) => onScroll({ x: nativeEvent.contentOffset.x }),
            },
          )}
        >
          {children}
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  topAxisClip: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
});
