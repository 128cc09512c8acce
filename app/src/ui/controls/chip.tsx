import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `button` is for a chip that opens a filter; `checkbox`, the default, toggles. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'ink';
  const shownIcon = icon ?? (isSelected && role !== 'button' ? Check : undefined);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {shownIcon && <Icon icon={shownIcon} color={color} size={16} />}
      <Text variant="support" color={color} bold={isSelected}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
  },
  selected: { backgroundColor: colors.primarySoft, borderColor: colors.primary },
}));
