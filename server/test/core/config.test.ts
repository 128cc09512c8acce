import { expect, test } from 'vitest';
import { parseEnvironment } from '../../src/core/config';
import { SetupError } from '../../src/core/setup-error';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://user:password@db.example.com/stylist',
  JWT_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://booking.example.com',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: '見本予約 <no-reply@example.com>',
};

function matchAdvice(name: string) {
  return new RegExp(`^Set ${name} to [^\n]+\\.$`);
}

test('five settings are sufficient', () => {
  expect(parseEnvironment(REQUIRED_SETTINGS)).toMatchObject({ ...REQUIRED_SETTINGS, PORT: 3000 });
});

test('trusts X-Forwarded-For from loopback only by default', () => {
  expect(parseEnvironment(REQUIRED_SETTINGS).TRUSTED_PROXIES).toEqual(['loopback']);
});

test.for(Object.keys(REQUIRED_SETTINGS))('refuses a missing %s in one line', (name) => {
  const settings = Object.fromEntries(
    Object.entries(REQUIRED_SETTINGS).filter(([key]) => key !== name),
  );

  expect(() => parseEnvironment(settings)).toThrow(matchAdvice(name));
});

test.for([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['PUBLIC_URL', 'booking.example.com'],
  ['PUBLIC_URL', 'https://example.com/booking'],
  ['PUBLIC_URL', 'https://example.com:port'],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'smtps://user:unescaped/password@smtp.example.com'],
  ['MAIL_FROM', 'no-reply'],
  ['PORT', 'http'],
  ['PORT', '80800'],
  ['DATABASE_POOL_SIZE', '0'],
])('refuses %s=%s in one line', ([name, value]) => {
  expect(() => parseEnvironment({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    matchAdvice(name),
  );
});

test('does not print the value of a refused secret', () => {
  expect(() => parseEnvironment({ ...REQUIRED_SETTINGS, JWT_SECRET: 'too-short' })).toThrow(
    new SetupError('Set JWT_SECRET to a random string of at least 32 characters.'),
  );
});
