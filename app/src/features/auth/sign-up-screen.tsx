import { SignUpInput, type Role } from '@stylist/domain/auth/schema';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { readData } from '../../core/api/create-api';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useLanguage } from '../../core/i18n/language';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { AuthErrorNotice } from './auth-error-notice';
import { EmailField, PasswordField } from './credential-fields';
import { LegalConsent } from './legal-links';
import { RolePicker } from './role-picker';
import { useAuthTranslation } from './translations';

const DEFAULT_VALUES: { email: string; password: string; role: Role } = {
  email: '',
  password: '',
  role: 'hairdresser',
};

export function SignUpScreen(): ReactNode {
  const t = useAuthTranslation();
  const language = useLanguage();
  const { publicApi, session } = useRuntime();
  const form = useSchemaForm({
    schema: SignUpInput,
    defaultValues: DEFAULT_VALUES,
    async onSubmit(account) {
      const body = { ...account, language, refreshTokenDelivery: session.refreshTokenDelivery };
      await session.start(await readData(publicApi.POST('/auth/sign-up', { body })));
    },
  });
  const { field: role } = useController({ control: form.control, name: 'role' });

  return (
    <Screen
      title={t('signUp.title')}
      offlineMessage={t('offline')}
      footer={
        <>
          <AuthErrorNotice error={form.submitError} />
          <Button
            variant="filled"
            label={t('signUp.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <RolePicker value={role.value} onChange={role.onChange} />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={form.submit} />
      <LegalConsent />
    </Screen>
  );
}
