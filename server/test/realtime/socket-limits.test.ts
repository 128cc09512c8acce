import { once } from 'node:events';
import { CLOSE_CODES, MAX_FRAME_BYTES } from '@stylist/domain/realtime/frames';
import { afterEach, beforeEach, describe, expect, vi } from 'vitest';
import { publishEvents } from '../../src/core/realtime/publish';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { connectSocket, openSocket } from '../support/socket-client';

const ABNORMAL_CLOSURE = 1006;
const MESSAGE_TOO_BIG = 1009;
const HEARTBEAT_INTERVAL_MS = 30_000;

async function connectNewUser(server) {
  const user = await signUpUser(server, 'hairdresser');
  return { ...(await connectSocket(server, user)), channel: `user:${user.id}` };
}

async function expectResponsive(client) {
  expect((await client.sendRequest('ping')).type).toBe('result');
}

function sendPings(client, count: number) {
  for (let index = 1; index <= count; index += 1) {
    client.socket.send(JSON.stringify({ type: 'ping', requestId: -index, data: {} }));
  }
}

test.for([
  ['text that is not JSON', '{', 'malformed_request'],
  ['binary data', Buffer.from([0xff, 0x00]), 'malformed_request'],
  ['an unknown type', '{"type":"unknown","requestId":9,"data":{}}', 'validation_failed'],
  ['invalid data', '{"type":"send_message","requestId":9,"data":{}}', 'validation_failed'],
])('%s is refused and the socket stays usable', async ([, frame, code], { server }) => {
  const client = await connectNewUser(server);

  client.socket.send(frame);

  expect((await client.waitForFrame(({ type }) => type === 'refusal')).problem.code).toBe(code);
  await expectResponsive(client);
});

test('an oversized frame closes only its own socket', async ({ server }) => {
  const [client, otherClient] = [await connectNewUser(server), await connectNewUser(server)];

  client.socket.send('x'.repeat(MAX_FRAME_BYTES + 1));

  expect(await client.closeCode).toBe(MESSAGE_TOO_BIG);
  await expectResponsive(otherClient);
});

test('the 301st frame within ten seconds is refused', async ({ server }) => {
  const client = await connectNewUser(server);

  sendPings(client, 300);

  const refusal = await client.waitForFrame(({ type }) => type === 'refusal');
  expect(refusal).toMatchObject({ requestId: -300, problem: { code: 'rate_limited' } });
});

test('twice the frame rate limit closes only its own socket', async ({ server }) => {
  const [client, otherClient] = [await connectNewUser(server), await connectNewUser(server)];

  sendPings(client, 600);

  expect(await client.closeCode).toBe(CLOSE_CODES.rateLimited);
  await expectResponsive(otherClient);
});

test('a reader that never drains is dropped, and the others receive everything', async ({
  server,
}) => {
  const [stalledReader, reader] = [await connectNewUser(server), await connectNewUser(server)];
  const channels = [stalledReader.channel, reader.channel];
  const padding = 'x'.repeat(512 * 1024);
  stalledReader.socket.pause();

  // 24 MiB, which is more than the kernel's buffers and the server's limit hold together.
  for (let index = 0; index < 48; index += 1) {
    await publishEvents(server.deps.db, { channels, frame: { index, padding } });
    await reader.waitForFrame((frame) => frame.index === index);
  }
  stalledReader.socket.resume();

  expect(await stalledReader.closeCode).toBe(ABNORMAL_CLOSURE);
});

describe('heartbeat', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
  afterEach(() => void vi.useRealTimers());

  test('a socket that never authenticates is closed', async ({ server }) => {
    const client = await openSocket(server.origin);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(CLOSE_CODES.unauthenticated);
  });

  test('a socket that answers the ping stays open', async ({ server }) => {
    const client = await connectNewUser(server);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(client.socket, 'ping');
    await expectResponsive(client);

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expectResponsive(client);
  });

  test('a socket that does not answer the ping is dropped', async ({ server }) => {
    const client = await connectNewUser(server);

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(ABNORMAL_CLOSURE);
  });
});
