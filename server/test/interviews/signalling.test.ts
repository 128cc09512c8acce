import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { TODAY, toJst } from '../support/test-clock';
import { createRoomClient, joinRoom, test } from './fixtures';

test('participants who join at once learn of each other', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  const first = await createRoomClient(server, hairdresser, interview);
  const second = await createRoomClient(server, salon.staff, interview);

  await Promise.all([first.sendJoin(), second.sendJoin()]);

  expect((await first.waitForFrame(({ peer }) => peer)).peer.peerId).toBe(second.peerId);
  expect((await second.waitForFrame(({ peer }) => peer)).peer.peerId).toBe(first.peerId);
});

test('a signal larger than a NOTIFY payload reaches a peer on another process', async ({
  server,
  salon,
  hairdresser,
  interview,
  onTestFinished,
}) => {
  const otherProcess = await startServerProcess(server);
  onTestFinished(otherProcess.kill);
  const sender = await joinRoom(server, hairdresser, interview);
  const receiver = await joinRoom(otherProcess, salon.staff, interview);
  const signal = 'v'.repeat(20_000);

  await sender.sendSignal(signal);

  expect(await receiver.waitForEvent('room_signal')).toMatchObject({
    peerId: sender.peerId,
    signal,
  });
});

test('a socket that has not joined cannot signal', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  await joinRoom(server, hairdresser, interview);
  const client = await createRoomClient(server, salon.staff, interview);

  expect((await client.sendSignal('offer')).problem.code).toBe('room_not_open');
});

test('a replaced call cannot signal', async ({ server, hairdresser, interview }) => {
  const oldCall = await joinRoom(server, hairdresser, interview);
  await joinRoom(server, hairdresser, interview);

  expect((await oldCall.sendSignal('offer')).problem.code).toBe('room_not_open');
});

test('a replaced call that leaves does not remove its replacement on the same socket', async ({
  server,
  hairdresser,
  interview,
}) => {
  const client = await joinRoom(server, hairdresser, interview);
  await client.sendJoin({ peerId: randomUUID() });

  await client.sendLeave();

  expect((await client.sendSignal('offer')).type).toBe('result');
});

test('a move that keeps the room open keeps its participants', async ({
  server,
  salon,
  hairdresser,
  interview,
}) => {
  const call = await joinRoom(server, hairdresser, interview);

  await salon.staff.patch(`/interviews/${interview.id}`, {
    startAt: toJst(`${TODAY} 09:08`),
    durationMin: 60,
  });

  expect((await call.sendSignal('offer')).type).toBe('result');
});

test('leaving is reported to the peer', async ({ server, salon, hairdresser, interview }) => {
  const staffCall = await joinRoom(server, salon.staff, interview);
  const hairdresserCall = await joinRoom(server, hairdresser, interview);

  await staffCall.sendLeave();

  const frame = await hairdresserCall.waitForFrame(({ peer }) => peer === null);
  expect(frame).toEqual({ type: 'room_peer', roomName: interview.roomName, peer: null });
});
