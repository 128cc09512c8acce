import { PasswordResetRequest } from '@stylist/domain/auth/recovery-schema';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useRuntime } from '../../core/runtime';
import { useStore } from '../../core/store';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { EmailField } from './credential-fields';
import type { SentCode } from './email-code';
import { useEmailDraft } from './email-draft';
import { NewPasswordStep } from './new-password-step';
import { requestPasswordReset } from './queries';
import { useAuthTranslation } from './translations';

/** Both steps read the same whether or not the address has an account. */
export function ResetPasswordScreen(): ReactNode {
  const t = useAuthTranslation();
  const runtime = useRuntime();
  const defaultEmail = useStore(useEmailDraft());
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function sendCode(email: string): Promise<void> {
    const { challengeId } = await requestPasswordReset(runtime, email);
    setSentCode({ challengeId, email });
  }

  const form = useSchemaForm({
    schema: PasswordResetRequest,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => sendCode(email),
  });

  if (sentCode) {
    return (
      <NewPasswordStep
        sentCode={sentCode}
        onResend={() => sendCode(sentCode.email)}
        onChangeEmail={() => setSentCode(null)}
      />
    );
  }
  return (
    <Screen
      title={t('reset.title')}
      offlineMessage={t('offline')}
      footer={<SubmitButton form={form} label={t('code.send')} />}
    >
      <Text>{t('reset.introduction')}</Text>
      <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
    </Screen>
  );
}
