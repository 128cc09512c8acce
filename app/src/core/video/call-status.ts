import type { PeerState } from './peer-session';
import type { CallStatus } from './video-room';

interface CallConditions {
  isSocketConnected: boolean;
  isPeerSocketConnected: boolean;
  /** Undefined while nobody else is in the room. */
  peer?: Pick<PeerState, 'isConnected' | 'isCongested' | 'hasEverConnected' | 'hasTimedOut'>;
}

export function getCallStatus({
  isSocketConnected,
  isPeerSocketConnected,
  peer,
}: CallConditions): CallStatus {
  // Media does not pass through the server, so the sockets are irrelevant while it flows.
  if (peer?.isConnected) return peer.isCongested ? 'reconnecting' : 'connected';
  if (!isSocketConnected) return 'reconnecting';
  if (!peer) return 'waiting';
  if (isPeerSocketConnected)
    return peer.hasEverConnected || peer.hasTimedOut ? 'reconnecting' : 'connecting';
  return peer.hasEverConnected && !peer.hasTimedOut ? 'reconnecting' : 'waiting';
}
