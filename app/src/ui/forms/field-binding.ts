import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field component to the form value at `name`, which must be of type `Value`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}
