import { Refusal } from '@stylist/domain/refusals';
import { MINUTE_MS, SECOND_MS } from '@stylist/domain/time/jst';
import type { ServerClock } from '../clock/server-clock';
import { NetworkError, parseRefusal } from './errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
// A mobile plan past its data allowance sends 128 kbit/s, or about one megabyte a minute.
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Resolves to a 2xx response. Rejects with a `Refusal` or a `NetworkError` otherwise. */
export type Transport = (request: Request) => Promise<Response>;

async function readRefusal(response: Response): Promise<Refusal> {
  const body: unknown = await response.json().catch(() => null);
  // A proxy answers with an HTML page while the server is unreachable.
  const fallbackCode = response.status >= 502 ? 'service_unavailable' : 'internal_error';
  return parseRefusal(body) ?? new Refusal(fallbackCode);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason as Error));
  });
}

/** Downloads the whole body, so that a connection lost after the headers also rejects. */
async function fetchCompleteResponse(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's `Response` decodes an ArrayBuffer as Latin-1, so JSON must be given as text.
  const isJson = headers.get('content-type')?.includes('json');
  const download = isJson ? response.text() : response.arrayBuffer();
  // On Android, Expo's `fetch` never settles an interrupted download, even after an abort.
  return new Response(await Promise.race([download, rejectOnAbort(signal)]), { status, headers });
}

export function createTransport(clock: ServerClock): Transport {
  return async (request) => {
    const isUpload = request.headers.get('content-type') === 'application/octet-stream';
    const signal = AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    const response = await fetchCompleteResponse(request, signal).catch((cause: unknown) => {
      throw new NetworkError(`${request.method} ${request.url} received no response`, { cause });
    });
    if (!response.ok) throw await readRefusal(response);

    const serverTime = response.headers.get('server-time');
    if (serverTime) clock.synchronize(Number(serverTime));
    return response;
  };
}
