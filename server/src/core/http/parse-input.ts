import { assertNoFieldErrors, Refusal } from '@stylist/domain/refusals';
import { createValidator, type Schema } from '@stylist/domain/validation/validate';

const MAX_REPORTED_ERRORS = 50;

/** Returns a function that outputs the validated object or throws `validation_failed`. */
export function createInputParser<Output>(schema: Schema<Output>): (input: unknown) => Output {
  const validate = createValidator(schema);
  return (input) => {
    // To arktype an array is an object, so it satisfies a schema with only optional properties.
    if (Array.isArray(input)) {
      assertNoFieldErrors([{ field: '', code: 'invalid', detail: 'must be an object' }]);
    }
    const result = validate(input);
    if (result.isValid) return result.value;
    throw new Refusal('validation_failed', { errors: result.errors.slice(0, MAX_REPORTED_ERRORS) });
  };
}
