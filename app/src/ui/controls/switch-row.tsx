import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '../layout/list-row';
import { Switch } from './switch';
import type { SwitchProps } from './switch-props';

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: LucideIcon;
}

export function SwitchRow({ description, icon, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      label={switchProps.label}
      description={description}
      icon={icon}
      accessory={<Switch {...switchProps} />}
    />
  );
}
