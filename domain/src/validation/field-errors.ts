import { type, type ArkError, type ArkErrors, type Traversal } from 'arktype';

/** The closed list of reasons for rejecting a field. The app translates each one. */
export const FieldErrorCode = type.enumerated(
  'required',
  'invalid',
  'too_long',
  'too_short',
  'too_many',
  'out_of_range',
  'duplicate',
  'control_character',
  'unprintable_character',
  'integer_format',
  'date_format',
  'date_in_future',
  'end_before_start',
  'time_format',
  'not_slot_boundary',
  'email_format',
  'password_too_common',
  'kana_format',
  'licence_format',
  'account_no_format',
  'account_no_too_short',
  'invoice_no_format',
  'signature_mismatch',
  'agreement_required',
  'hours_empty',
  'hours_overlap',
  'photo_not_found',
  'time_in_past',
  'code_format',
  'password_incorrect',
  'range_too_long',
  'phone_format',
);
export type FieldErrorCode = typeof FieldErrorCode.infer;

export const FieldError = type({
  /** A dotted path, such as `history.0.from`. Empty when the error concerns the whole input. */
  field: 'string',
  code: FieldErrorCode,
  'min?': 'number',
  'max?': 'number',
  'character?': 'string',
  /** Technical description for API clients; never shown to users. */
  'detail?': 'string',
});
export type FieldError = typeof FieldError.infer;

export type Violation = Omit<FieldError, 'field'>;

/** Records `violation` at the value being validated, or at `relativePath` below it. */
export function rejectField(
  traversal: Traversal,
  violation: Violation,
  relativePath: (string | number)[] = [],
): ArkError {
  // arktype copies additional properties of the input onto the error that it creates.
  const errorInput = { expected: violation.code, relativePath, violation };
  return traversal.error(errorInput);
}

function toViolation(error: ArkError): Violation {
  if ('violation' in error) return error.violation as Violation;
  if (error.code === 'required' || error.data === '') return { code: 'required' };
  if (error.code === 'maxLength') {
    return { code: Array.isArray(error.data) ? 'too_many' : 'too_long', max: error.rule };
  }
  return { code: 'invalid', detail: `must be ${error.expected}` };
}

export function toFieldErrors(errors: ArkErrors): FieldError[] {
  return [...errors].map((error) => ({ field: error.path.join('.'), ...toViolation(error) }));
}
