import { expect } from 'vitest';
import { runOperatorCommand } from '../../src/features/moderation/run-operator-command';
import {
  confirmReset,
  createSession,
  NEW_PASSWORD,
  receiveResetCode,
  requestDeletion,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import type { TestSalon, TestUser } from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import { startServerProcess } from '../support/server-process';
import { connectSocket, type SocketClient } from '../support/socket-client';
import type { TestServer } from '../support/test-server';

const test = rentalTest.extend<{
  otherProcess: Awaited<ReturnType<typeof startServerProcess>>;
  /** One socket of `colleague` on each process. */
  sockets: SocketClient[];
}>({
  otherProcess: [
    async ({ fileServer }, use) => {
      const otherProcess = await startServerProcess(fileServer);
      await use(otherProcess);
      await otherProcess.kill();
    },
    { scope: 'file' },
  ],
  sockets: async ({ server, otherProcess, colleague }, use) =>
    use([await connectSocket(server, colleague), await connectSocket(otherProcess, colleague)]),
});

type EndSession = (server: TestServer, user: TestUser, salon: TestSalon) => Promise<unknown>;

const SESSION_ENDINGS: Record<string, EndSession> = {
  'sign-out': (_server, user) => requireSuccess(user.post('/auth/sign-out')),
  'a sign-out from another device': async (server, user) => {
    const device = await createSession(server, user);
    await requireSuccess(device.post('/me/sessions/end', { password: PASSWORD }));
  },
  'a password change on another device': async (server, user) => {
    const device = await createSession(server, user);
    await requireSuccess(
      device.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }),
    );
  },
  'a password reset': async (server, user, salon) => {
    const input = await receiveResetCode(server, user.email);
    await requireSuccess(confirmReset(server, { ...input, salonName: salon.name }));
  },
  deletion: (_server, user) => requireSuccess(requestDeletion(user)),
  'a sign-out by the operator': ({ deps }, user) =>
    runOperatorCommand(deps, ['sign-out-user', user.id]),
  'a sign-out of everyone': ({ deps }) => runOperatorCommand(deps, ['sign-out-everyone']),
  'suspension of the user': ({ deps }, user) => runOperatorCommand(deps, ['suspend-user', user.id]),
  'suspension of the salon': ({ deps }, _user, salon) =>
    runOperatorCommand(deps, ['suspend-salon', salon.id]),
};

test.for(Object.entries(SESSION_ENDINGS))(
  '%s closes the sockets and revokes both tokens on every process',
  async ([, endSession], { server, otherProcess, salon, colleague, sockets }) => {
    await endSession(server, colleague, salon);

    const client = otherProcess.createClient(colleague);
    const refresh = await client.post('/auth/refresh', { refreshToken: colleague.refreshToken });
    expect(getOutcome(refresh)).toBe('unauthenticated');
    expect(getOutcome(await client.get('/me'))).toBe('unauthenticated');
    for (const { closeCode } of sockets) expect(await closeCode).toBe(4401);
  },
);

test('removal from the salon closes the sockets and ends access to the salon on every process', async ({
  otherProcess,
  salon,
  colleague,
  sockets,
}) => {
  await requireSuccess(salon.staff.delete(`/team/members/${colleague.id}`));

  expect(getOutcome(await otherProcess.createClient(colleague).get('/threads'))).toBe(
    'salon_required',
  );
  for (const { closeCode } of sockets) expect(await closeCode).toBe(4401);
});
