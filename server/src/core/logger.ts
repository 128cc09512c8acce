import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Both serializers are allow-lists, so that no credential or personal detail reaches the log. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    // The route pattern is logged instead of the URL, whose parameters can be secrets.
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
      ip: request.ip,
    }),
    // A PostgreSQL error's `detail` and `where` can quote a whole row.
    err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
  };
  return pino({ level, serializers }, destination);
}
