import type { Schema } from '@stylist/domain/validation/validate';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { IdempotencyKey } from '../db/idempotency';
import type { Deps } from '../deps';
import type { RateLimitName } from '../rate-limits';
import type { Access, ActorByAccess } from './access';

interface RouteContext<Level extends Access, Params, Query, Body> {
  deps: Deps;
  actor: ActorByAccess[Level];
  params: Params;
  query: Query;
  body: Body;
  /** Null unless the route is `idempotent` and the request has an `Idempotency-Key` header. */
  idempotencyKey: IdempotencyKey | null;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A request or response body that is not JSON. */
export interface BinaryContent {
  contentType: string;
  maxBytes?: number;
  /** Defaults to `no-store`. */
  cacheControl?: string;
}

export interface Route<
  Level extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Level;
  rateLimits?: RateLimitName[];
  params?: Schema<Params>;
  query?: Schema<Query>;
  body?: Schema<Body>;
  binaryBody?: BinaryContent;
  idempotent?: boolean;
  /** Defaults to 200, or to 204 for a route without a response body. */
  status?: 201;
  /** Properties that this schema does not declare are never serialized. */
  response?: Schema<Result>;
  binaryResponse?: BinaryContent;
  handle(context: RouteContext<Level, Params, Query, Body>): NoInfer<Result | Promise<Result>>;
}

/** Infers the handler's types from the schemas, then erases them so that routes fit one list. */
export function defineRoute<
  Level extends Access,
  Params = undefined,
  Query = undefined,
  Body = Buffer,
  Result = unknown,
>(route: Route<Level, Params, Query, Body, Result>): Route {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.binaryResponse ? 200 : 204);
}
