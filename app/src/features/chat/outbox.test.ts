import { afterEach, expect, test, vi } from 'vitest';
import { THREAD_ID } from '../../../test/support/chat-builders';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { NetworkError } from '../../core/api/errors';
import { createStore } from '../../core/store';
import { createOutbox } from './outbox';

const INPUT = { id: '00000000-0000-4000-8000-000000000003', threadId: THREAD_ID, text: 'Hello' };

afterEach(() => vi.useRealTimers());

function sendWhileDisconnected() {
  vi.useFakeTimers();
  const isConnected = createStore(false);
  const socket = {
    isConnected,
    sendRequest: () =>
      isConnected.getState() ? Promise.resolve() : Promise.reject(new NetworkError()),
  };
  const storage = createMemoryStorage();
  const openOutbox = () => createOutbox(socket, storage, vi.fn());
  const outbox = openOutbox();
  return { isConnected, outbox, openOutbox, sending: outbox.sendMessage(INPUT) };
}

test('a message is sent when the socket connects', async () => {
  const { isConnected, outbox, sending } = sendWhileDisconnected();
  expect(outbox.messages.getState()).toMatchObject([{ status: 'sending' }]);

  isConnected.setState(true);
  await sending;

  expect(outbox.messages.getState()).toEqual([]);
});

test('a message fails if the socket does not connect within ten seconds', async () => {
  const { outbox } = sendWhileDisconnected();

  await vi.advanceTimersByTimeAsync(10_000);

  expect(outbox.messages.getState()).toMatchObject([{ status: 'failed' }]);
});

test('a message that was being sent is restored as failed after a restart', () => {
  const { openOutbox } = sendWhileDisconnected();

  expect(openOutbox().messages.getState()).toEqual([{ ...INPUT, status: 'failed' }]);
});

test('a failed message stays stored when another tab sends a message', async () => {
  const storage = createMemoryStorage();
  const sendRequest = vi.fn().mockRejectedValueOnce(new NetworkError());
  const openOutbox = () =>
    createOutbox({ isConnected: createStore(true), sendRequest }, storage, vi.fn());
  const [firstTab, secondTab] = [openOutbox(), openOutbox()];
  await firstTab.sendMessage(INPUT);

  await secondTab.sendMessage({ ...INPUT, id: '00000000-0000-4000-8000-000000000004' });

  expect(openOutbox().messages.getState()).toEqual([{ ...INPUT, status: 'failed' }]);
});
