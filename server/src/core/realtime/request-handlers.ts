import {
  SOCKET_REQUESTS,
  type RequestData,
  type RequestFrame,
  type RequestResult,
  type RequestType,
} from '@stylist/domain/realtime/frames';
import { Refusal } from '@stylist/domain/refusals';
import type { PartyActor } from '../actor';
import type { Deps } from '../deps';
import { assertAccess } from '../http/access';
import { createInputParser } from '../http/parse-input';
import type { Authenticate } from '../http/register-route';
import type { Connection } from './connection';
import type { Hub } from './hub';

type FeatureRequestType = Exclude<RequestType, 'authenticate' | 'ping' | 'watch_salons'>;

interface RequestContext<Data> {
  deps: Deps;
  actor: PartyActor;
  connection: Connection;
  data: Data;
}

/** The socket's counterpart of a `Route`. Its access level is always `party`. */
export interface SocketRoute {
  type: FeatureRequestType;
  handle: (context: RequestContext<unknown>) => Promise<unknown>;
}

export function defineSocketRoute<Type extends FeatureRequestType>(
  type: Type,
  handle: (
    context: RequestContext<RequestData<Type>>,
  ) => RequestResult<Type> extends null ? Promise<void> : Promise<RequestResult<Type>>,
): SocketRoute {
  const parseData = createInputParser<RequestData<Type>>(SOCKET_REQUESTS[type]);
  return { type, handle: (context) => handle({ ...context, data: parseData(context.data) }) };
}

export interface SocketOptions {
  deps: Deps;
  authenticate: Authenticate;
  routes: SocketRoute[];
}

const parseAuthentication = createInputParser(SOCKET_REQUESTS.authenticate);
const parseWatchedSalons = createInputParser(SOCKET_REQUESTS.watch_salons);

async function authenticateConnection(
  { deps, authenticate }: SocketOptions,
  hub: Hub,
  connection: Connection,
  accessToken: string,
): Promise<void> {
  if (connection.actor)
    throw new Refusal('malformed_request', { detail: 'The socket is already authenticated' });
  const { userId, sessionId, salonId } = await authenticate(deps, accessToken);
  await hub.ensureListening();
  connection.setChannels('identity', [
    `connection:${connection.id}`,
    `session:${sessionId}`,
    `user:${userId}`,
    ...(salonId ? [`staff:${salonId}` as const] : []),
  ]);
  // A revocation that was published before the subscription existed has been missed.
  const actor = await authenticate(deps, accessToken);
  if (actor.salonId !== salonId) throw new Refusal('unauthenticated');
  connection.actor = actor;
}

/** Returns the result of `request`, or throws its `Refusal`. */
export async function handleRequest(
  options: SocketOptions,
  hub: Hub,
  connection: Connection,
  { type, data }: RequestFrame,
): Promise<unknown> {
  if (type === 'authenticate') {
    return authenticateConnection(options, hub, connection, parseAuthentication(data).accessToken);
  }
  const { actor } = connection;
  if (!actor) throw new Refusal('unauthenticated');
  if (type === 'ping') return null;
  if (type === 'watch_salons') {
    const { salonIds } = parseWatchedSalons(data);
    connection.setChannels(
      'watchedSalons',
      salonIds.map((id) => `watchers:${id}` as const),
    );
    return null;
  }

  assertAccess(actor, 'party');
  const route = options.routes.find((candidate) => candidate.type === type);
  if (!route) throw new Error(`No socket route handles ${type}`);
  return route.handle({ deps: options.deps, actor, connection, data });
}
