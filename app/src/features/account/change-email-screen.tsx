import { EmailChangeInput } from '@stylist/domain/auth/recovery-schema';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCurrentUser } from '../../core/session/user-scope';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Card } from '../../ui/layout/card';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../../ui/layout/screen-header';
import { LabeledValue } from '../../ui/layout/section';
import { EmailField, PasswordField } from '../auth/credential-fields';
import type { SentCode } from '../auth/email-code';
import { useAuthTranslation } from '../auth/translations';
import { ConfirmEmailSheet } from './confirm-email-sheet';
import { useRequestEmailChange } from './queries';
import { useAccountTranslation } from './translations';

export function ChangeEmailScreen(): ReactNode {
  const t = useAccountTranslation();
  const tAuth = useAuthTranslation();
  const currentEmail = useCurrentUser().email;
  const requestChange = useRequestEmailChange();
  const [pendingChange, setPendingChange] = useState<(EmailChangeInput & SentCode) | null>(null);

  async function sendCode({ email, password }: EmailChangeInput): Promise<void> {
    const { challengeId } = await requestChange.mutateAsync({ email, password });
    setPendingChange({ challengeId, email, password });
  }

  const form = useSchemaForm({
    schema: EmailChangeInput,
    defaultValues: { email: '', password: '' },
    findErrors: ({ email }) =>
      email === currentEmail ? [{ field: 'email', code: 'duplicate' }] : [],
    onSubmit: sendCode,
  });

  return (
    <Screen
      title={t('changeEmail.title')}
      footer={<SubmitButton form={form} label={tAuth('code.send')} />}
    >
      <Card>
        <LabeledValue label={t('changeEmail.currentEmail')} value={currentEmail} />
      </Card>
      <EmailField
        control={form.control}
        name="email"
        label={t('changeEmail.newEmail')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('currentPassword')}
        onSubmitEditing={form.submit}
      />
      <Notice message={t('changeEmail.notice')} />
      {pendingChange && (
        <ConfirmEmailSheet
          sentCode={pendingChange}
          onResend={() => sendCode(pendingChange)}
          onConfirmed={() => {
            showToast(t('changeEmail.done'));
            goBack();
          }}
          onClose={() => setPendingChange(null)}
        />
      )}
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
