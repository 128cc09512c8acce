import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Uses helmet directly, because @fastify/helmet parses the options again for every request. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const setHeaders = helmet({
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
    // In development, the web app loads salon photos from another port of the same host.
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
