import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@stylist/domain/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// Expo puts a content hash in the name of every file in these directories.
const FINGERPRINTED_PATH = /^(_expo|assets)[/\\]/;

function isPageNavigation({ method, url, headers }: FastifyRequest): boolean {
  return method === 'GET' && !url.startsWith('/api/') && /text\/html/.test(headers.accept ?? '');
}

/** Serves the exported web app, with `index.html` for every route that the app resolves itself. */
export async function serveWebApp(
  app: FastifyInstance,
  webDirectory: string | null,
): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, filePath) {
        const isImmutable = FINGERPRINTED_PATH.test(path.relative(webDirectory, filePath));
        response.setHeader(
          'cache-control',
          isImmutable ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!webDirectory || !isPageNavigation(request)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
