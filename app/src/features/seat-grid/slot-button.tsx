import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles } from '../../ui/theme';
import type { SlotButtonProps } from './slot-button-props';

export function SlotButton({ style, ...props }: SlotButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.primary, opacity: 0.2 },
}));
