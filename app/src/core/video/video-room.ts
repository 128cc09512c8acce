import type { RoomGrant } from '@stylist/domain/interviews/schema';
import type { ComponentType } from 'react';
import type { RealtimeSocket } from '../realtime/realtime-socket';
import type { ReadonlyStore } from '../store';

/** An opaque handle that only the `VideoView` of the same `VideoService` can render. */
interface VideoStream {
  id: string;
}

export interface MediaState {
  isMuted: boolean;
  isCameraOn: boolean;
}

export interface Participant extends MediaState {
  stream: VideoStream | null;
}

/** `reconnecting` covers both an interrupted connection and a congested one. */
export type CallStatus =
  'idle' | 'joining' | 'waiting' | 'connecting' | 'connected' | 'reconnecting';

export type EndReason =
  | 'room_not_open'
  | 'room_closed'
  | 'room_occupied'
  | 'replaced'
  | 'permission_denied'
  | 'device_unavailable'
  | 'join_failed';

export interface VideoRoomState {
  status: CallStatus;
  /** Why the last call ended, unless `leave` ended it. */
  endReason: EndReason | null;
  local: Participant;
  remote: Participant;
}

export const INITIAL_PARTICIPANT: Participant = { stream: null, isMuted: false, isCameraOn: true };

export const INITIAL_ROOM_STATE: VideoRoomState = {
  status: 'idle',
  endReason: null,
  local: INITIAL_PARTICIPANT,
  remote: INITIAL_PARTICIPANT,
};

export interface JoinOptions {
  isAudioOnly: boolean;
}

export interface VideoRoom {
  state: ReadonlyStore<VideoRoomState>;
  /** Starts a new call, ending any current one. A failure is reported as `endReason`. */
  join: (options: JoinOptions) => void;
  /** Releases the camera and microphone. Idempotent, and safe while `join` is in progress. */
  leave: () => void;
  setMuted: (isMuted: boolean) => void;
  setCameraOn: (isCameraOn: boolean) => void;
}

export interface VideoRoomOptions {
  socket: Pick<RealtimeSocket, 'isConnected' | 'sendRequest' | 'subscribeToEvents'>;
  fetchGrant: () => Promise<RoomGrant>;
}

export interface VideoViewProps {
  stream: VideoStream;
  /** A local stream is mirrored, silent, and drawn above a remote one. */
  isLocal: boolean;
  fit: 'cover' | 'contain';
}

export interface VideoService {
  createRoom: (options: VideoRoomOptions) => VideoRoom;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  /** Null in browsers, where a page cannot open its own permission settings. */
  openPermissionSettings: (() => Promise<void>) | null;
}
