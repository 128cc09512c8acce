import type { PushData } from '@stylist/domain/notifications/schema';
import type { Topic } from '@stylist/domain/realtime/topics';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser, useUserScope } from '../../core/session/user-scope';
import { useStore } from '../../core/store';
import { useBadges, useMarkNotificationRead, useRegisterDevice } from './queries';
import { usePushPermission } from './use-push-permission';

/** After a write under one of these topics, the user has a reason to expect news. */
const PROMPTING_TOPICS: Topic[] = ['applications', 'bookings', 'salon'];

function usePermissionPrompt(): void {
  const queryClient = useQueryClient();
  const { requestPermissionOnce } = usePushPermission();
  const showPrompt = useEffectEvent(requestPermissionOnce);
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const writtenTopics = event.mutation.options.mutationKey ?? [];
        if (PROMPTING_TOPICS.some((topic) => writtenTopics.includes(topic))) showPrompt();
      }),
    [queryClient],
  );
}

/** Registers after each reconnection, which also retries a registration that has failed. */
function useDeviceRegistration(): void {
  const { push } = useRuntime().services;
  const isConnected = useStore(useUserScope().socket.isConnected);
  const { permission } = usePushPermission();
  const { mutate: registerDevice } = useRegisterDevice();
  useEffect(() => {
    if (!isConnected || permission !== 'granted') return undefined;
    return push?.subscribeToDevice(registerDevice);
  }, [isConnected, permission, push, registerDevice]);
}

function usePushRouting(): void {
  const { push } = useRuntime().services;
  const userId = useCurrentUser().id;
  const currentPath = usePathname();
  const { mutate: markRead } = useMarkNotificationRead();

  const openItem = useEffectEvent((data: PushData) => {
    if (data.userId !== userId) return;
    markRead({ id: data.notificationId });
    if (data.path !== currentPath) router.push(data.path);
  });
  // A cold start redirects from `/` to the home tab, which would replace a screen opened earlier.
  const hasRedirected = currentPath !== '/';
  useEffect(() => {
    if (!hasRedirected) return undefined;
    return push?.subscribeToTaps((data) => openItem(data));
  }, [hasRedirected, push]);

  useEffect(
    () => push?.setForegroundFilter((data) => data.userId === userId && data.path !== currentPath),
    [currentPath, push, userId],
  );
}

function useAppBadge(): void {
  const { services, session } = useRuntime();
  const { push, setBadgeCount } = services;
  const unreadCount = useBadges().data?.unreadNotificationCount;
  useEffect(() => {
    if (unreadCount !== undefined) setBadgeCount(unreadCount);
  }, [setBadgeCount, unreadCount]);
  useEffect(
    () =>
      session.wipeCount.subscribe(() => {
        setBadgeCount(0);
        push?.dismissNotifications();
      }),
    [push, session, setBadgeCount],
  );
}

/** Connects the signed-in user to the device's notifications. Call it once. */
export function usePushNotifications(): void {
  usePermissionPrompt();
  useDeviceRegistration();
  usePushRouting();
  useAppBadge();
}
