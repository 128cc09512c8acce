// Expo's push API on loopback, with the limits and error shapes that its documentation gives.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PushData } from '@stylist/domain/notifications/schema';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1000;
const MAX_MESSAGE_BYTES = 4096;

interface Message {
  to: string;
  data: PushData;
}

function createState() {
  return {
    /** The message count of each send request, including the requests that failed. */
    batchSizes: [] as number[],
    acceptedMessages: [] as Message[],
    /** The HTTP statuses of the next requests. 200 is served normally. */
    nextStatuses: [] as number[],
    /** Error codes by push token. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    tokensByReceiptId: new Map<string, string>(),
    areReceiptsReady: true,
  };
}

export type ExpoPushState = ReturnType<typeof createState>;

const toMessageError = (error: string) => ({ status: 'error', message: error, details: { error } });
const toRequestError = (status: number, code: string) => ({
  status,
  body: { errors: [{ code, message: code }] },
});

export async function startExpoPushMock() {
  const state = createState();

  function createTicket(message: Message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : state.ticketErrors.get(message.to);
    if (error) return toMessageError(error);
    const id = randomUUID();
    state.tokensByReceiptId.set(id, message.to);
    state.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  function serveSend(messages: Message[]) {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return toRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    return { status: 200, body: { data: messages.map(createTicket) } };
  }

  function serveReceipts({ ids }: { ids: string[] }) {
    if (ids.length > MAX_RECEIPTS_PER_REQUEST) return toRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    const data: Record<string, object> = {};
    for (const id of ids) {
      const pushToken = state.tokensByReceiptId.get(id);
      if (!state.areReceiptsReady || !pushToken) continue;
      const error = state.receiptErrors.get(pushToken);
      data[id] = error ? toMessageError(error) : { status: 'ok' };
    }
    return { status: 200, body: { data } };
  }

  function serveRequest(path: string | undefined, content: unknown) {
    const isSend = path === '/--/api/v2/push/send';
    const messages = isSend ? (content as Message[]) : null;
    if (messages) state.batchSizes.push(messages.length);
    const status = state.nextStatuses.shift() ?? 200;
    if (status === 429) return toRequestError(status, 'TOO_MANY_REQUESTS');
    if (status !== 200) return toRequestError(status, 'INTERNAL_SERVER_ERROR');
    return messages ? serveSend(messages) : serveReceipts(content as { ids: string[] });
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const content = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const { status, body } = serveRequest(request.url, content);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    resetState: () => Object.assign(state, createState()),
    stop: () => server.close().closeAllConnections(),
  };
}
