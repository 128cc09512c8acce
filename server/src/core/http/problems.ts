import { Refusal, type Problem } from '@stylist/domain/refusals';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../actor';
import { isTransientDatabaseError } from '../db/errors';
import { logSecurityEvent } from '../security-log';

/** Includes 404, because a resource of someone else is reported as missing. */
const ACCESS_REFUSAL_STATUSES = new Set([401, 403, 404, 429]);

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    if (error.statusCode === 413) return new Refusal('payload_too_large');
    if (error.statusCode === 415) return new Refusal('unsupported_media_type');
    return new Refusal('malformed_request', { detail: error.message });
  }
  return new Refusal(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}

/** Converts any thrown value to a problem document, and logs server faults and refused access. */
export function reportProblem(
  error: unknown,
  log: FastifyBaseLogger,
  actor: Actor | null,
): Problem {
  const { problem } = toRefusal(error);
  if (problem.status >= 500) log.error({ err: error }, problem.title);
  if (ACCESS_REFUSAL_STATUSES.has(problem.status)) {
    logSecurityEvent(log, 'request_refused', { userId: actor?.userId, refusalCode: problem.code });
  }
  return problem;
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = reportProblem(error, request.log, request.actor);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (problem.status === 429 || problem.status === 503) {
    reply.header('retry-after', problem.retryAfterSeconds ?? 1);
  }
  reply.status(problem.status).type('application/problem+json').send(problem);
}
