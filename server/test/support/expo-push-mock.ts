// Expo's push API on loopback, with the limits and error shapes that its documentation gives.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1000;
const MAX_MESSAGE_BYTES = 4096;

function createState() {
  return {
    /** The message count of each send request, including the requests that failed. */
    batchSizes: [] as number[],
    acceptedMessages: [],
    /** The HTTP statuses of the next requests. 200 is served normally. */
    nextStatuses: [] as number[],
    /** Error codes by push token. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    tokensByReceiptId: new Map<string, string>(),
    areReceiptsReady: true,
  };
}

const toMessageError = (error: string) => ({ status: 'error', message: error, details: { error } });
const toRequestError = (status: number, code: string) => ({
  status,
  body: { errors: [{ code, message: code }] },
});

export async function startExpoPushMock() {
  const state = createState();

  function createTicket(message) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const error = isTooBig ? 'MessageTooBig' : state.ticketErrors.get(message.to);
    if (error) return toMessageError(error);
    const id = randomUUID();
    state.tokensByReceiptId.set(id, message.to);
    state.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  function serveSend(messages) {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return toRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    return { status: 200, body: { data: messages.map(createTicket) } };
  }

  function serveReceipts({ ids }) {
    if (ids.length > MAX_RECEIPTS_PER_REQUEST) return toRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    const data = {};
    for (const id of ids) {
      if (!state.areReceiptsReady || !state.tokensByReceiptId.has(id)) continue;
      const error = state.receiptErrors.get(state.tokensByReceiptId.get(id));
      data[id] = error ? toMessageError(error) : { status: 'ok' };
    }
    return { status: 200, body: { data } };
  }

  function serveRequest(path: string, content) {
    const isSend = path === '/--/api/v2/push/send';
    if (isSend) state.batchSizes.push(content.length);
    const status = state.nextStatuses.shift() ?? 200;
    if (status === 429) return toRequestError(status, 'TOO_MANY_REQUESTS');
    if (status !== 200) return toRequestError(status, 'INTERNAL_SERVER_ERROR');
    return isSend ? serveSend(content) : serveReceipts(content);
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const content = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const { status, body } = serveRequest(request.url, content);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    resetState: () => Object.assign(state, createState()),
    stop: () => server.close().closeAllConnections(),
  };
}
