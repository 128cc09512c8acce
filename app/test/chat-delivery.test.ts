// The app's own socket, outbox and message cache, without React, against real servers.
import {
  createChatPair,
  buildMessageInput,
  buildMessageTexts,
  sendMessages,
} from '@stylist/server/test/support/chat';
import { test } from '@stylist/server/test/support/fixtures';
import { startServerProcess } from '@stylist/server/test/support/server-process';
import { expect, onTestFinished, vi } from 'vitest';
import { openChatClient } from './support/chat-client';

/** A Park–Miller generator, so that each run cuts the same messages. Returns values in (0, 1). */
function createRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}

test('1,000 messages cross two processes once and in order while sockets are cut', async ({
  server,
}) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const secondProcess = await startServerProcess(server);
  onTestFinished(secondProcess.kill);
  await sendMessages(server, hairdresser, threadId, ['first']);
  const sender = await openChatClient(server, hairdresser, threadId);
  const receiver = await openChatClient(secondProcess, staff, threadId);
  const cuts = [
    () => sender.proxy.cutAtNextFrame('upstream'),
    () => sender.proxy.cutAtNextFrame('downstream'),
    () => receiver.proxy.cutAtNextFrame('downstream'),
  ];
  const getRandom = createRandom(20270107);
  const texts = buildMessageTexts(1000);
  let attemptCount = 0;

  for (const text of texts) {
    if (getRandom() < 0.06) cuts[Math.floor(getRandom() * cuts.length)]();
    const input = buildMessageInput(threadId, text);
    do {
      attemptCount += 1;
      await sender.outbox.sendMessage(input);
    } while (sender.outbox.messages.getState().length > 0);
  }

  await expect.poll(receiver.getTexts).toEqual(['first', ...texts]);
  await expect.poll(sender.getTexts).toEqual(['first', ...texts]);
  expect(attemptCount).toBeGreaterThan(texts.length);
  expect(receiver.proxy.getSocketCount()).toBeGreaterThan(1);
});

test('the heartbeat replaces a half-open socket and fetches the 120 missed messages', async ({
  server,
}) => {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  await sendMessages(server, hairdresser, threadId, ['first']);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const receiver = await openChatClient(server, staff, threadId);
  receiver.proxy.dropFramesSilently();
  await sendMessages(server, hairdresser, threadId, buildMessageTexts(120));
  expect(receiver.getTexts()).toEqual(['first']);

  // Sends the ping, whose reply timeout expires at once. The server needs the real `setTimeout`.
  const setTimeoutSpy = vi
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback) => queueMicrotask(callback));
  vi.advanceTimersByTime(20_000);
  setTimeoutSpy.mockRestore();

  await expect.poll(receiver.getTexts).toEqual(['first', ...buildMessageTexts(120)]);
});
