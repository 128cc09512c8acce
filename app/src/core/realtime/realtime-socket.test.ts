import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NetworkError } from '../api/errors';
import { createRealtimeSocket } from './realtime-socket';

let connections: FakeWebSocket[];

/** Opens at once, and answers every request until `isResponsive` is cleared. */
class FakeWebSocket extends EventTarget {
  readyState = 1;
  isResponsive = true;

  constructor(readonly url: string) {
    super();
    connections.push(this);
    queueMicrotask(() => this.dispatchEvent(new Event('open')));
  }

  send(json: string) {
    const data = JSON.stringify({ type: 'result', requestId: JSON.parse(json).requestId });
    if (this.isResponsive) this.dispatchEvent(new MessageEvent('message', { data }));
  }

  close() {
    this.readyState = 3;
  }
}

beforeEach(() => {
  connections = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

const sendToken = (send) => send('secret-token');

async function connectSocket(runAuthorized = sendToken) {
  const socket = createRealtimeSocket('https://example.com', { runAuthorized });
  socket.ensureConnected();
  await vi.advanceTimersByTimeAsync(0);
  return socket;
}

test('the URL holds no token', async () => {
  await connectSocket();

  expect(connections[0].url).toBe('wss://example.com/api/v1/socket');
});

test('a connection that answers the heartbeat is kept', async () => {
  await connectSocket();

  await vi.advanceTimersByTimeAsync(300_000);

  expect(connections).toHaveLength(1);
});

test('a half-open connection is replaced after 30 seconds', async () => {
  const socket = await connectSocket();
  connections[0].isResponsive = false;

  await vi.advanceTimersByTimeAsync(30_001);

  expect(connections).toHaveLength(2);
  expect(socket.isConnected.getState()).toBe(true);
});

test('a request without a reply fails after 10 seconds', async () => {
  const socket = await connectSocket();
  connections[0].isResponsive = false;

  const outcome = socket.sendRequest('ping', {}).catch((error) => error);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a failed token refresh is retried at the heartbeat', async () => {
  const socket = await connectSocket(vi.fn(sendToken).mockRejectedValueOnce(new NetworkError()));

  await vi.advanceTimersByTimeAsync(20_001);

  expect(socket.isConnected.getState()).toBe(true);
});

test('a disconnected socket does not reconnect', async () => {
  const socket = await connectSocket();

  socket.disconnect();
  await vi.advanceTimersByTimeAsync(300_000);

  expect(connections).toHaveLength(1);
});
