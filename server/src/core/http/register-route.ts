import { API_PREFIX } from '@stylist/domain/api';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Actor } from '../actor';
import { hashSha256 } from '../crypto';
import type { IdempotencyKey } from '../db/idempotency';
import type { Deps } from '../deps';
import { assertAccess } from './access';
import { enforceRateLimits } from './enforce-rate-limits';
import { createInputParser } from './parse-input';
import { getSuccessStatus, type Route } from './route';
import { buildRouteSchema } from './route-schema';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

export type Authenticate = (deps: Deps, accessToken: string) => Promise<Actor>;

const parseIdempotencyHeader = createInputParser(type({ 'Idempotency-Key': /^[!-~]{1,200}$/ }));

function readIdempotencyKey(deps: Deps, request: FastifyRequest): IdempotencyKey | null {
  const header = request.headers['idempotency-key'];
  if (header === undefined || !request.actor) return null;
  return {
    userId: request.actor.userId,
    key: parseIdempotencyHeader({ 'Idempotency-Key': header })['Idempotency-Key'],
    requestHash: hashSha256(JSON.stringify([request.url, request.body])),
    createdAt: toInstant(deps.clock.now()),
  };
}

function createBodyParser(route: Route): (body: unknown) => unknown {
  const parseJson = route.body && createInputParser(route.body);
  return (body = {}) => {
    if (Buffer.isBuffer(body) !== Boolean(route.binaryBody)) {
      throw new Refusal('unsupported_media_type');
    }
    return route.binaryBody ? body : parseJson?.(body);
  };
}

export function registerRoute(
  app: FastifyInstance,
  deps: Deps,
  authenticate: Authenticate,
  route: Route,
): void {
  const { access, binaryResponse } = route;
  const parseParams = route.params && createInputParser(route.params);
  const parseQuery = route.query && createInputParser(route.query);
  const parseBody = createBodyParser(route);

  app.route({
    method: route.method,
    url: API_PREFIX + route.path,
    schema: buildRouteSchema(route),
    bodyLimit: route.binaryBody?.maxBytes,

    // Runs before the body is read, so an anonymous client cannot make the server buffer an upload.
    async onRequest(request) {
      if (access === 'public') return;
      const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (!accessToken) throw new Refusal('unauthenticated');
      request.actor = await authenticate(deps, accessToken);
      assertAccess(request.actor, access);
    },

    async handler(request, reply) {
      const params = parseParams?.(request.params);
      const query = parseQuery?.(request.query);
      request.body = parseBody(request.body);
      if (route.rateLimits) await enforceRateLimits(deps.rateLimiter, route.rateLimits, request);
      const idempotencyKey = route.idempotent ? readIdempotencyKey(deps, request) : null;
      const { actor, body } = request;

      const result = await route.handle({
        deps: { ...deps, log: request.log },
        actor,
        params,
        query,
        body,
        idempotencyKey,
        request,
        reply,
      });

      if (binaryResponse) reply.type(binaryResponse.contentType);
      return reply
        .status(getSuccessStatus(route))
        .header('cache-control', binaryResponse?.cacheControl ?? 'no-store')
        .header('server-time', deps.clock.now())
        .send(result);
    },
  });
}
