import { Redirect, Stack, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { useStore } from '../../core/store';
import { EmailDraftProvider } from '../auth/email-draft';
import { getHomePath } from './home-path';

// `//host` and `/\host` are URLs of another site.
const APP_PATH = /^\/\w/;

export function SignedOutLayout(): ReactNode {
  const user = useStore(useRuntime().session.user);
  const { next = '' } = useGlobalSearchParams<{ next?: string }>();
  if (user) return <Redirect href={APP_PATH.test(next) ? next : getHomePath(user)} />;
  return (
    <EmailDraftProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </EmailDraftProvider>
  );
}
