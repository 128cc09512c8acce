import { type } from 'arktype';
import { API_PREFIX, Id } from '../api';
import { MessageInput, type Message } from '../chat/schema';
import type { RoomPeer } from '../interviews/schema';
import type { Problem } from '../refusals';
import type { Topic } from './topics';

export const SOCKET_PATH = `${API_PREFIX}/socket`;
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_WATCHED_SALONS = 100;

export const CLOSE_CODES = {
  /** Events may have been missed. Reconnect and refetch. */
  serviceRestart: 1012,
  /** The token is invalid or the user's access has changed. Reconnect with a new access token. */
  unauthenticated: 4401,
  rateLimited: 4429,
} as const;

/** The `data` of each request that a client can send. `authenticate` must be the first. */
export const SOCKET_REQUESTS = {
  authenticate: type({ accessToken: 'string <= 2000' }),
  ping: type({}),
  /** Replaces the set of salons for which `changed` events are sent to a non-member. */
  watch_salons: type({ salonIds: Id.array().atMostLength(MAX_WATCHED_SALONS) }),
  send_message: MessageInput,
  /** `peerId` is generated once per call. After reconnecting, it is sent with `isResuming`. */
  join_room: type({
    roomName: Id,
    roomToken: 'string <= 2000',
    peerId: Id,
    'isResuming?': 'boolean',
  }),
  leave_room: type({ roomName: Id, peerId: Id }),
  /** `signal` is opaque to the server. */
  send_signal: type({ roomName: Id, signal: 'string <= 50000' }),
};
export type RequestType = keyof typeof SOCKET_REQUESTS;
export type RequestData<Type extends RequestType> = (typeof SOCKET_REQUESTS)[Type]['infer'];
export type RequestResult<Type extends RequestType> = Type extends 'send_message' ? Message : null;

export const RequestFrame = type({
  type: type.enumerated(...(Object.keys(SOCKET_REQUESTS) as RequestType[])),
  requestId: 'number.integer',
  data: 'object',
});
export type RequestFrame = typeof RequestFrame.infer;

/** Every request gets one reply. `requestId` is null if the request's own could not be read. */
export type ReplyFrame =
  | { type: 'result'; requestId: number; result: RequestResult<RequestType> }
  | { type: 'refusal'; requestId: number | null; problem: Problem };

export type EventFrame =
  | { type: 'changed'; topics: Topic[] }
  | { type: 'message'; message: Message }
  /** Sent after each `join_room`, and whenever the other participant's presence changes. */
  | { type: 'room_peer'; roomName: string; peer: RoomPeer | null }
  | { type: 'room_signal'; roomName: string; peerId: string; signal: string }
  /** The call `peerId` of this client was replaced by a newer one from the same side. */
  | { type: 'room_replaced'; roomName: string; peerId: string };

export type ServerFrame = ReplyFrame | EventFrame;
