import { Problem, Refusal, type RefusalCode } from '@stylist/domain/refusals';

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Returns null unless `body` is a problem document with a code that this build of the app knows. */
export function parseRefusal(body: unknown): Refusal | null {
  return Problem.allows(body) ? new Refusal(body.code, body) : null;
}

export function getProblem(error: unknown): Problem | null {
  return error instanceof Refusal ? error.problem : null;
}

export function isRefusal(error: unknown, code: RefusalCode): boolean {
  return getProblem(error)?.code === code;
}

/** Whether the same request can succeed if it is sent again. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || isRefusal(error, 'service_unavailable');
}
