// The part of expo-notifications that the app uses, over the state of an imaginary phone.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

function createSystemState() {
  return {
    permission: { granted: false, canAskAgain: true },
    promptCount: 0,
    deviceToken: randomUUID(),
    channelIds: new Set<string>(),
    badgeCount: 0,
    lastResponse: null,
    foregroundHandler: null,
    hasDeliveredNotifications: true,
  };
}

const events = new EventEmitter();

export const notificationSystem = {
  ...createSystemState(),
  resetState: () => void Object.assign(notificationSystem, createSystemState()),
  tapNotification(data: object, identifier = randomUUID()) {
    notificationSystem.lastResponse = {
      notification: { request: { identifier, content: { data } } },
    };
    events.emit('response', notificationSystem.lastResponse);
  },
  rotateToken() {
    notificationSystem.deviceToken = randomUUID();
    events.emit('token', { data: notificationSystem.deviceToken });
  },
};

function addListener(eventName: string, listener) {
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}

export const AndroidImportance = { HIGH: 6 };
export const addPushTokenListener = (listener) => addListener('token', listener);
export const addNotificationResponseReceivedListener = (listener) =>
  addListener('response', listener);
export const getLastNotificationResponse = () => notificationSystem.lastResponse;
export const clearLastNotificationResponse = () => void (notificationSystem.lastResponse = null);
export const getPermissionsAsync = async () => notificationSystem.permission;
export const setNotificationChannelAsync = async (id: string) =>
  notificationSystem.channelIds.add(id);
export const setNotificationHandler = (handler) =>
  void (notificationSystem.foregroundHandler = handler);
export const setBadgeCountAsync = async (count: number) => (notificationSystem.badgeCount = count);

export async function dismissAllNotificationsAsync() {
  notificationSystem.hasDeliveredNotifications = false;
}

export async function requestPermissionsAsync() {
  notificationSystem.promptCount += 1;
  notificationSystem.permission = { granted: true, canAskAgain: true };
}

export async function getExpoPushTokenAsync({ devicePushToken }) {
  // Like the real one, asking the system for its token also calls the token listeners.
  if (!devicePushToken) events.emit('token', { data: notificationSystem.deviceToken });
  return { data: `ExponentPushToken[${notificationSystem.deviceToken}]` };
}
