import { SECOND_MS } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { createSession, listItems } from '../support/account-requests';
import { requireSuccess, type ApiClient } from '../support/api-client';
import { PASSWORD } from '../support/sample-inputs';
import { test } from './fixtures';

function listStatuses(clients: ApiClient[]) {
  return Promise.all(clients.map(async (client) => (await client.get('/me')).status));
}

test('lists the sessions, most recent first, and marks the current one', async ({
  server,
  user,
}) => {
  server.clock.advanceBy(SECOND_MS);
  await createSession(server, user, 'Sample tablet');

  expect(await listItems(user, '/me/sessions')).toMatchObject([
    { userAgent: 'Sample tablet', isCurrent: false },
    { isCurrent: true },
  ]);
});

test('ends one session', async ({ server, user }) => {
  const tablet = await createSession(server, user);
  const phone = await createSession(server, user);
  const { id } = (await listItems(tablet, '/me/sessions')).find(({ isCurrent }) => isCurrent);

  await requireSuccess(user.post('/me/sessions/end', { password: PASSWORD, sessionId: id }));

  expect(await listStatuses([user, tablet, phone])).toEqual([200, 401, 200]);
});

test('ends every other session', async ({ server, user }) => {
  const tablet = await createSession(server, user);
  const phone = await createSession(server, user);

  await requireSuccess(user.post('/me/sessions/end', { password: PASSWORD }));

  expect(await listStatuses([user, tablet, phone])).toEqual([200, 401, 401]);
});

test('a 21st session ends the least recently refreshed one', async ({ server, user }) => {
  const idleSession = await createSession(server, user);
  server.clock.advanceBy(SECOND_MS);
  await requireSuccess(server.anonymous.post('/auth/refresh', { refreshToken: user.refreshToken }));

  for (let index = 0; index < 19; index++) await createSession(server, user);

  expect(await listStatuses([user, idleSession])).toEqual([200, 401]);
  expect(await listItems(user, '/me/sessions')).toHaveLength(20);
});
