import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={options.length > 2 ? 'support' : 'body'}
              color={isSelected ? 'ink' : 'muted'}
              bold={isSelected}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.sunken, borderRadius: RADIUS.control, flexDirection: 'row' },
  segment: {
    borderColor: colors.sunken,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  selected: { backgroundColor: colors.raised },
}));
