import { expect } from 'vitest';
import { test } from '../support/rental-fixtures';

test.for(['/healthz', '/api/v1/me', '/missing'])(
  '%s has the security headers',
  async (path, { server }) => {
    const { headers } = await fetch(server.origin + path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  },
);

test('a page sends no referrer and shares no browsing context', async ({ server }) => {
  const { headers } = await fetch(`${server.origin}/missing`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'cross-origin-opener-policy': 'same-origin',
  });
});

test('the CSP of an API response allows nothing', async ({ hairdresser }) => {
  const { headers } = await hairdresser.get('/me/profile');

  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the CSP of a page allows scripts from its own origin only', async ({ server }) => {
  const { headers } = await fetch(`${server.origin}/healthz`);
  const policy = headers.get('content-security-policy');

  expect(policy?.split(';')).toEqual(
    expect.arrayContaining(["default-src 'self'", "base-uri 'none'", "form-action 'none'"]),
  );
  expect(policy).not.toMatch(/script-src|\*/);
});

test('grants no cross-origin access', async ({ hairdresser }) => {
  const { headers } = await hairdresser.get('/me/profile', { origin: 'https://example.org' });

  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test.for(['/me/profile', '/me/export'])('forbids caching %s', async (path, { hairdresser }) => {
  expect((await hairdresser.get(path)).headers.get('cache-control')).toBe('no-store');
});
