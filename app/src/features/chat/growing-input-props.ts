import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface GrowingInputProps extends TextInputProps {
  /** Called for Enter on a desktop keyboard. On a touch keyboard, Enter inserts a line break. */
  onSubmitEditing: () => void;
  ref: Ref<TextInput>;
}
