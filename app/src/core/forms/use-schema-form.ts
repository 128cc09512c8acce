import { Refusal } from '@stylist/domain/refusals';
import type { FieldError } from '@stylist/domain/validation/field-errors';
import { createValidator, type Schema } from '@stylist/domain/validation/validate';
import { useMemo, useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type FieldErrors,
  type FieldValues,
  type Path,
  type ResolverOptions,
  type UseFormReturn,
} from 'react-hook-form';
import { getProblem } from '../api/errors';
import { useFieldErrorTranslation } from '../i18n/field-error-translations';

interface SchemaFormOptions<Values extends FieldValues, Output> {
  /** The schema that the server validates with. Its field paths are the form's field names. */
  schema: Schema<Output>;
  /** If these change, for example after a refetch, fields that the user has not edited follow. */
  defaultValues: Values;
  /** Converts the form's values to the schema's input, if their shapes differ. */
  toInput?: (values: Values) => unknown;
  /** Checks the rules that a schema cannot express, such as those that depend on the clock. */
  findErrors?: (output: Output) => FieldError[];
  onSubmit: (output: Output) => Promise<unknown>;
}

export interface SchemaForm<Values extends FieldValues, Output = unknown> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates and submits. Does nothing while a submission is in progress. */
  submit: () => void;
  /** Why the last submission failed, unless the reason is shown on a field; otherwise null. */
  submitError: unknown;
}

function listMountedFields<Values extends FieldValues>({
  names = [],
  fields,
}: ResolverOptions<Values>): string[] {
  return names.filter((name) => get(fields, `${name}.mount`) === true);
}

/** A form whose client-side and server-side field errors both appear, translated, on their fields. */
export function useSchemaForm<Values extends FieldValues, Output>(
  options: SchemaFormOptions<Values, Output>,
): SchemaForm<Values, Output> {
  const { schema, defaultValues, toInput, findErrors, onSubmit } = options;
  const t = useFieldErrorTranslation();
  const validate = useMemo(() => createValidator(schema), [schema]);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmitting = useRef(false);
  const submittedFields = useRef<string[]>(null);

  const toFormError = (error: FieldError): { type: string; message: string } => ({
    type: error.code,
    message: t(error.code, { replace: error }),
  });

  /** The control of a list or an object also shows the errors of its members. */
  function isShownOnField({ field }: FieldError): boolean {
    return submittedFields.current?.some((name) => `${field}.`.startsWith(`${name}.`)) ?? false;
  }

  const form = useForm<Values, unknown, Output>({
    values: defaultValues,
    resetOptions: {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
      keepIsSubmitSuccessful: true,
    },
    resolver(values, _context, resolverOptions) {
      const result = validate(toInput ? toInput(values) : values);
      const fieldErrors = result.isValid ? (findErrors?.(result.value) ?? []) : result.errors;
      // Only the validation that starts a submission receives every field.
      if (isSubmitting.current && !submittedFields.current) {
        submittedFields.current = listMountedFields(resolverOptions);
        if (fieldErrors.length > 0 && !fieldErrors.some(isShownOnField)) {
          setSubmitError(new Refusal('validation_failed', { errors: fieldErrors }));
        }
      }
      if (result.isValid && fieldErrors.length === 0) return { values: result.value, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const error of fieldErrors) set(errors, error.field, toFormError(error));
      return { values: {}, errors };
    },
  });

  function showSubmitError(error: unknown): void {
    const fieldErrors = (getProblem(error)?.errors ?? []).filter(
      ({ field }) => get(form.getValues(), field) !== undefined,
    );
    if (!fieldErrors.some(isShownOnField)) setSubmitError(error);
    fieldErrors.forEach((fieldError, index) =>
      form.setError(fieldError.field as Path<Values>, toFormError(fieldError), {
        shouldFocus: index === 0,
      }),
    );
  }

  function submit(): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    submittedFields.current = null;
    setSubmitError(null);
    void form
      .handleSubmit((output) => onSubmit(output))()
      .catch(showSubmitError)
      .finally(() => (isSubmitting.current = false));
  }

  return { ...form, submit, submitError };
}
