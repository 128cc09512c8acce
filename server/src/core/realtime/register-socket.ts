import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import {
  CLOSE_CODES,
  MAX_FRAME_BYTES,
  RequestFrame,
  SOCKET_PATH,
} from '@stylist/domain/realtime/frames';
import { Refusal } from '@stylist/domain/refusals';
import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createInputParser } from '../http/parse-input';
import { reportProblem } from '../http/problems';
import { Connection } from './connection';
import { Hub } from './hub';
import { handleRequest, type SocketOptions } from './request-handlers';

/** Frames beyond `points` per `duration` seconds are refused; twice as many close the socket. */
const FRAME_RATE_LIMIT = { points: 300, duration: 10 };

const parseRequestFrame = createInputParser(RequestFrame);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('malformed_request', { detail: 'The frame is not valid JSON' });
  }
}

function serveSocket(
  options: SocketOptions,
  hub: Hub,
  frameCounter: RateLimiterMemory,
  socket: WebSocket,
): void {
  const connection = new Connection(socket, hub);

  async function answerFrame(text: string, frameCount: number): Promise<void> {
    if (!connection.isOpen) return;
    let requestId = null;
    try {
      const request = parseRequestFrame(parseJson(text));
      requestId = request.requestId;
      if (frameCount > FRAME_RATE_LIMIT.points) throw new Refusal('rate_limited');
      const result = (await handleRequest(options, hub, connection, request)) ?? null;
      connection.sendJson(JSON.stringify({ type: 'result', requestId, result }));
    } catch (error) {
      const problem = reportProblem(error, options.deps.log, connection.actor);
      connection.sendJson(JSON.stringify({ type: 'refusal', requestId, problem }));
      if (!connection.actor) {
        connection.close(
          problem.status >= 500 ? CLOSE_CODES.serviceRestart : CLOSE_CODES.unauthenticated,
        );
      }
    }
  }

  // Requests run one at a time, so that messages are stored in the order in which they were sent.
  let queue = Promise.resolve();
  function enqueueTask(task: () => Promise<void>): void {
    queue = queue
      .then(task)
      .catch((error: unknown) => options.deps.log.warn({ err: error }, 'socket task failed'));
  }

  socket.on('message', (data: Buffer) => {
    void frameCounter.penalty(connection.id).then(({ consumedPoints }) => {
      if (consumedPoints > 2 * FRAME_RATE_LIMIT.points) connection.close(CLOSE_CODES.rateLimited);
      else enqueueTask(() => answerFrame(data.toString(), consumedPoints));
    });
  });
  socket.on('close', () =>
    enqueueTask(async () => {
      await Promise.all([...connection.closeHandlers.values()].map((handleClose) => handleClose()));
    }),
  );
}

export async function registerSocket(app: FastifyInstance, options: SocketOptions): Promise<void> {
  const hub = new Hub(options.deps);
  const frameCounter = new RateLimiterMemory(FRAME_RATE_LIMIT);
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // `ws` has already sent the close code that names the cause, such as 1009 for an oversized
    // frame. The default handler would terminate the socket before the client has read it.
    errorHandler: (error, _socket, request) =>
      request.log.info({ err: error }, 'socket protocol error'),
    preClose(done) {
      app.websocketServer.close();
      // A closing handshake with an unreachable client would delay the shutdown by 30 seconds.
      for (const socket of app.websocketServer.clients) socket.terminate();
      done();
    },
  });
  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) =>
    serveSocket(options, hub, frameCounter, socket),
  );
  app.addHook('onClose', () => hub.stop());
}
