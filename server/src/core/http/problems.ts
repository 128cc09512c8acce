import { Refusal, type Problem } from '@stylist/domain/refusals';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../db/errors';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    if (error.statusCode === 413) return new Refusal('payload_too_large');
    if (error.statusCode === 415) return new Refusal('unsupported_media_type');
    return new Refusal('malformed_request', { detail: error.message });
  }
  return new Refusal(isTransientDatabaseError(error) ? 'service_unavailable' : 'internal_error');
}

/** Converts any thrown value to a problem document, and logs it if the server is at fault. */
export function reportProblem(error: unknown, log: FastifyBaseLogger): Problem {
  const { problem } = toRefusal(error);
  if (problem.status >= 500) log.error({ err: error }, problem.title);
  return problem;
}

export function sendProblem(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = reportProblem(error, request.log);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (problem.status === 429 || problem.status === 503) {
    reply.header('retry-after', problem.retryAfterSeconds ?? 1);
  }
  reply.status(problem.status).type('application/problem+json').send(problem);
}
