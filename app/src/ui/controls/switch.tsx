import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useColors } from '../theme';
import type { SwitchProps } from './switch-props';

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      thumbColor={colors.thumb}
      trackColor={{ false: colors.edge, true: colors.track }}
      ios_backgroundColor={colors.edge}
    />
  );
}
