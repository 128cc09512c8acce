import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResetPasswordScreen } from '../../features/auth/reset-password-screen';

export default function ResetPasswordRoute(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ResetPasswordScreen defaultEmail={email} />;
}
