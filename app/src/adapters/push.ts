import { PUSH_CHANNEL_ID, PushData, type DeviceInput } from '@stylist/domain/notifications/schema';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../core/i18n/i18n';
import type { PushPermission, PushService } from '../core/push';

/** Android 13 and later show the permission prompt only after a channel exists. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: i18n.t('title', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  await ensureAndroidChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function subscribeToDevice(listener: (device: DeviceInput) => void): () => void {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  // Without `devicePushToken`, Expo asks the system for it, which calls the token listener again.
  function reportToken(devicePushToken?: Notifications.DevicePushToken): void {
    Notifications.getExpoPushTokenAsync({ devicePushToken }).then(
      ({ data }) => listener({ pushToken: data, platform }),
      (error: unknown) => console.warn('getExpoPushTokenAsync failed', error),
    );
  }

  const subscription = Notifications.addPushTokenListener(reportToken);
  reportToken();
  return () => subscription.remove();
}

function subscribeToTaps(listener: (data: PushData) => void): () => void {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastIdentifier: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    Notifications.clearLastNotificationResponse();
    const request = response?.notification.request;
    if (!request || request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    if (PushData.allows(request.content.data)) listener(request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function setForegroundFilter(shouldShow: (data: PushData) => boolean): () => void {
  Notifications.setNotificationHandler({
    handleNotification({ request: { content } }) {
      const isShown = PushData.allows(content.data) && shouldShow(content.data);
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
  return () => Notifications.setNotificationHandler(null);
}

export const push: PushService | null = {
  getPermission,
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  subscribeToDevice,
  subscribeToTaps,
  setForegroundFilter,
  dismissNotifications: () => void Notifications.dismissAllNotificationsAsync(),
};

export function setBadgeCount(count: number): void {
  void Notifications.setBadgeCountAsync(count);
}
