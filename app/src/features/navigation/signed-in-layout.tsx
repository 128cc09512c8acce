import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { UserScopeProvider } from '../../core/session/user-scope-provider';
import { useStore } from '../../core/store';
import { useLanguageSync } from '../settings/queries';

export function SignedInLayout(): ReactNode {
  const user = useStore(useRuntime().session.user);
  const href = useUnstableGlobalHref();
  // Set only for a link that was opened while signed out. After a sign-out, the next person to
  // sign in must not be sent to the previous user's screen.
  const [requestedHref] = useState(user || href === '/' ? undefined : href);

  if (!user) return <Redirect href={{ pathname: '/sign-in', params: { next: requestedHref } }} />;
  return (
    <UserScopeProvider key={user.id} initialUser={user}>
      <SignedInStack />
    </UserScopeProvider>
  );
}

function SignedInStack(): ReactNode {
  useLanguageSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}
