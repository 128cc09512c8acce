import type { FastifyInstance } from 'fastify';
import { createQueuePool } from './core/db/database';
import type { Deps } from './core/deps';
import { listenOnPort } from './core/http/listen-on-port';
import { startWorker } from './core/jobs/worker';
import { JOBS } from './server';

interface StartOptions {
  databaseUrl: string;
  host: string;
  port: number;
}

/** Starts listening and working on jobs. The returned function finishes work in progress and stops. */
export async function startServer(
  app: FastifyInstance,
  deps: Deps,
  { databaseUrl, host, port }: StartOptions,
): Promise<() => Promise<void>> {
  await listenOnPort(app, { host, port }, 'PORT');
  const queuePool = createQueuePool(databaseUrl, deps.log);
  const worker = startWorker(deps, queuePool, JOBS);

  return async () => {
    await Promise.all([app.close(), worker.stop()]);
    await Promise.all([deps.db.destroy(), queuePool.end()]);
  };
}
