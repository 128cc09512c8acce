import { DAY_MS, MINUTE_MS, SECOND_MS } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { createTokenCodec } from '../../src/core/tokens';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { matchRefusal } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';

const UNAUTHENTICATED = matchRefusal(401, 'unauthenticated');

function requestUser(server: TestServer, accessToken: string) {
  return server.anonymous.get('/me', { authorization: `Bearer ${accessToken}` });
}

function requestRefresh(server: TestServer, refreshToken: string) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

function decodeClaims(token: string) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

test('challenges a request without a token', async ({ server }) => {
  const response = await server.anonymous.get('/me');

  expect(response).toMatchObject(UNAUTHENTICATED);
  expect(response.headers.get('www-authenticate')).toBe('Bearer');
});

test.for(['undefined', 'a.b.c', '..'])(
  'refuses the malformed token %s',
  async (token, { server }) => {
    expect(await requestUser(server, token)).toMatchObject(UNAUTHENTICATED);
  },
);

test('refuses a token signed with another secret', async ({ server }) => {
  const user = await signUpUser(server, 'hairdresser');
  const claims = decodeClaims(await user.getAccessToken());
  const token = createTokenCodec('another secret').sign('access', claims, claims.exp * SECOND_MS);

  expect(await requestUser(server, token)).toMatchObject(UNAUTHENTICATED);
});

test('uses the auth id of the user as the sub claim', async ({ server }) => {
  const user = await signUpUser(server, 'hairdresser');

  const { rows } = await server.pool.query('select auth_id from users where id = $1', [user.id]);

  expect(decodeClaims(await user.getAccessToken()).sub).toBe(rows[0].auth_id);
});

test('expires an access token after 15 minutes', async ({ server }) => {
  const accessToken = await (await signUpUser(server, 'hairdresser')).getAccessToken();

  server.clock.advanceBy(15 * MINUTE_MS - SECOND_MS);
  expect(await requestUser(server, accessToken)).toMatchObject({ status: 200 });
  server.clock.advanceBy(SECOND_MS);
  expect(await requestUser(server, accessToken)).toMatchObject(UNAUTHENTICATED);
});

test('keeps a session that is used every month for over a year', async ({ server }) => {
  const { refreshToken } = await signUpUser(server, 'hairdresser');

  for (let month = 0; month < 13; month++) {
    server.clock.advanceBy(31 * DAY_MS);
    const { body } = await requestRefresh(server, refreshToken);
    expect(await requestUser(server, body.accessToken)).toMatchObject({ status: 200 });
  }
});

test('expires a session after 90 idle days', async ({ server }) => {
  const { refreshToken } = await signUpUser(server, 'hairdresser');

  server.clock.advanceBy(90 * DAY_MS);

  expect(await requestRefresh(server, refreshToken)).toMatchObject(UNAUTHENTICATED);
});

test('does not store the refresh token in plain text', async ({ server }) => {
  const { id, refreshToken } = await signUpUser(server, 'hairdresser');

  const { rows } = await server.pool.query('select * from sessions where user_id = $1', [id]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

test('sign-out revokes the access token and the refresh token at once', async ({ server }) => {
  const user = await signUpUser(server, 'hairdresser');

  await user.post('/auth/sign-out');

  expect(await user.get('/me')).toMatchObject(UNAUTHENTICATED);
  expect(await requestRefresh(server, user.refreshToken)).toMatchObject(UNAUTHENTICATED);
});

test('sign-out keeps the session on another device', async ({ server }) => {
  const user = await signUpUser(server, 'hairdresser');
  const { body } = await server.anonymous.post('/auth/sign-in', {
    email: user.email,
    password: PASSWORD,
  });

  await user.post('/auth/sign-out');

  expect(await requestUser(server, body.accessToken)).toMatchObject({ status: 200 });
});
