import type { ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import type { GrowingInputProps } from './growing-input-props';

const IME_KEY_CODE = 229;
const CONTENT_SIZED_STYLE = { fieldSizing: 'content' } as TextStyle;

function isSubmitKey(event: KeyboardEvent): boolean {
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Safari ends the composition before the confirming Enter, which only `keyCode` then identifies.
  const isComposing = event.isComposing || event.keyCode === IME_KEY_CODE;
  const hasTouchKeyboard = matchMedia('(pointer: coarse)').matches;
  return event.key === 'Enter' && !event.shiftKey && !isComposing && !hasTouchKeyboard;
}

export function GrowingInput({ onSubmitEditing, style, ...props }: GrowingInputProps): ReactNode {
  // react-native-web submits a multiline input only if it also removes the focus from it.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSubmitKey(event.nativeEvent as KeyboardEvent)) return;
    event.preventDefault();
    onSubmitEditing();
  }

  return (
    <TextInput
      {...props}
      multiline
      numberOfLines={1}
      style={[style, CONTENT_SIZED_STYLE]}
      onKeyPress={handleKeyPress}
    />
  );
}
