import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { push } from '../../src/adapters/push';
import { notificationSystem } from '../native-mocks/notifications';

const DATA = { notificationId: 'notification', userId: 'user', path: '/bookings/1' };

test.each([
  [true, true, 'granted'],
  [false, true, 'requestable'],
  [false, false, 'denied'],
])('granted=%s and canAskAgain=%s is %s', async (granted, canAskAgain, expected) => {
  notificationSystem.permission = { granted, canAskAgain };

  expect(await push.getPermission()).toBe(expected);
});

test("Android has the server's channel before the permission is requested", async () => {
  await push.getPermission();

  expect([...notificationSystem.channelIds]).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test('a rotated token is reported', async () => {
  const listener = jest.fn();
  const unsubscribe = push.subscribeToDevice(listener);

  notificationSystem.rotateToken();

  const pushToken = `ExponentPushToken[${notificationSystem.deviceToken}]`;
  await waitFor(() =>
    expect(listener).toHaveBeenLastCalledWith({ pushToken, platform: Platform.OS }),
  );
  unsubscribe();
});

test('the tap that launched the app is reported once', () => {
  const listener = jest.fn();
  notificationSystem.tapNotification(DATA, 'launch');

  const unsubscribe = push.subscribeToTaps(listener);
  notificationSystem.tapNotification(DATA, 'launch');
  unsubscribe();
  push.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('a tap without valid data is ignored', () => {
  const listener = jest.fn();
  notificationSystem.tapNotification({ path: 1 });

  push.subscribeToTaps(listener)();

  expect(listener).not.toHaveBeenCalled();
});
