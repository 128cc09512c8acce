import { SignInInput } from '@stylist/domain/auth/schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useRuntime } from '../../core/runtime';
import { useStore } from '../../core/store';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Card } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { Screen } from '../../ui/layout/screen';
import { SalonIllustration } from '../../ui/salon-illustration';
import { Text } from '../../ui/text';
import { LanguageButton } from '../settings/language-controls';
import { AuthErrorNotice } from './auth-error-notice';
import { EmailField, PasswordField } from './credential-fields';
import { useEmailDraft } from './email-draft';
import { signIn } from './queries';
import { useAuthTranslation } from './translations';

// On a smaller phone, the illustration would push the buttons off the screen. The width decides,
// because the keyboard can change the height.
const MIN_ILLUSTRATED_WIDTH = 360;

export function SignInScreen(): ReactNode {
  const t = useAuthTranslation();
  const runtime = useRuntime();
  const wasEndedRemotely = useStore(runtime.session.wasEndedRemotely);
  const emailDraft = useEmailDraft();
  const hasIllustration = useWindowDimensions().width >= MIN_ILLUSTRATED_WIDTH;
  const params = useLocalSearchParams<{ next?: string }>();
  const form = useSchemaForm({
    schema: SignInInput,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) => signIn(runtime, credentials),
  });

  function openPasswordReset(): void {
    emailDraft.setState(form.getValues('email'));
    router.push({ pathname: '/reset-password', params });
  }

  return (
    <Screen
      title={t('signIn.title')}
      isRoot
      actions={<LanguageButton />}
      offlineMessage={t('offline')}
    >
      {wasEndedRemotely && <Notice tone="warn" message={t('signIn.endedRemotely')} />}
      <Card flush>
        {hasIllustration && <SalonIllustration height={132} />}
        <Column gap="xs" padding="lg">
          <Text variant="heading">{t('tagline')}</Text>
          <Text variant="support" color="muted">
            {t('introduction')}
          </Text>
        </Column>
      </Card>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <Column gap="sm">
        <AuthErrorNotice error={form.submitError} />
        <Button
          variant="filled"
          label={t('signIn.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={form.submit}
        />
        <Button
          label={t('signIn.toSignUp')}
          onPress={() => router.push({ pathname: '/sign-up', params })}
        />
        <Button variant="text" label={t('signIn.toReset')} onPress={openPasswordReset} />
      </Column>
    </Screen>
  );
}
