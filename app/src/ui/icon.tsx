import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, useColors, type ColorName, type Tone } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The text or accessibility label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'ink',
  size = 20,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
});

interface IconCircleProps {
  icon: LucideIcon;
  diameter: number;
  tone?: Tone;
}

export function IconCircle({ icon, diameter, tone = 'primary' }: IconCircleProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor: colors[background], height: diameter, width: diameter },
      ]}
    >
      <Icon icon={icon} color={foreground} size={diameter / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
