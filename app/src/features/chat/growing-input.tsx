import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { GrowingInputProps } from './growing-input-props';

/** A multiline input whose height follows its text. */
export function GrowingInput(props: GrowingInputProps): ReactNode {
  return <TextInput {...props} multiline submitBehavior="newline" />;
}
