import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

const VARIANT_COLORS = {
  normal: { foreground: 'ink', background: 'sunken' },
  active: { foreground: 'canvas', background: 'ink' },
  danger: { foreground: 'dangerSoft', background: 'danger' },
} as const;

interface CallButtonProps {
  icon: LucideIcon;
  label: string;
  variant: keyof typeof VARIANT_COLORS;
  isExpanded?: boolean;
  onPress: () => void;
}

export function CallButton({
  icon,
  label,
  variant,
  isExpanded,
  onPress,
}: CallButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} size={24} />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, gap: SPACE.xs, maxWidth: 96 },
  circle: { borderRadius: RADIUS.pill, padding: SPACE.lg },
});
