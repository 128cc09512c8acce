import {
  SOCKET_PATH,
  type EventFrame,
  type RequestData,
  type RequestResult,
  type RequestType,
  type ServerFrame,
} from '@stylist/domain/realtime/frames';
import { SECOND_MS } from '@stylist/domain/time/jst';
import ReconnectingWebSocket from 'partysocket/ws';
import { NetworkError } from '../api/errors';
import type { Session } from '../session/session';
import { createStore, type ReadonlyStore } from '../store';
import { PendingRequests } from './pending-requests';

// A dead connection can go unreported by the operating system for many minutes.
const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export interface RealtimeSocket {
  /** True while authenticated. Events are missed while it is false, so catch up when it turns true. */
  isConnected: ReadonlyStore<boolean>;
  /** Rejects with a `Refusal`, or with a `NetworkError` if no reply arrives. Nothing is queued. */
  sendRequest: <Type extends RequestType>(
    type: Type,
    data: RequestData<Type>,
  ) => Promise<RequestResult<Type>>;
  /** Returns the function that unsubscribes. */
  subscribeToEvents: (listener: (frame: EventFrame) => void) => () => void;
  /** Reconnects and resets the back-off, or pings an authenticated connection to verify it. */
  ensureConnected: () => void;
  disconnect: () => void;
}

export function createRealtimeSocket(
  apiOrigin: string,
  session: Pick<Session, 'runAuthorized'>,
): RealtimeSocket {
  const socket = new ReconnectingWebSocket(apiOrigin.replace(/^http/, 'ws') + SOCKET_PATH, null, {
    startClosed: true,
    maxEnqueuedMessages: 0,
    // The random part spreads out the clients that a server restart disconnected together.
    minReconnectionDelay: (0.5 + Math.random()) * SECOND_MS,
    connectionTimeout: 10 * SECOND_MS,
  });
  const isConnected = createStore(false);
  const eventListeners = new Set<(frame: EventFrame) => void>();
  const pendingRequests = new PendingRequests(() => socket.reconnect());
  let heartbeat: ReturnType<typeof setInterval> | undefined;

  async function sendRequest<Type extends RequestType>(
    type: Type,
    data: RequestData<Type>,
  ): Promise<RequestResult<Type>> {
    const canSend =
      type === 'authenticate' ? socket.readyState === socket.OPEN : isConnected.getState();
    if (!canSend) throw new NetworkError(`Cannot send ${type}: the socket is not connected`);
    const result = await pendingRequests.awaitReply((requestId) =>
      socket.send(JSON.stringify({ type, requestId, data })),
    );
    return result as RequestResult<Type>;
  }

  function ensureConnected(): void {
    // A missing reply makes `pendingRequests` reconnect; there is nothing else to handle.
    if (isConnected.getState()) sendRequest('ping', {}).catch(() => undefined);
    else socket.reconnect();
  }

  socket.addEventListener('open', () => {
    heartbeat = setInterval(ensureConnected, HEARTBEAT_INTERVAL_MS);
    session
      .runAuthorized((accessToken) => sendRequest('authenticate', { accessToken }))
      .then(() => isConnected.setState(true))
      // The next attempt starts when the server closes the socket, or else at the heartbeat.
      .catch(() => undefined);
  });
  socket.addEventListener('close', () => {
    clearInterval(heartbeat);
    pendingRequests.rejectAll();
    if (isConnected.getState()) isConnected.setState(false);
  });
  socket.addEventListener('message', (event) => {
    const frame = JSON.parse(event.data as string) as ServerFrame;
    if (frame.type === 'result' || frame.type === 'refusal') pendingRequests.handleReply(frame);
    else for (const listener of eventListeners) listener(frame);
  });

  return {
    isConnected,
    sendRequest,
    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
    ensureConnected,
    disconnect: () => socket.close(),
  };
}
