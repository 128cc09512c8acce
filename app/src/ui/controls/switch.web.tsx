import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../theme';
import type { SwitchProps } from './switch-props';
import { Touchable } from './touchable';

/** react-native-web's own switch is 20 px high, and its thumb overlaps the surface behind it. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.5 },
  track: { backgroundColor: colors.edge, borderRadius: RADIUS.pill, padding: 3, width: 48 },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.track },
  thumb: { backgroundColor: colors.thumb, borderRadius: RADIUS.pill, height: 22, width: 22 },
}));
