import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACE } from '../theme';
import { Touchable } from './touchable';

/** The box alone, for a larger element that has the checkbox role itself. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckboxMark isChecked={isChecked} />
      <Text>{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, minHeight: MIN_TOUCH_SIZE },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderRadius: 6,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
