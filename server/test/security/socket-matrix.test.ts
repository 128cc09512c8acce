import { randomUUID } from 'node:crypto';
import { SOCKET_REQUESTS } from '@stylist/domain/realtime/frames';
import { describe, expect } from 'vitest';
import { sendChatMessage } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createBooking } from '../support/builders';
import { connectSocket, openSocket, type SocketClient } from '../support/socket-client';
import { SIGNED_IN_OUTSIDERS, SIGNED_OUT_OUTSIDERS, test as scenarioTest } from './access-scenario';

/** The outcome of each request for an outsider who is a party elsewhere, and for one without a salon. */
const EXPECTED_OUTCOMES = {
  ping: { party: 'success', withoutSalon: 'success' },
  watch_salons: { party: 'success', withoutSalon: 'success' },
  send_message: { party: 'not_found', withoutSalon: 'salon_required' },
  join_room: { party: 'room_not_open', withoutSalon: 'salon_required' },
  send_signal: { party: 'room_not_open', withoutSalon: 'salon_required' },
  // Leaving a room that one is not in has no effect.
  leave_room: { party: 'success', withoutSalon: 'salon_required' },
};

/** `owner` is the salon's owner, in the interview room. `requestData` is valid for that socket. */
const test = scenarioTest.extend<{
  room: { owner: SocketClient; requestData: Record<string, object> };
}>({
  room: [
    async ({ fileServer, scenario }, use) => {
      const { users, values } = scenario;
      const { roomName, roomToken } = await requireSuccess(
        users.staff.post(`/interviews/${values.interview}/token`),
      );
      const peerId = randomUUID();
      const requestData = {
        ping: {},
        watch_salons: { salonIds: [values.salon] },
        send_message: { id: randomUUID(), threadId: values.pair, text: 'こんにちは' },
        join_room: { roomName, roomToken, peerId },
        send_signal: { roomName, signal: 'offer' },
        leave_room: { roomName, peerId },
      };
      const owner = await connectSocket(fileServer, users.staff);
      await owner.sendRequest('join_room', requestData.join_room);
      await scenario.checkpoint.save();
      await use({ owner, requestData });
    },
    { scope: 'file' },
  ],
});

test('classifies every socket request', () => {
  expect(['authenticate', ...Object.keys(EXPECTED_OUTCOMES)].sort()).toEqual(
    Object.keys(SOCKET_REQUESTS).sort(),
  );
});

describe('authenticate', () => {
  test.for(SIGNED_OUT_OUTSIDERS)(
    'closes the socket of %s',
    async (outsider, { server, scenario }) => {
      const accessToken =
        outsider === 'anonymous' ? '' : await scenario.users[outsider].getAccessToken();
      const client = await openSocket(server.origin);

      const reply = await client.sendRequest('authenticate', { accessToken });

      expect(reply.problem.code).toBe('unauthenticated');
      expect(await client.closeCode).toBe(4401);
    },
  );
});

describe.for(Object.entries(EXPECTED_OUTCOMES))('%s', ([type, outcomes]) => {
  test('succeeds for the owner', async ({ scenario, room }) => {
    const reply = await room.owner.sendRequest(type, room.requestData[type]);
    await scenario.checkpoint.restore();

    expect(reply).toMatchObject({ type: 'result' });
  });

  test('closes a socket that has not authenticated, and writes nothing', async ({
    server,
    scenario,
    room,
  }) => {
    const client = await openSocket(server.origin);

    await client.sendRequest(type, room.requestData[type]);

    expect(await client.closeCode).toBe(4401);
    expect(client.frames).toMatchObject([{ problem: { code: 'unauthenticated' } }]);
    expect(await scenario.checkpoint.restore()).toEqual([]);
  });

  test.for(SIGNED_IN_OUTSIDERS)(
    'returns and writes nothing for %s',
    async (outsider, { server, scenario, room }) => {
      const client = await connectSocket(server, scenario.users[outsider]);

      const { problem, result = null } = await client.sendRequest(type, room.requestData[type]);

      expect(problem?.code ?? 'success').toBe(
        outsider === 'removedColleague' ? outcomes.withoutSalon : outcomes.party,
      );
      expect(result).toBeNull();
      expect(await scenario.checkpoint.restore()).toEqual([]);
    },
  );
});

test.for(SIGNED_IN_OUTSIDERS)(
  '%s, watching the salon, learns only that its availability changed',
  async (outsider, { server, scenario }) => {
    const { users, values } = scenario;
    const client = await connectSocket(server, users[outsider]);
    await client.sendRequest('watch_salons', { salonIds: [values.salon] });

    await sendChatMessage(server, users.renter, values.pair);
    await createBooking(users.renter, values.seat, '2027-01-16 10:00');
    // Events arrive in commit order, so this one follows any that the two writes above have caused.
    await requireSuccess(users[outsider].patch('/me', { language: 'en' }));
    await client.waitForFrame(({ topics }) => topics?.includes('account'));
    await scenario.checkpoint.restore();

    expect(client.frames.filter(({ type }) => type !== 'result')).toEqual([
      { type: 'changed', topics: ['availability'] },
      { type: 'changed', topics: ['account'] },
    ]);
  },
);
