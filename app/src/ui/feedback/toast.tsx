import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStore, useStore } from '../../core/store';
import { Text } from '../text';
import { createThemedStyles, RADIUS, SPACE } from '../theme';

const TOAST_DURATION_MS = 4000;

const toastStore = createStore<{ message: string } | null>(null);
const clearanceStore = createStore(0);

/** Confirms a completed action. Errors belong beside their control, where they do not disappear. */
export function showToast(message: string): void {
  toastStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Keeps toasts above the bottom `height` points of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(useCallback(() => clearanceStore.setState(height), [height]));
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const clearance = useStore(clearanceStore);
  const toast = useStore(toastStore);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => toastStore.setState(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: clearance + SPACE.xl }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="support" color="canvas" bold>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    alignItems: 'center',
    left: SPACE.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: SPACE.lg,
  },
  toast: {
    backgroundColor: colors.ink,
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
}));
