import { randomUUID } from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import fastifySwagger from '@fastify/swagger';
import { API_PREFIX } from '@stylist/domain/api';
import { Problem } from '@stylist/domain/refusals';
import { MINUTE_MS } from '@stylist/domain/time/jst';
import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Deps } from '../deps';
import { CompactLogController } from '../logger';
import { drainConnectionsOnClose } from './drain-connections';
import { sendProblem } from './problems';
import { toJsonSchema } from './route-schema';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 256 * 1024;
/** The time to receive one whole request. It allows for a photo upload on a slow mobile network. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** Creates a Fastify instance with everything except the feature routes. */
export async function createHttpApp(deps: Deps): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: deps.log,
    logController: new CompactLogController(),
    genReqId: () => randomUUID(),
    trustProxy: deps.config.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendProblem,
    // During a shutdown, a request on a connection that is already open is still served.
    return503OnClosing: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  drainConnectionsOnClose(app);
  app.decorateRequest('actor', null);
  app.setErrorHandler(sendProblem);
  // `registerRoute` validates with arktype; the JSON schemas only document and serialize.
  app.setValidatorCompiler(() => () => true);
  app.addSchema({ $id: 'Problem', ...toJsonSchema(Problem) });
  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  addSecurityHeaders(app, deps.config.publicUrl);
  await app.register(fastifyCookie, { hook: false });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Freelance Stylist Booking', version: '1' },
      servers: [{ url: deps.config.publicUrl + API_PREFIX }],
      components: {
        securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id as string },
  });

  const undocumented = { schema: { hide: true } };
  app.get('/api/openapi.json', undocumented, () => app.swagger());
  app.get('/healthz', undocumented, () => ({ status: 'ok' }));
  app.get('/readyz', undocumented, async () => {
    await sql`select 1`.execute(deps.db);
    return { status: 'ok' };
  });
  await serveWebApp(app, deps.config.webDirectory);
  return app;
}
