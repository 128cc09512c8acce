import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from './api-client';
import type { TestUser } from './builders';
import type { TestServer } from './test-server';

const ENTRY_POINT = new URL('server-process-main.ts', import.meta.url);

/**
 * Starts a server without a job worker in a child process. It shares the database and JWT secret of
 * `server`, and its clock is fixed at the time of `server.clock`.
 */
export async function startServerProcess({ databaseUrl, jwtSecret, clock }: TestServer) {
  const settings = JSON.stringify({ databaseUrl, jwtSecret, now: clock.now() });
  const child = fork(ENTRY_POINT, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TEST_SERVER_SETTINGS: settings },
  });
  const exited = once(child, 'exit');
  const [origin] = await Promise.race([once(child, 'message'), exited]);
  if (typeof origin !== 'string') {
    throw new Error(`The server process exited with code ${child.exitCode} before listening`);
  }

  return {
    origin,
    /** Returns a client that sends the requests of `user` to this process. */
    createClient: (user: TestUser) => createApiClient(origin, user.getAccessToken),
    /** Sends SIGKILL and waits for the exit. Safe to call more than once. */
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
