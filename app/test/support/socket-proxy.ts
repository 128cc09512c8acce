import { once } from 'node:events';
import { SOCKET_PATH } from '@stylist/domain/realtime/frames';
import WebSocket, { WebSocketServer } from 'ws';

type Direction = 'upstream' | 'downstream';

/** Relays WebSockets from a loopback port to the test server at `origin`, and injects faults. */
export async function startSocketProxy(origin: string) {
  const proxy = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  let socketCount = 0;
  let cutDirection: Direction | null = null;
  let silencedClients = new Set<WebSocket>();

  proxy.on('connection', (client) => {
    socketCount += 1;
    const upstream = new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH);
    client.pause();
    upstream.on('open', () => client.resume());

    function terminateBoth() {
      client.terminate();
      upstream.terminate();
    }

    function relayFrames(source: WebSocket, target: WebSocket, direction: Direction) {
      source.on('close', terminateBoth).on('error', terminateBoth);
      source.on('message', (data) => {
        if (cutDirection === direction) {
          cutDirection = null;
          terminateBoth();
        } else if (!silencedClients.has(client)) {
          target.send(String(data));
        }
      });
    }
    relayFrames(client, upstream, 'upstream');
    relayFrames(upstream, client, 'downstream');
  });
  await once(proxy, 'listening');

  return {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    getSocketCount: () => socketCount,
    /** Discards the next frame in `direction` and terminates its socket. */
    cutAtNextFrame: (direction: Direction) => void (cutDirection = direction),
    /** Keeps the current sockets open, but relays nothing more. Later sockets work. */
    dropFramesSilently: () => void (silencedClients = new Set(proxy.clients)),
    stop: () => proxy.close(),
  };
}
