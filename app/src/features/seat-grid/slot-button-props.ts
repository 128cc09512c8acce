import type { ViewProps } from 'react-native';

export interface SlotButtonProps extends ViewProps {
  onPress: () => void;
}
