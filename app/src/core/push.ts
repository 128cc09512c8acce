import type { DeviceInput, PushData } from '@stylist/domain/notifications/schema';

/** `requestable` can still show the system prompt; `denied` changes only in system settings. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

/** The device's push notifications. Each method that takes a callback returns its remover. */
export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
  /** Reports the current push token, and each one that replaces it. */
  subscribeToDevice: (listener: (device: DeviceInput) => void) => () => void;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps: (listener: (data: PushData) => void) => () => void;
  /** Decides which notifications are shown while the app is open. Without a filter, none is. */
  setForegroundFilter: (shouldShow: (data: PushData) => boolean) => () => void;
  /** Removes the delivered notifications from the lock screen and the notification center. */
  dismissNotifications: () => void;
}
