import type { PointerEvent, ReactNode } from 'react';
import { View } from 'react-native';
import type { SlotButtonProps } from './slot-button-props';

/** `public/index.html` styles `[data-slot-button]`, including its pressed state. */
const DATA_SET = { slotButton: true };

/** Cancelling `pointerdown` suppresses the mouse events that a browser emulates before `click`. */
function suppressEmulatedMouseEvents(event: PointerEvent): void {
  if (event.pointerType === 'touch') event.preventDefault();
}

/** In a browser, `Pressable` renders for release, blur and focus before it reports a tap. */
export function SlotButton({ onPress, ...props }: SlotButtonProps): ReactNode {
  const webProps: object = {
    dataSet: DATA_SET,
    onClick: onPress,
    onPointerDown: suppressEmulatedMouseEvents,
  };
  return <View {...props} {...webProps} role="button" />;
}
