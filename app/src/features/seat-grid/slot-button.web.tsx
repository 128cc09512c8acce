import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SlotButtonProps } from './slot-button-props';

/** `public/index.html` styles `[data-slot-button]`, including its pressed state. */
const DATA_SET = { slotButton: true };

/** In a browser, `Pressable` renders for release, blur and focus before it reports a tap. */
export function SlotButton({ onPress, ...props }: SlotButtonProps): ReactNode {
  const webProps = { dataSet: DATA_SET, onClick: onPress };
  return <View {...props} {...webProps} role="button" />;
}
