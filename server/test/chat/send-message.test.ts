import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createHairdresser, createSalon } from '../support/builders';
import { test } from '../support/fixtures';
import { connectSocket } from '../support/socket-client';

async function sendFirstMessage(server, text: string) {
  const { id: salonId, staff } = await createSalon(server);
  const hairdresser = await createHairdresser(server);
  const staffSocket = await connectSocket(server, staff);
  const hairdresserSocket = await connectSocket(server, hairdresser);
  const threadId = `${salonId}:${hairdresser.id}`;
  await hairdresserSocket.sendRequest('send_message', { id: randomUUID(), threadId, text });
  return { staff, staffSocket, threadId };
}

test('delivers a message that exceeds the NOTIFY payload limit', async ({ server }) => {
  const text = '𠮷'.repeat(2000);

  const { staffSocket } = await sendFirstMessage(server, text);

  const frame = await staffSocket.waitForFrame(({ type }) => type === 'message');
  expect(frame.message).toMatchObject({ sequence: 1, text });
});

test('lists the thread as unread for the recipient', async ({ server }) => {
  const { staff, threadId } = await sendFirstMessage(server, 'こんにちは');

  const response = await staff.get('/threads');

  expect(response.body.items).toMatchObject([
    { id: threadId, lastMessageText: 'こんにちは', unreadCount: 1 },
  ]);
});

test('marking the thread as read clears its badges', async ({ server }) => {
  const { staff, threadId } = await sendFirstMessage(server, 'こんにちは');

  await staff.post(`/threads/${threadId}/read`, { sequence: 1 });

  expect((await staff.get(`/threads/${threadId}`)).body.unreadCount).toBe(0);
  expect((await staff.get('/me/badges')).body).toMatchObject({
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
  });
});
