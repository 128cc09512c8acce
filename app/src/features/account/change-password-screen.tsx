import { PasswordChangeInput } from '@stylist/domain/auth/recovery-schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../../ui/layout/screen-header';
import { Text } from '../../ui/text';
import { PasswordField } from '../auth/credential-fields';
import { useAuthTranslation } from '../auth/translations';
import { useChangePassword } from './queries';
import { useAccountTranslation } from './translations';

export function ChangePasswordScreen(): ReactNode {
  const t = useAccountTranslation();
  const tAuth = useAuthTranslation();
  const changePassword = useChangePassword();
  const form = useSchemaForm({
    schema: PasswordChangeInput,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(input) {
      await changePassword.mutateAsync(input);
      showToast(t('changePassword.done'));
      goBack();
    },
  });

  return (
    <Screen
      title={t('changePassword.title')}
      footer={<SubmitButton form={form} label={t('changePassword.submit')} />}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('currentPassword')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={tAuth('newPassword')}
        isNew
        onSubmitEditing={form.submit}
      />
      <Notice message={t('changePassword.notice')} />
      <Text variant="support" color="muted">
        {t('changePassword.forgotten')}
      </Text>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
