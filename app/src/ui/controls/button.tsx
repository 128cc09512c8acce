import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useIsOnline } from '../../core/query/use-is-online';
import { Icon } from '../icon';
import { Column } from '../layout/flex';
import { useWrappingStyle } from '../layout/use-wrapping-style';
import { Text } from '../text';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACE, TONES, useColors } from '../theme';
import { Touchable } from './touchable';

const MIN_FILL_WIDTH = 142;

const VARIANT_COLORS = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  danger: TONES.danger,
  text: { foreground: 'primary', background: null },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `tonal`. A screen has at most one `filled` button. */
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Disables the button and is shown below it, so that no button is disabled unexplained. */
  disabledReason?: string;
  /** Disables the button while the device is offline. Set it on every write. */
  requiresConnection?: boolean;
  /** Shares the width of a `Row` with its siblings. In a wrapping `Row`, large text stacks them. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'tonal',
  icon,
  isLoading = false,
  disabledReason,
  requiresConnection,
  fill,
}: ButtonProps): ReactNode {
  const t = useCommonTranslation();
  const colors = useColors();
  const fillStyle = useWrappingStyle(MIN_FILL_WIDTH);
  const isOnline = useIsOnline();
  const reason =
    disabledReason ?? (requiresConnection && !isOnline ? t('offline.action') : undefined);
  const isDisabled = reason !== undefined;
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANT_COLORS[variant];

  return (
    <Column gap="xs" style={fill && fillStyle}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          variant === 'filled' && styles.filled,
          background && { backgroundColor: colors[background], minHeight: CONTROL_HEIGHT },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isLoading && icon && <Icon icon={icon} color={foreground} size={18} />}
        <Text
          variant={variant === 'filled' ? 'body' : 'support'}
          color={foreground}
          align="center"
          bold
        >
          {label}
        </Text>
      </Touchable>
      {isDisabled && (
        <Text variant="support" color="muted" align="center">
          {reason}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  filled: { paddingHorizontal: SPACE.lg },
});
