import { PasswordResetInput } from '@stylist/domain/auth/recovery-schema';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { isRefusal } from '../../core/api/errors';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../../ui/layout/screen-header';
import { SupportButton } from '../support/support-button';
import { PasswordField } from './credential-fields';
import { EmailCodeField, ResendCodeButton, type SentCode } from './email-code';
import { resetPassword, signIn } from './queries';
import { useAuthTranslation } from './translations';

/** The facts on file that the server asks for if the address was never confirmed. */
const FACT_INPUT_PROPS = {
  birthDate: {
    placeholder: 'YYYY/MM/DD',
    autoComplete: 'birthdate-full',
    keyboardType: 'numbers-and-punctuation',
  },
  salonName: { autoComplete: 'organization' },
} as const;
type FactName = keyof typeof FACT_INPUT_PROPS;

const DEFAULT_VALUES = { code: '', newPassword: '', birthDate: '', salonName: '' };

interface NewPasswordStepProps {
  sentCode: SentCode;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

export function NewPasswordStep({
  sentCode: { challengeId, email },
  onResend,
  onChangeEmail,
}: NewPasswordStepProps): ReactNode {
  const t = useAuthTranslation();
  const runtime = useRuntime();
  const [requiredFact, setRequiredFact] = useState<FactName | null>(null);
  const [isPasswordReset, setIsPasswordReset] = useState(false);

  async function resetAndSignIn(input: PasswordResetInput): Promise<void> {
    await resetPassword(runtime, input);
    setIsPasswordReset(true);
    showToast(t('reset.done'));
    // The code is used up, so a failed sign-in can be retried only on the sign-in screen.
    await signIn(runtime, { email, password: input.newPassword }).catch(goBack);
  }

  function askForRequiredFact(error: unknown): void {
    if (isRefusal(error, 'birth_date_required')) setRequiredFact('birthDate');
    else if (isRefusal(error, 'salon_name_required')) setRequiredFact('salonName');
    else throw error;
  }

  const form = useSchemaForm({
    schema: PasswordResetInput,
    defaultValues: DEFAULT_VALUES,
    toInput: ({ code, newPassword, ...facts }) => ({
      challengeId,
      code,
      newPassword,
      ...(requiredFact && { [requiredFact]: facts[requiredFact] }),
    }),
    onSubmit: (input) => resetAndSignIn(input).catch(askForRequiredFact),
  });

  const { isDirty, isSubmitting } = form.formState;
  // To the form, a submission that only reveals a required fact also counts as successful.
  const formState = { isDirty, isSubmitting, isSubmitSuccessful: isPasswordReset };

  return (
    <Screen
      title={t('reset.title')}
      offlineMessage={t('offline')}
      footer={<SubmitButton form={form} label={t('reset.submit')} />}
    >
      <Notice
        icon={Mail}
        message={t('reset.sent', { email })}
        action={<Button variant="text" label={t('reset.changeEmail')} onPress={onChangeEmail} />}
      />
      <EmailCodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
      {requiredFact && (
        <TextField
          {...FACT_INPUT_PROPS[requiredFact]}
          control={form.control}
          name={requiredFact}
          label={t(`reset.${requiredFact}.label`)}
          hint={t(`reset.${requiredFact}.hint`)}
          autoFocus
        />
      )}
      <ResendCodeButton onResend={() => onResend().then(() => form.setValue('code', ''))} />
      {requiredFact && <SupportButton />}
      <UnsavedChangesGuard form={{ formState }} />
    </Screen>
  );
}
