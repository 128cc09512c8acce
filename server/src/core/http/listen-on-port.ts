import type { FastifyInstance } from 'fastify';
import { SetupError } from '../setup-error';

/** `settingName` is the environment variable that sets `port`. */
export async function listenOnPort(
  app: FastifyInstance,
  { host, port }: { host: string; port: number },
  settingName: string,
): Promise<void> {
  await app.listen({ host, port }).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use: stop the other process, or set ${settingName}.`);
  });
}
