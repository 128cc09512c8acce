import { MINUTE_MS } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { createHairdresser } from '../support/builders';
import { buildMessageTexts, createChatPair, sendMessages } from '../support/chat';
import { test } from '../support/fixtures';
import { connectSocket } from '../support/socket-client';

async function createUnreadThread(server, messageCount: number) {
  const pair = await createChatPair(server);
  await sendMessages(server, pair.hairdresser, pair.threadId, buildMessageTexts(messageCount));
  const path = `/threads/${pair.threadId}`;
  return {
    ...pair,
    path,
    markRead: (sequence: number) => pair.staff.post(`${path}/read`, { sequence }),
    getUnreadCount: async () => (await pair.staff.get(path)).body.unreadCount,
  };
}

function getTexts(...pages) {
  return pages.flatMap(({ items }) => items.map(({ text }) => text));
}

test('paging backward starts at the newest 50 messages', async ({ server }) => {
  const { staff, path } = await createUnreadThread(server, 53);

  const { body: newest } = await staff.get(`${path}/messages`);
  const { body: oldest } = await staff.get(`${path}/messages?cursor=${newest.nextCursor}`);

  expect(newest.items).toHaveLength(50);
  expect(getTexts(oldest, newest)).toEqual(buildMessageTexts(53));
  expect(oldest.nextCursor).toBeNull();
});

test('paging forward returns every message after a sequence', async ({ server }) => {
  const { staff, path } = await createUnreadThread(server, 53);

  const { body: first } = await staff.get(`${path}/messages?after=1`);
  const { body: second } = await staff.get(`${path}/messages?after=${first.nextCursor}`);

  expect(getTexts(first, second)).toEqual(buildMessageTexts(53).slice(1));
  expect(second.nextCursor).toBeNull();
});

test('threads are listed by their last message, newest first', async ({ server }) => {
  const { salon, staff } = await createUnreadThread(server, 2);
  const other = await createHairdresser(server);
  server.clock.advanceBy(MINUTE_MS);
  await sendMessages(server, other, `${salon.id}:${other.id}`, ['newer']);

  const response = await staff.get('/threads');

  expect(response.body.items).toMatchObject([
    { lastMessageText: 'newer', lastSequence: 1, unreadCount: 1 },
    { lastMessageText: 'message 2', lastSequence: 2, unreadCount: 2 },
  ]);
});

test('reading through 10 as 11 arrives leaves 1 unread', async ({ server }) => {
  const { hairdresser, threadId, markRead, getUnreadCount } = await createUnreadThread(server, 10);

  await Promise.all([markRead(10), sendMessages(server, hairdresser, threadId, ['eleventh'])]);

  expect(await getUnreadCount()).toBe(1);
});

test("reading tells the user's other devices to refetch", async ({ server }) => {
  const { staff, markRead } = await createUnreadThread(server, 0);
  const secondDevice = await connectSocket(server, staff);

  await markRead(0);

  const frame = await secondDevice.waitForFrame(({ type }) => type === 'changed');
  expect(frame.topics).toContain('threads');
});

test('an outdated device does not move the read mark backward', async ({ server }) => {
  const { markRead, getUnreadCount } = await createUnreadThread(server, 3);
  await markRead(3);

  await markRead(1);

  expect(await getUnreadCount()).toBe(0);
});

test('a mark beyond the last message does not cover later ones', async ({ server }) => {
  const { hairdresser, threadId, markRead, getUnreadCount } = await createUnreadThread(server, 1);
  await markRead(99);

  await sendMessages(server, hairdresser, threadId, ['later']);

  expect(await getUnreadCount()).toBe(1);
});

test("the sender's own messages are not unread", async ({ server }) => {
  const { hairdresser } = await createUnreadThread(server, 2);

  expect((await hairdresser.get('/me/badges')).body.unreadMessageCount).toBe(0);
});

test('reading a thread clears its badges', async ({ server }) => {
  const { staff, markRead } = await createUnreadThread(server, 1);

  await markRead(1);

  expect((await staff.get('/me/badges')).body).toMatchObject({
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
  });
});
