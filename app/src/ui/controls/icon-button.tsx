import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icon';
import { MIN_TOUCH_SIZE, RADIUS, TONES, useColors, type Tone } from '../theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Adds a background. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactNode {
  const colors = useColors();
  const toneColors = tone && TONES[disabled ? 'neutral' : tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, toneColors && { backgroundColor: colors[toneColors.background] }]}
    >
      <Icon icon={icon} color={disabled ? 'edge' : toneColors?.foreground} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
