import { type } from 'arktype';
import { toFieldErrors, type FieldError } from './field-errors';

/** An arktype schema, reduced to the property from which its output type is inferred. */
export interface Schema<Output = unknown> {
  infer: Output;
}

export type ValidationResult<Output> =
  { isValid: true; value: Output } | { isValid: false; errors: FieldError[] };

/** Returns a function that validates and normalizes input, and drops undeclared properties. */
export function createValidator<Output>(
  schema: Schema<Output>,
): (input: unknown) => ValidationResult<Output> {
  const strictSchema = type.raw(schema).onDeepUndeclaredKey('delete');
  return (input) => {
    const output: unknown = strictSchema(input);
    return output instanceof type.errors
      ? { isValid: false, errors: toFieldErrors(output) }
      : { isValid: true, value: output as Output };
  };
}
