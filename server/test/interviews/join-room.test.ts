import { describe, expect, vi } from 'vitest';
import { createHairdresser } from '../support/builders';
import { createInterview } from '../support/interview-builders';
import { getOutcome, matchRefusal } from '../support/responses';
import { startServerProcess } from '../support/server-process';
import { connectSocket } from '../support/socket-client';
import { TODAY, toJst } from '../support/test-clock';
import { createRoomClient, joinRoom, requestToken, test, TOMORROW_INPUT } from './fixtures';

const AFTER_CLOSING = toJst(`${TODAY} 10:05:01`);

async function resumeCall(server, user, { joinData }) {
  const client = await connectSocket(server, user);
  const reply = await client.sendRequest('join_room', { ...joinData, isResuming: true });
  return { ...client, reply };
}

describe('a token', () => {
  test('for another room is refused', async ({ server, salon, interview }) => {
    const otherInterview = await createInterview(await createHairdresser(server), salon);
    const client = await createRoomClient(server, salon.staff, otherInterview);

    const reply = await client.sendJoin({ roomName: interview.roomName });

    expect(reply.problem.code).toBe('room_not_open');
  });

  test('of another user is refused', async ({ server, salon, colleague, interview }) => {
    const { joinData } = await createRoomClient(server, salon.staff, interview);
    const client = await connectSocket(server, colleague);

    expect((await client.sendRequest('join_room', joinData)).problem.code).toBe('room_not_open');
  });

  test('starts no call after the room has closed', async ({ server, hairdresser, interview }) => {
    server.clock.setTime(toJst(`${TODAY} 10:04`));
    const client = await createRoomClient(server, hairdresser, interview);
    server.clock.setTime(AFTER_CLOSING);

    expect((await client.sendJoin()).problem.code).toBe('room_closed');
  });
});

describe('a call under way', () => {
  test('resumes after the room has closed', async ({ server, hairdresser, interview }) => {
    const call = await joinRoom(server, hairdresser, interview);
    server.clock.setTime(AFTER_CLOSING);

    expect((await resumeCall(server, hairdresser, call)).reply.type).toBe('result');
  });

  test('does not resume after a move to another day', async ({
    server,
    salon,
    hairdresser,
    interview,
  }) => {
    const call = await joinRoom(server, hairdresser, interview);
    await salon.staff.patch(`/interviews/${interview.id}`, TOMORROW_INPUT);

    expect((await resumeCall(server, hairdresser, call)).reply.problem.code).toBe('room_not_open');
  });

  test('does not resume after a cancellation', async ({
    server,
    salon,
    hairdresser,
    interview,
  }) => {
    const call = await joinRoom(server, hairdresser, interview);
    await salon.staff.post(`/interviews/${interview.id}/cancel`);

    expect((await resumeCall(server, hairdresser, call)).reply.problem.code).toBe('room_closed');
  });

  test('is replaced by a new call of the same user', async ({ server, hairdresser, interview }) => {
    const oldCall = await joinRoom(server, hairdresser, interview);

    await joinRoom(server, hairdresser, interview);

    expect((await oldCall.waitForEvent('room_replaced')).peerId).toBe(oldCall.peerId);
  });

  test('does not displace its replacement by resuming', async ({
    server,
    hairdresser,
    interview,
  }) => {
    const oldCall = await joinRoom(server, hairdresser, interview);
    const newCall = await joinRoom(server, hairdresser, interview);

    const resumed = await resumeCall(server, hairdresser, oldCall);

    await resumed.waitForFrame(({ type }) => type === 'room_replaced');
    expect((await newCall.sendSignal('offer')).type).toBe('result');
  });
});

describe('a colleague', () => {
  test('is refused while another staff member is in the room', async ({
    server,
    salon,
    colleague,
    interview,
  }) => {
    await joinRoom(server, salon.staff, interview);

    expect(await requestToken(colleague, interview)).toMatchObject(
      matchRefusal(403, 'room_occupied'),
    );
  });

  test('and another staff member cannot both join at once', async ({
    server,
    salon,
    colleague,
    interview,
  }) => {
    const clients = await Promise.all(
      [salon.staff, colleague].map((user) => createRoomClient(server, user, interview)),
    );

    const replies = await Promise.all(clients.map((client) => client.sendJoin()));

    expect(replies.flatMap(({ problem }) => problem?.code ?? [])).toEqual(['room_occupied']);
  });

  test('is admitted once the other has left', async ({ server, salon, colleague, interview }) => {
    const staffCall = await joinRoom(server, salon.staff, interview);

    await staffCall.sendLeave();

    expect((await requestToken(colleague, interview)).status).toBe(200);
  });

  test('is admitted a minute after the process of the other crashed', async ({
    server,
    salon,
    colleague,
    interview,
    onTestFinished,
  }) => {
    const otherProcess = await startServerProcess(server);
    onTestFinished(otherProcess.kill);
    await joinRoom(otherProcess, salon.staff, interview);

    await otherProcess.kill();
    server.clock.advanceBy(61_000);

    expect((await requestToken(colleague, interview)).status).toBe(200);
  });

  test('stays refused while the socket of the other renews its lease', async ({
    server,
    salon,
    colleague,
    interview,
    onTestFinished,
  }) => {
    const staffClient = await createRoomClient(server, salon.staff, interview);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    await staffClient.sendJoin();

    server.clock.advanceBy(61_000);
    vi.runOnlyPendingTimers();

    await expect
      .poll(() => requestToken(colleague, interview).then(getOutcome))
      .toBe('room_occupied');
  });

  test.for([
    [60, 'room_occupied'],
    [61, 'success'],
  ] as const)(
    'who asks %i seconds after the other disconnected gets %s',
    async ([seconds, expected], { server, salon, hairdresser, colleague, interview }) => {
      const hairdresserCall = await joinRoom(server, hairdresser, interview);
      const staffCall = await joinRoom(server, salon.staff, interview);
      staffCall.socket.close();
      await hairdresserCall.waitForFrame(({ peer }) => peer?.isConnected === false);

      server.clock.advanceBy(seconds * 1000);

      expect(getOutcome(await requestToken(colleague, interview))).toBe(expected);
    },
  );
});
