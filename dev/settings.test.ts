import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseName, LOOPBACK_HOST, resolveSettings } from './settings';

test.each([
  [{}, 'stylist_dev'],
  [{ DATABASE_URL: 'postgres://user:password@localhost' }, 'stylist_dev'],
  [{ DATABASE_URL: 'postgres://localhost/postgres' }, 'stylist_dev'],
  [{ PGDATABASE: 'postgres' }, 'stylist_dev'],
  [{ PGDATABASE: 'second' }, 'second'],
  [{ DATABASE_URL: 'postgresql://localhost/first?sslmode=disable', PGDATABASE: 'second' }, 'first'],
])('%o selects the database %s', (variables, expectedName) => {
  expect(getDatabaseName(variables)).toBe(expectedName);
});

test('a DATABASE_URL that is not a PostgreSQL URL is refused', () => {
  expect(() => getDatabaseName({ DATABASE_URL: 'localhost:5432' })).toThrow('Set DATABASE_URL');
});

test.each(['', 'abc', '0', '80.5', '65536'])('PORT=%j is refused', async (port) => {
  await expect(resolveSettings({ PORT: port })).rejects.toThrow('Set PORT to a port number');
});

test('a port in use is reported with the variable that sets it', async () => {
  const listener = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  await expect(resolveSettings({ HOST: LOOPBACK_HOST, PORT: String(port) })).rejects.toThrow(
    `Port ${port} is in use: stop the other process, or set PORT.`,
  );
});
