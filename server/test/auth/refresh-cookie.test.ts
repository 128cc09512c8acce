import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { matchRefusal } from '../support/responses';
import { requestSignUp } from './request-sign-up';

const MAX_AGE_90_DAYS = `Max-Age=${90 * 24 * 60 * 60}`;

function parseSetCookie({ headers }: { headers: Headers }) {
  const [cookie, ...attributes] = headers.getSetCookie()[0].split('; ');
  return { cookie, attributes };
}

test('gives a browser the refresh token only in a cookie that scripts cannot read', async ({
  server,
}) => {
  const response = await requestSignUp(server);

  expect(Object.keys(response.body).sort()).toEqual(['accessToken', 'user']);
  expect(parseSetCookie(response).attributes.sort()).toEqual([
    'HttpOnly',
    MAX_AGE_90_DAYS,
    'Path=/api/v1/auth',
    'SameSite=Strict',
  ]);
});

test('uses a Secure, host-only cookie when the public URL is HTTPS', async ({
  server,
  onTestFinished,
}) => {
  server.deps.config.publicUrl = 'https://booking.example.com';
  onTestFinished(() => {
    server.deps.config.publicUrl = server.origin;
  });

  const { cookie, attributes } = parseSetCookie(await requestSignUp(server));

  expect(cookie).toMatch(/^__Host-/);
  expect(attributes).toEqual(expect.arrayContaining(['Secure', 'Path=/']));
  expect((await server.anonymous.post('/auth/refresh', {}, { cookie })).status).toBe(200);
});

test('gives a phone the refresh token in the body and sets no cookie', async ({ server }) => {
  const { body, headers } = await requestSignUp(server, { refreshTokenDelivery: 'body' });

  expect(body.refreshToken).toMatch(/^[\w-]{43}$/);
  expect(headers.getSetCookie()).toEqual([]);
});

test('a refresh by cookie renews the cookie without revealing the token', async ({ server }) => {
  const { cookie } = parseSetCookie(await requestSignUp(server));

  const response = await server.anonymous.post('/auth/refresh', {}, { cookie });

  expect(Object.keys(response.body).sort()).toEqual(['accessToken', 'user']);
  expect(parseSetCookie(response).attributes).toContain(MAX_AGE_90_DAYS);
});

test('refuses a refresh with neither cookie nor token', async ({ server }) => {
  expect(await server.anonymous.post('/auth/refresh')).toMatchObject(
    matchRefusal(401, 'unauthenticated'),
  );
});

test('does not authenticate other routes by the cookie', async ({ server }) => {
  const { cookie } = parseSetCookie(await requestSignUp(server));

  expect(await server.anonymous.get('/me', { cookie })).toMatchObject({ status: 401 });
});

test('sign-out clears the cookie', async ({ server }) => {
  const authorization = `Bearer ${(await requestSignUp(server)).body.accessToken}`;

  const response = await server.anonymous.post('/auth/sign-out', undefined, { authorization });

  expect(parseSetCookie(response)).toEqual({
    cookie: 'refresh_token=',
    attributes: expect.arrayContaining(['Max-Age=0', 'Path=/api/v1/auth']),
  });
});
