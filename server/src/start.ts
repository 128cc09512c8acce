import type { FastifyInstance } from 'fastify';
import { createPool } from './core/db/database';
import type { Deps } from './core/deps';
import { startWorker } from './core/jobs/worker';
import { SetupError } from './core/setup-error';
import { JOBS } from './server';

interface StartOptions {
  databaseUrl: string;
  host: string;
  port: number;
}

const JOB_QUEUE_POOL_SIZE = 5;

/** Starts listening and working on jobs. The returned function finishes work in progress and stops. */
export async function startServer(
  app: FastifyInstance,
  deps: Deps,
  { databaseUrl, host, port }: StartOptions,
): Promise<() => Promise<void>> {
  await app.listen({ host, port }).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use: stop the other process, or set PORT.`);
  });
  // The queue has its own pool, because it holds one connection permanently for LISTEN.
  const queuePool = createPool(databaseUrl, deps.log, JOB_QUEUE_POOL_SIZE);
  const worker = await startWorker(deps, queuePool, JOBS);

  return async () => {
    await Promise.all([app.close(), worker.stop()]);
    await Promise.all([deps.db.destroy(), queuePool.end()]);
  };
}
