import { beforeEach, expect, jest, test } from '@jest/globals';
import { createChatPair, sendMessages } from '@stylist/server/test/support/chat';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { notificationSystem } from '../native-mocks/notifications';
import { getCurrentPath, launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { waitForNetworkIdle } from '../support/test-server';
import { fillField, findHeading, pressButton } from '../support/user-actions';

let staff;
let pushData;

beforeEach(async () => {
  const pair = await createChatPair(server);
  staff = pair.staff;
  await sendMessages(server, pair.hairdresser, pair.threadId, ['Hello']);
  const [notification] = (await staff.get('/notifications')).body.items;
  pushData = {
    notificationId: notification.id,
    userId: staff.id,
    path: `/threads/${pair.threadId}`,
  };
});

test('a push tapped at cold start opens its item once, above the home tab', async () => {
  notificationSystem.tapNotification(pushData);

  await launchAppAs(server, staff);

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  await pressButton('Back');
  await waitFor(() => expect(getCurrentPath()).toBe('/schedule'));
});

test("another user's push opens nothing", async () => {
  notificationSystem.tapNotification({ ...pushData, userId: 'previous-user' });

  await launchAppAs(server, staff);

  await waitFor(() => expect(notificationSystem.lastResponse).toBeNull());
  await waitForNetworkIdle();
  expect(getCurrentPath()).toBe('/schedule');
});

test('a push for the open thread shows no banner', async () => {
  await launchAppAs(server, staff, pushData.path);
  await screen.findByText('Hello');
  const handlePush = (data) =>
    notificationSystem.foregroundHandler.handleNotification({ request: { content: { data } } });

  expect(await handlePush(pushData)).toMatchObject({ shouldShowBanner: false });
  expect(await handlePush({ ...pushData, path: '/other' })).toMatchObject({
    shouldShowBanner: true,
  });
});

test('the first message asks for the permission and registers the phone', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await launchAppAs(server, staff, pushData.path);
  await fillField('Message', 'Welcome');
  expect(notificationSystem.promptCount).toBe(0);

  await pressButton('Send');

  expect(await screen.findByText('sent')).toBeOnTheScreen();
  const listUrls = () => fetchSpy.mock.calls.map(([request]) => request.url);
  await waitFor(() => expect(listUrls()).toContain(`${server.origin}/api/v1/me/device`));
  expect(notificationSystem.promptCount).toBe(1);
});

test('a denied permission links to the system settings', async () => {
  notificationSystem.permission = { granted: false, canAskAgain: false };
  await launchAppAs(server, staff, '/settings');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('signing out clears the icon badge and the delivered notifications', async () => {
  await launchAppAs(server, staff, '/settings');
  await waitFor(() => expect(notificationSystem.badgeCount).toBe(1));

  await pressButton('Sign out');
  await findHeading('Sign out?');
  await pressButton('Sign out');

  await findHeading('Sign in');
  expect(notificationSystem).toMatchObject({ badgeCount: 0, hasDeliveredNotifications: false });
});
