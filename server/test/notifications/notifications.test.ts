import { describeNotification } from '@stylist/domain/notifications/describe-notification';
import { expect } from 'vitest';
import { applyToSalon, createBooking, createRenter, createSalon } from '../support/builders';
import { createChatPair, sendMessages } from '../support/chat';
import { test } from '../support/fixtures';
import { TOMORROW } from '../support/test-clock';

async function listNotifications(user) {
  return (await user.get('/notifications')).body.items;
}

/** Gives the staff three notifications: an application, a signature and a booking. */
async function createBookedSalon(server) {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  return { staff: salon.staff, renter, booking };
}

test('each notification leads to its item, newest first', async ({ server }) => {
  const { staff, renter, booking } = await createBookedSalon(server);

  const notifications = await listNotifications(staff);

  expect(notifications.map((item) => describeNotification(item, 'en').path)).toEqual([
    `/bookings/${booking.id}`,
    `/contracts/${renter.contractId}`,
    `/applications/${renter.applicationId}`,
  ]);
});

test('a thread has one notification, for its latest message', async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);

  await sendMessages(server, hairdresser, threadId, ['first', 'second']);

  expect(await listNotifications(staff)).toMatchObject([{ messagePreview: 'second' }]);
});

test('paging continues after a message has replaced the last notification of a page', async ({
  server,
}) => {
  const { salon, staff, hairdresser, threadId } = await createChatPair(server);
  await applyToSalon(hairdresser, salon);
  await sendMessages(server, hairdresser, threadId, ['first']);
  // With the renter's application and signature, 19 newer notifications precede that message's.
  const renter = await createRenter(server, salon);
  for (let day = 10; day < 27; day++)
    await createBooking(renter, salon.seatId, `2027-01-${day} 10:00`);
  const { nextCursor } = (await staff.get('/notifications')).body;
  await sendMessages(server, hairdresser, threadId, ['second']);

  const { body } = await staff.get(`/notifications?cursor=${nextCursor}`);

  expect(body.items).toMatchObject([{ kind: 'application_received' }]);
});

test('badges count messages, notifications and pending applications', async ({ server }) => {
  const { salon, staff, hairdresser, threadId } = await createChatPair(server);
  await applyToSalon(hairdresser, salon);
  await sendMessages(server, hairdresser, threadId, ['first', 'second', 'third']);

  const response = await staff.get('/me/badges');

  expect(response.body).toMatchObject({
    unreadMessageCount: 3,
    unreadNotificationCount: 2,
    pendingApplicationCount: 1,
  });
});

test.for([
  [false, [false, true, false]],
  [true, [false, true, true]],
])(
  'marking with includeOlder=%s leaves newer ones unread',
  async ([includeOlder, expected], { server }) => {
    const { staff } = await createBookedSalon(server);
    const [, middle] = await listNotifications(staff);

    await staff.post(`/notifications/${middle.id}/read`, { includeOlder });

    expect((await listNotifications(staff)).map(({ readAt }) => readAt !== null)).toEqual(expected);
  },
);
