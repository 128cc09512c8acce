import { API_PREFIX } from '@stylist/domain/api';

/** `any`, because tests assert on the shape of a body. Typed callers name the type instead. */
type ResponseBody = any;

async function readBody(response: Response): Promise<ResponseBody> {
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/**
 * An HTTP client for paths below the API prefix. A Buffer body is sent as bytes, a string
 * verbatim, and anything else as JSON. No status throws; see `requireSuccess`.
 */
export function createApiClient(origin: string, getAccessToken?: () => string | Promise<string>) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isRaw = Buffer.isBuffer(body) || typeof body === 'string';
    const contentType = Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json';
    const response = await fetch(origin + (path.startsWith(API_PREFIX) ? '' : API_PREFIX) + path, {
      method,
      headers: {
        ...(getAccessToken && { authorization: `Bearer ${await getAccessToken()}` }),
        ...(body !== undefined && { 'content-type': contentType }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    send,
    get: (path: string, headers?: object) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: object) => send('POST', path, body, headers),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['send']>>;

/** Returns the body of a 2xx response, and throws otherwise. For the set-up part of a test. */
export async function requireSuccess<Body = ResponseBody>(
  request: Promise<ApiResponse>,
): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected 2xx, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
