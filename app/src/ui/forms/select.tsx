import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type OptionListProps } from '../sheets/option-sheet';
import type { FieldBinding } from './field-binding';
import { PickerBox, type PickerProps } from './picker-box';

export interface SelectValueProps extends PickerProps {
  value: string;
  onChange: (value: string) => void;
}

export function Select({
  value,
  onChange,
  options,
  isSearchable,
  allowsTypedValue,
  emptyState,
  ...pickerProps
}: SelectValueProps & OptionListProps): ReactNode {
  const listProps = { options, isSearchable, allowsTypedValue, emptyState };
  return (
    <PickerBox
      {...pickerProps}
      icon={ChevronDown}
      valueText={options.find((option) => option.value === value)?.label ?? value}
      renderSheet={(closeSheet) => (
        <OptionSheet
          {...listProps}
          title={pickerProps.label}
          value={value}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

/** Returns the props that bind a `Select`, or another picker of a string, to a form value. */
export function usePickerBinding<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output, string>,
): Pick<SelectValueProps, 'value' | 'onChange' | 'error' | 'ref'> {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(binding);
  return { ref, value, onChange, error: fieldState.error?.message };
}
