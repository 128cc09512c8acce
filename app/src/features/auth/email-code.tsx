import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@stylist/domain/auth/recovery-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import type { FieldBinding } from '../../ui/forms/field-binding';
import { TextField } from '../../ui/forms/text-field';
import { Column } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { TEXT_STYLES } from '../../ui/theme';
import { useAuthTranslation } from './translations';

/** A code that was requested for `email`. */
export interface SentCode {
  challengeId: string;
  email: string;
}

export function EmailCodeField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output, string> & { onSubmitEditing: () => void },
): ReactNode {
  const t = useAuthTranslation();
  return (
    <TextField
      {...props}
      label={t('code.label')}
      hint={t('code.hint', { length: EMAIL_CODE_LENGTH, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
    />
  );
}

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const t = useAuthTranslation();
  const resendCode = useMutation({ mutationFn: () => onResend() });
  return (
    <Column gap="xs">
      <Text variant="support" color="muted" align="center">
        {t('code.missing')}
      </Text>
      <Button
        variant="text"
        label={t('code.resend')}
        isLoading={resendCode.isPending}
        requiresConnection
        onPress={resendCode.mutate}
      />
      {resendCode.isSuccess && <Notice tone="good" message={t('code.resent')} />}
      <ErrorNotice error={resendCode.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TEXT_STYLES.title.fontSize, fontWeight: '700', letterSpacing: 4 },
});
