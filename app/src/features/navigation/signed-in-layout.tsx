import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { UserScopeProvider } from '../../core/session/user-scope-provider';
import { useStore } from '../../core/store';
import { ChatProvider } from '../chat/chat-provider';
import { usePushNotifications } from '../notifications/use-push-notifications';
import { OfflinePrefetcher } from '../offline/offline-prefetcher';
import { useLanguageSync } from '../settings/queries';
import { useMembershipEndRedirect } from '../teams/use-membership-end-redirect';
import { ScreenErrorFallback } from './fallback-screens';
import { RoleGuard } from './role-guard';

export function SignedInLayout(): ReactNode {
  const { session } = useRuntime();
  const user = useStore(session.user);
  const wipeCount = useStore(session.wipeCount);
  const href = useUnstableGlobalHref();
  const [entry] = useState({ href, wasSignedIn: user !== null });
  useMembershipEndRedirect(user);

  if (!user) {
    // Sign-in returns only to a link that was opened without a valid session. After a sign-out,
    // the next person to sign in must not be sent to the previous user's screen.
    const isEntryPending = !entry.wasSignedIn || !session.hasReceivedGrant();
    const next = isEntryPending && entry.href !== '/' ? entry.href : undefined;
    return <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
  }
  return (
    <UserScopeProvider key={wipeCount} initialUser={user}>
      <SignedInStack />
    </UserScopeProvider>
  );
}

function SignedInStack(): ReactNode {
  useLanguageSync();
  usePushNotifications();
  return (
    <ChatProvider>
      <Stack
        screenOptions={{ headerShown: false }}
        unstable_screenErrorBoundary={ScreenErrorFallback}
        screenLayout={({ route, children }) => (
          <RoleGuard routeName={route.name}>{children}</RoleGuard>
        )}
      />
      <OfflinePrefetcher />
    </ChatProvider>
  );
}
