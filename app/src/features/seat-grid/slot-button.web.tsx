import type { PointerEvent, ReactNode } from 'react';
import { View } from 'react-native';
import type { SlotButtonProps } from './slot-button-props';

/** `public/index.html` styles `[data-slot-button]`, including its pressed state. */
const DATA_SET = { slotButton: true };

const mouseQuery = window.matchMedia('(any-pointer: fine)');

/**
 * Cancelling `pointerdown` suppresses the mouse events that a browser emulates before `click`. With
 * a mouse they are needed: react-native-web ignores real ones until it has seen the emulated ones.
 */
function suppressEmulatedMouseEvents(event: PointerEvent): void {
  if (!mouseQuery.matches) event.preventDefault();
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
