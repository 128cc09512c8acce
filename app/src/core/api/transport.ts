import { Problem, Refusal } from '@stylist/domain/refusals';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { ServerClock } from '../clock/server-clock';
import { NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Resolves to a 2xx response. Rejects with a `Refusal` or a `NetworkError` otherwise. */
export type Transport = (request: Request) => Promise<Response>;

async function readRefusal(response: Response): Promise<Refusal> {
  const body: unknown = await response.json().catch(() => null);
  if (Problem.allows(body)) return new Refusal(body.code, body);
  // The body is a proxy's error page, or has a code that is newer than this build of the app.
  return new Refusal(response.status >= 502 ? 'service_unavailable' : 'internal_error');
}

export function createTransport(clock: ServerClock): Transport {
  return async (request) => {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(request, { signal }).catch((cause: unknown) => {
      throw new NetworkError(`${request.method} ${request.url} received no response`, { cause });
    });
    if (!response.ok) throw await readRefusal(response);

    const serverTime = response.headers.get('server-time');
    if (serverTime) clock.synchronize(Number(serverTime));
    return response;
  };
}
