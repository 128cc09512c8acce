import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Standard output, written in blocks because a system call per line costs a tenth of a read.
 * SIGKILL loses the lines of the last `periodicFlush` milliseconds.
 */
export function createBufferedOutput(): DestinationStream {
  const output = pino.destination({ sync: true, minLength: 8192, periodicFlush: 100 });
  process.on('exit', () => output.flushSync());
  return output;
}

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

/** Logs one line for a read instead of Fastify's two. */
export class CompactLogController extends LogController {
  override incomingRequest(request: FastifyRequest, reply: FastifyReply): void {
    // A write whose client has disconnected takes effect without completing, as does an upgrade.
    if (request.method !== 'GET' || request.headers.upgrade) super.incomingRequest(request, reply);
  }

  override requestCompleted(
    error: Error | null,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...fields, err: error }, 'request errored');
    else request.log.info(fields, 'request completed');
  }
}
