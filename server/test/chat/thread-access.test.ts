import { describe, expect } from 'vitest';
import { applyToSalon } from '../support/builders';
import { buildMessageInput, createChatPair, requestSend, sendMessages } from '../support/chat';
import { test } from '../support/fixtures';
import { countOutcomes } from '../support/responses';
import { connectSocket } from '../support/socket-client';

describe.for(['hairdresser', 'staff'])("another pair's %s", (role) => {
  async function createThreadAndOutsider(server) {
    const { hairdresser, threadId } = await createChatPair(server);
    await sendMessages(server, hairdresser, threadId, ['private']);
    return { threadId, outsider: (await createChatPair(server))[role] };
  }

  test('cannot read or mark the thread', async ({ server }) => {
    const { threadId, outsider } = await createThreadAndOutsider(server);

    const responses = await Promise.all([
      outsider.get(`/threads/${threadId}`),
      outsider.get(`/threads/${threadId}/messages`),
      outsider.post(`/threads/${threadId}/read`, { sequence: 1 }),
    ]);

    expect(countOutcomes(responses)).toEqual({ not_found: 3 });
    expect((await outsider.get('/threads')).body.items).toEqual([]);
  });

  test('cannot write in the thread', async ({ server }) => {
    const { threadId, outsider } = await createThreadAndOutsider(server);

    const reply = await requestSend(server, outsider, buildMessageInput(threadId));

    expect(reply.problem.code).toBe('not_found');
  });

  test('receives none of its messages, even when watching the salon', async ({ server }) => {
    const pair = await createChatPair(server);
    const otherPair = await createChatPair(server);
    const outsider = await connectSocket(server, otherPair[role]);
    await outsider.sendRequest('watch_salons', { salonIds: [pair.salon.id] });

    await sendMessages(server, pair.hairdresser, pair.threadId, ['private']);
    await sendMessages(server, otherPair.hairdresser, otherPair.threadId, ['own']);

    const firstFrame = await outsider.waitForFrame(({ type }) => type === 'message');
    expect(firstFrame.message.text).toBe('own');
  });
});

test('a salon cannot start a thread with someone who has not applied', async ({ server }) => {
  const { staff, threadId } = await createChatPair(server);

  const reply = await requestSend(server, staff, buildMessageInput(threadId));

  expect(reply.problem.code).toBe('not_found');
});

test('a salon can start a thread with an applicant', async ({ server }) => {
  const { salon, staff, hairdresser, threadId } = await createChatPair(server);
  await applyToSalon(hairdresser, salon);

  const reply = await requestSend(server, staff, buildMessageInput(threadId));

  expect(reply.result.sequence).toBe(1);
});
