import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../support/api-client';
import { type TestUser } from '../support/builders';
import { createInterview } from '../support/interview-builders';
import { test as rentalTest } from '../support/rental-fixtures';
import { connectSocket } from '../support/socket-client';
import { toJst, TOMORROW } from '../support/test-clock';

export const TOMORROW_INPUT = { startAt: toJst(`${TOMORROW} 14:07`), durationMin: 45 };

export const test = rentalTest.extend<{
  /** Starts today at 09:05, so its room is open from 08:55 to 10:05. */
  interview: { id: string; applicationId: string; roomName: string };
}>({
  interview: async ({ hairdresser, salon }, use) => use(await createInterview(hairdresser, salon)),
});

export function requestToken(user: TestUser, interview: { id: string }) {
  return user.post(`/interviews/${interview.id}/token`);
}

export async function listNotificationKinds(user: TestUser) {
  const { items } = await requireSuccess(user.get('/notifications'));
  return items.map(({ kind }) => kind).filter((kind) => kind.startsWith('interview_'));
}

/** Fetches a room token and opens a socket, without joining. */
export async function createRoomClient(
  server: { origin: string },
  user: TestUser,
  interview: { id: string },
) {
  const { roomName, roomToken } = await requireSuccess(requestToken(user, interview));
  const client = await connectSocket(server, user);
  const joinData = { roomName, roomToken, peerId: randomUUID() };
  return {
    ...client,
    joinData,
    peerId: joinData.peerId,
    sendJoin: (overrides = {}) => client.sendRequest('join_room', { ...joinData, ...overrides }),
    sendLeave: () => client.sendRequest('leave_room', { roomName, peerId: joinData.peerId }),
    sendSignal: (signal: string) => client.sendRequest('send_signal', { roomName, signal }),
    waitForEvent: (eventType: string) => client.waitForFrame(({ type }) => type === eventType),
  };
}

export async function joinRoom(...args: Parameters<typeof createRoomClient>) {
  const client = await createRoomClient(...args);
  const { problem } = await client.sendJoin();
  if (problem) throw new Error(`join_room was refused with ${problem.code}`);
  return client;
}
