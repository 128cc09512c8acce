import { EmailCodeInput } from '@stylist/domain/auth/recovery-schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { EmailCodeField, ResendCodeButton, type SentCode } from '../auth/email-code';
import { useConfirmEmail } from './queries';
import { useAccountTranslation } from './translations';

interface ConfirmEmailSheetProps {
  sentCode: SentCode;
  onResend: () => Promise<unknown>;
  onConfirmed: () => void;
  onClose: () => void;
}

/** Takes the code that makes `sentCode.email` the user's confirmed address. */
export function ConfirmEmailSheet({
  sentCode: { challengeId, email },
  onResend,
  onConfirmed,
  onClose,
}: ConfirmEmailSheetProps): ReactNode {
  const t = useAccountTranslation();
  const confirmEmail = useConfirmEmail();
  const form = useSchemaForm({
    schema: EmailCodeInput,
    defaultValues: { code: '' },
    toInput: ({ code }) => ({ challengeId, code }),
    async onSubmit(input) {
      await confirmEmail.mutateAsync(input);
      onClose();
      onConfirmed();
    },
  });
  return (
    <Sheet
      title={t('confirmEmail.title')}
      // Closing discards the challenge id, without which the mailed code is unusable.
      hasUnsavedInput
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('confirmEmail.submit')} />}
    >
      <Text>{t('confirmEmail.sent', { email })}</Text>
      <EmailCodeField control={form.control} name="code" onSubmitEditing={form.submit} />
      <ResendCodeButton onResend={() => onResend().then(() => form.setValue('code', ''))} />
    </Sheet>
  );
}
