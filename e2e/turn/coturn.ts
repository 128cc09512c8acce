import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { expect, type TestInfo } from '@playwright/test';
import which from 'which';

const LOOPBACK = '127.0.0.1';

async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function probePort(port: number) {
  const socket = connect(port, LOOPBACK);
  await once(socket, 'connect');
  socket.destroy();
}

/** Starts a coturn that listens and relays only on loopback. */
export async function startCoturn(testInfo: TestInfo) {
  const command = which.sync('turnserver', { nothrow: true });
  if (!command) throw new Error('turnserver is not on PATH: install coturn.');
  const port = await findFreePort();
  const secret = randomUUID();
  const child = spawn(
    command,
    [
      // Ignores the machine's turnserver.conf.
      '-n',
      `--listening-ip=${LOOPBACK}`,
      `--relay-ip=${LOOPBACK}`,
      `--listening-port=${port}`,
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=example.com',
      '--relay-threads=1',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--no-tcp-relay',
      `--userdb=${testInfo.outputPath('coturn.db')}`,
      `--pidfile=${testInfo.outputPath('coturn.pid')}`,
      `--log-file=${testInfo.outputPath('coturn.log')}`,
    ],
    { stdio: 'ignore' },
  );
  const exited = once(child, 'exit');

  return {
    settings: { urls: [`turn:${LOOPBACK}:${port}`], secret },
    waitUntilListening: () => expect(() => probePort(port)).toPass({ timeout: 30_000 }),
    /** Stops forwarding packets without closing any socket, as a loss of signal does. */
    suspend: () => child.kill('SIGSTOP'),
    resume: () => child.kill('SIGCONT'),
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
