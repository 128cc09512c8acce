import { expect } from 'vitest';
import { test } from './fixtures';

test('changes the language', async ({ user }) => {
  await user.patch('/me', { language: 'ja' });

  expect((await user.get('/me')).body.language).toBe('ja');
});

test('ignores a role', async ({ user }) => {
  await user.patch('/me', { role: 'salon_staff' });

  expect((await user.get('/me')).body.role).toBe('hairdresser');
});
