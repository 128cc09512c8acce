import { PASSWORD_MIN_LENGTH } from '@stylist/domain/auth/schema';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../../ui/controls/icon-button';
import type { FieldBinding } from '../../ui/forms/field-binding';
import { TextField } from '../../ui/forms/text-field';
import { useAuthTranslation } from './translations';

interface CredentialFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output,
  string
> {
  label?: string;
  onSubmitEditing?: () => void;
}

export function EmailField<Values extends FieldValues, Output>({
  label,
  ...props
}: CredentialFieldProps<Values, Output>): ReactNode {
  const t = useAuthTranslation();
  return (
    <TextField
      {...props}
      label={label ?? t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

/** `isNew` marks a password that is being chosen, so that password managers offer to create one. */
export function PasswordField<Values extends FieldValues, Output>({
  label,
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }): ReactNode {
  const t = useAuthTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint', { min: PASSWORD_MIN_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
