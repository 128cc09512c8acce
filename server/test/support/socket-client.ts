import { once } from 'node:events';
import { SOCKET_PATH } from '@stylist/domain/realtime/frames';
import WebSocket from 'ws';

/** `any`, because tests assert on the shape of a frame. */
type Frame = any;

/** Opens a socket without authenticating it. */
export async function openSocket(origin: string) {
  const socket = new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH);
  const frames: Frame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());
  socket.setMaxListeners(0);

  /** Resolves to the first frame, past or future, that matches. Rejects if the socket closes. */
  function waitForFrame(isMatch: (frame: Frame) => boolean) {
    return new Promise<Frame>((resolve, reject) => {
      function checkFrames() {
        const frame = frames.find(isMatch);
        if (!frame && socket.readyState !== WebSocket.CLOSED) return;
        socket.off('message', checkFrames).off('close', checkFrames);
        if (frame) resolve(frame);
        else reject(new Error('The socket closed before a matching frame arrived'));
      }
      socket.on('message', checkFrames).on('close', checkFrames);
      checkFrames();
    });
  }

  let lastRequestId = 0;
  /** Resolves to the reply frame, whether it is a result or a refusal. */
  function sendRequest(type: string, data = {}) {
    const requestId = ++lastRequestId;
    socket.send(JSON.stringify({ type, requestId, data }));
    return waitForFrame((frame) => frame.requestId === requestId);
  }

  return { socket, frames, closeCode, waitForFrame, sendRequest };
}

export type SocketClient = Awaited<ReturnType<typeof openSocket>>;

export async function connectSocket(
  server: { origin: string },
  user: { getAccessToken: () => Promise<string> },
) {
  const client = await openSocket(server.origin);
  const reply = await client.sendRequest('authenticate', {
    accessToken: await user.getAccessToken(),
  });
  if (reply.type !== 'result')
    throw new Error(`Socket authentication failed: ${reply.problem.code}`);
  return client;
}
