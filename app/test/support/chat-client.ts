import type { TestUser } from '@stylist/server/test/support/builders';
import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createApi } from '../../src/core/api/create-api';
import { createQueryClient } from '../../src/core/query/query-client';
import { startLiveUpdates } from '../../src/core/realtime/live-updates';
import { createRealtimeSocket } from '../../src/core/realtime/realtime-socket';
import {
  createMessageLoader,
  getCachedMessages,
  getMessagesKey,
  receiveMessage,
} from '../../src/features/chat/message-cache';
import { createOutbox } from '../../src/features/chat/outbox';
import { createMemoryStorage } from './memory-storage';
import { startSocketProxy } from './socket-proxy';

/** Connects the modules that an open thread screen uses. Its socket passes through `proxy`. */
export async function openChatClient(server: { origin: string }, user: TestUser, threadId: string) {
  vi.stubGlobal('WebSocket', WebSocket);
  const accessToken = await user.getAccessToken();
  const api = createApi(server.origin, (request) =>
    fetch(request, { headers: { authorization: `Bearer ${accessToken}` } }),
  );
  const proxy = await startSocketProxy(server.origin);
  const socket = createRealtimeSocket(proxy.origin, { runAuthorized: (send) => send(accessToken) });
  const queryClient = createQueryClient();
  const cacheMessage = (message) => receiveMessage(queryClient, message);

  socket.subscribeToEvents((frame) => frame.type === 'message' && cacheMessage(frame.message));
  const stopObserving = new QueryObserver(queryClient, {
    queryKey: getMessagesKey(threadId),
    queryFn: createMessageLoader(api, queryClient, threadId).loadNewMessages,
  }).subscribe(vi.fn());
  const stopLiveUpdates = startLiveUpdates(socket, queryClient);
  // Resets the back-off, which would otherwise grow to ten seconds for each cut.
  const stopResettingBackOff = socket.isConnected.subscribe(socket.ensureConnected);
  onTestFinished(() => {
    stopResettingBackOff();
    stopObserving();
    stopLiveUpdates();
    proxy.stop();
    vi.unstubAllGlobals();
  });
  await expect.poll(() => socket.isConnected.getState() && !queryClient.isFetching()).toBe(true);

  return {
    proxy,
    outbox: createOutbox(socket, createMemoryStorage(), cacheMessage),
    getTexts: () => getCachedMessages(queryClient, threadId).map(({ text }) => text),
  };
}
