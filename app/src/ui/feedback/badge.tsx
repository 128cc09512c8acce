import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';
import { RADIUS, SPACE, TONES, useColors, type Tone } from '../theme';

const MAX_SHOWN_COUNT = 99;

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.status, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} bold>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.danger }]}>
      <Text variant="caption" color="surface" align="center" bold maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    // A pill on one line. A larger radius would cut into a label that wraps.
    borderRadius: RADIUS.card,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  count: { borderRadius: RADIUS.pill, minWidth: 18, paddingHorizontal: 5, paddingVertical: 1 },
});
