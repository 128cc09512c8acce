import { PasswordConfirmation } from '@stylist/domain/auth/recovery-schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { PasswordField } from './credential-fields';

interface PasswordSheetProps {
  title: string;
  message: string;
  /** Names the result, such as "Delete account". */
  confirmLabel: string;
  /** The sheet closes when the promise resolves, and shows the error if it rejects. */
  onConfirm: (password: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a write for which the server requires the current password. */
export function PasswordSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: PasswordSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: PasswordConfirmation,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onConfirm(password).then(onClose),
  });
  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} variant="danger" label={confirmLabel} />}
    >
      <Text>{message}</Text>
      <PasswordField control={form.control} name="password" />
    </Sheet>
  );
}
