import { countCharacters } from '@stylist/domain/text/normalize';
import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput as NativeTextInput } from 'react-native';
import { Text } from '../text';
import type { FieldBinding } from './field-binding';
import { FieldFrame, type FieldLabelProps } from './field-frame';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldBinding<Values, Output, string>,
    FieldLabelProps,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'hasError' | 'ref'> {
  /** Shows a character count against this limit. The text is never cut. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const input = useRef<NativeTextInput>(null);
  return (
    <FieldFrame
      ref={ref}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error?.message}
      counter={
        characterLimit !== undefined && <CharacterCount text={value} limit={characterLimit} />
      }
      onFocusRequest={() => input.current?.focus()}
    >
      <TextInput
        {...inputProps}
        ref={input}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
      />
    </FieldFrame>
  );
}

function CharacterCount({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = countCharacters(text);
  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'muted'}
      style={{ flexShrink: 0, marginLeft: 'auto' }}
    >
      {count} / {limit}
    </Text>
  );
}
