import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from '../layout/list-row';
import { useColors } from '../theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // `activeThumbColor` is react-native-web's name for the thumb color of a switch that is on.
  const thumbColors = { thumbColor: colors.surface, activeThumbColor: colors.surface };
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          {...thumbColors}
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.edge, true: colors.primary }}
        />
      }
    />
  );
}
