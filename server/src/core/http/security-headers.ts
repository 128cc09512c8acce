import { API_PREFIX } from '@stylist/domain/api';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** An API response is never rendered as a page, so it needs none of helmet's other headers. */
const API_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  // In development, the web app loads salon photos from another port of the same host.
  'cross-origin-resource-policy': 'same-site',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Uses helmet directly, because @fastify/helmet parses the options again for every request. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const setPageHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Safari does not match a WebSocket URL against 'self'.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws')],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A PDF is fetched with the access token, then shown from a blob URL.
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
        // react-native-web creates its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith(API_PREFIX)) {
      reply.headers(API_HEADERS);
      done();
    } else {
      setPageHeaders(request.raw, reply.raw, () => done());
    }
  });
}
