import { expect } from 'vitest';
import {
  buildMessageInput,
  buildMessageTexts,
  createChatPair,
  requestSend,
  sendMessages,
} from '../support/chat';
import { test } from '../support/fixtures';
import { connectSocket } from '../support/socket-client';
import { TEST_START } from '../support/test-clock';

test.for([
  ['a short message', 'こんにちは'],
  ['a message above the NOTIFY payload limit', '𠮷'.repeat(2000)],
])('%s reaches the recipient', async ([, text], { server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const recipient = await connectSocket(server, staff);

  await sendMessages(server, hairdresser, threadId, [text]);

  const frame = await recipient.waitForFrame(({ type }) => type === 'message');
  expect(frame.message).toMatchObject({ sequence: 1, senderId: hairdresser.id, text });
});

test('an acknowledged message is committed', async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);

  const { result } = await requestSend(server, hairdresser, buildMessageInput(threadId));

  expect((await staff.get(`/threads/${threadId}/messages`)).body.items).toMatchObject([result]);
});

test('a message that is sent four times is stored once', async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const input = buildMessageInput(threadId);

  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => requestSend(server, hairdresser, input)),
  );

  expect(replies.map(({ result }) => result.sequence)).toEqual([1, 1, 1, 1]);
  expect((await staff.get(`/threads/${threadId}/messages`)).body.items).toHaveLength(1);
});

test("the id of another sender's message is refused", async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const input = buildMessageInput(threadId);
  await requestSend(server, hairdresser, input);

  const reply = await requestSend(server, staff, input);

  expect(reply.problem.code).toBe('idempotency_key_reused');
});

test("the client's clock decides neither the time nor the order", async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  await sendMessages(server, hairdresser, threadId, ['first']);
  const input = {
    ...buildMessageInput(threadId),
    sentAt: '2027-01-07T08:55:00+09:00',
    sequence: 0,
  };

  const { result } = await requestSend(server, staff, input);

  expect(result).toMatchObject({ sequence: 2, sentAt: TEST_START });
});

test('messages from both sides at once arrive in sequence order', async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const observer = await connectSocket(server, staff);
  await sendMessages(server, hairdresser, threadId, ['first']);

  await Promise.all(
    [staff, hairdresser].map((user) => sendMessages(server, user, threadId, buildMessageTexts(10))),
  );

  await observer.waitForFrame(({ message }) => message?.sequence === 21);
  const sequences = observer.frames.flatMap(({ message }) => message?.sequence ?? []);
  expect(sequences).toEqual(Array.from({ length: 21 }, (_sequence, index) => index + 1));
});

test("a staff message carries its sender's display name", async ({ server }) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  await sendMessages(server, hairdresser, threadId, ['first']);
  await staff.patch('/me', { displayName: '受付 見本' });

  const { result } = await requestSend(server, staff, buildMessageInput(threadId));

  expect(result.senderName).toBe('受付 見本');
});

test.for([
  ['required', ' \u3000\n'],
  ['too_long', 'あ'.repeat(2001)],
  ['control_character', 'a\u0000b'],
])('invalid text is refused as %s', async ([code, text], { server }) => {
  const { hairdresser, threadId } = await createChatPair(server);

  const reply = await requestSend(server, hairdresser, buildMessageInput(threadId, text));

  expect(reply.problem.errors).toMatchObject([{ field: 'text', code }]);
});
