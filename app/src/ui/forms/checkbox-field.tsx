import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Checkbox } from '../controls/checkbox';
import type { FieldBinding } from './field-binding';
import { FieldFrame } from './field-frame';

interface CheckboxFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output,
  boolean
> {
  label: string;
  hint?: string;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: CheckboxFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} hint={hint} error={fieldState.error?.message}>
      <Checkbox label={label} isChecked={value} onChange={onChange} />
    </FieldFrame>
  );
}
