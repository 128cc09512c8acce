import type { Role } from '@stylist/domain/auth/schema';
import Scissors from 'lucide-react-native/icons/scissors';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Touchable } from '../../ui/controls/touchable';
import { FieldFrame } from '../../ui/forms/field-frame';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/flex';
import { useWrappingStyle } from '../../ui/layout/use-wrapping-style';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { useAuthTranslation } from './translations';

const MIN_OPTION_WIDTH = 132;
const ROLE_OPTIONS = [
  { role: 'hairdresser', icon: Scissors },
  { role: 'salon_staff', icon: Store },
] as const;

export function RolePicker({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactNode {
  const t = useAuthTranslation();
  const styles = useStyles();
  const widthStyle = useWrappingStyle(MIN_OPTION_WIDTH);
  return (
    <FieldFrame label={t('signUp.role')}>
      <Row role="radiogroup" aria-label={t('signUp.role')} gap="md" align="stretch" wrap>
        {ROLE_OPTIONS.map(({ role, icon }) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={[styles.option, widthStyle, isSelected && styles.selected]}
            >
              <Icon icon={icon} color={isSelected ? 'primary' : 'muted'} size={28} />
              <Text bold color={isSelected ? 'primary' : 'ink'} align="center">
                {t(`roles.${role}.label`)}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {t(`roles.${role}.description`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
  },
  selected: {
    backgroundColor: colors.primarySoft,
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
