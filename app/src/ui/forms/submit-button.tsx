import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../controls/button';
import { ErrorNotice } from '../feedback/notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabledReason'> {
  form: { submit: () => void; submitError: unknown; formState: { isSubmitting: boolean } };
}

/** Submits `form`, and shows above the button why the last submission failed. */
export function SubmitButton({
  form,
  variant = 'filled',
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button
        {...buttonProps}
        variant={variant}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={form.submit}
      />
    </>
  );
}
