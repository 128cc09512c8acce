import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { signUpUser } from '@stylist/server/test/support/builders';
import { test } from '@stylist/server/test/support/fixtures';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { expect, onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from './settings';

const STARTUP_TIMEOUT_MS = 90_000;

async function findFreePorts(count: number) {
  const listeners = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK_HOST));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => String((listener.address() as AddressInfo).port));
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}

async function spawnDevServer(databaseUrl: string) {
  const ports = await findFreePorts(3);
  const [PORT, APP_PORT, MAILBOX_PORT] = ports;
  const settings = { DATABASE_URL: databaseUrl, HOST: LOOPBACK_HOST, PORT, APP_PORT, MAILBOX_PORT };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server.ts'], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...settings },
  });
  const closed = once(child, 'close');
  onTestFinished(async () => {
    child.kill();
    await closed;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));

  async function countListeningPorts() {
    const requests = ports.map((port) => fetch(`http://${LOOPBACK_HOST}:${port}/status`));
    const results = await Promise.allSettled(requests);
    return results.filter(({ status }) => status === 'fulfilled').length;
  }
  return { child, closed, getOutput: () => output, countListeningPorts };
}

async function startDevServer(server: TestServer) {
  // A database that has a user is not seeded, which shortens the start.
  await signUpUser(server, 'hairdresser');
  const devServer = await spawnDevServer(server.databaseUrl);
  await expect.poll(devServer.getOutput, { timeout: STARTUP_TIMEOUT_MS }).toContain('Ctrl-C');
  expect(await devServer.countListeningPorts()).toBe(3);
  return devServer;
}

test('SIGINT stops the API, the mailbox and Metro', async ({ server }) => {
  const { child, closed, countListeningPorts } = await startDevServer(server);

  child.kill('SIGINT');
  await closed;

  expect(child.exitCode).toBe(0);
  expect(await countListeningPorts()).toBe(0);
});

test('Metro stops when the server is killed', async ({ server }) => {
  const { child, countListeningPorts } = await startDevServer(server);

  child.kill('SIGKILL');

  await expect.poll(countListeningPorts).toBe(0);
});

test('an unreachable PostgreSQL is reported in one line', async () => {
  const [closedPort] = await findFreePorts(1);
  const { child, closed, getOutput } = await spawnDevServer(
    `postgres://${LOOPBACK_HOST}:${closedPort}`,
  );

  await closed;

  expect(getOutput()).toMatch(/^Cannot reach PostgreSQL: .*\n$/);
  expect(child.exitCode).toBe(1);
});
