import type { RoomGrant, RoomPeer } from '@stylist/domain/interviews/schema';
import type { EventFrame } from '@stylist/domain/realtime/frames';
import { SECOND_MS } from '@stylist/domain/time/jst';
import { isTransientError } from '../api/errors';
import { CallError } from './call-error';
import { parseSignal, type Signal } from './signal';
import type { VideoRoomOptions } from './video-room';

const JOIN_RETRY_DELAY_MS = 2 * SECOND_MS;

interface SignallingOptions extends Pick<VideoRoomOptions, 'socket'> {
  grant: RoomGrant;
  /** Identifies this call across reconnections of the socket. */
  peerId: string;
  /** Also called after either side has rejoined, when signals may have been lost. */
  onPeer: (peer: RoomPeer | null) => void;
  /** Receives only the signals of the peer that was last passed to `onPeer`. */
  onSignal: (signal: Signal) => void;
  onError: (error: unknown) => void;
}

export interface Signalling {
  sendSignal: (signal: Signal) => void;
  close: () => void;
}

/** Joins the room, and rejoins it whenever `socket` reconnects. */
export function openSignalling(options: SignallingOptions): Signalling {
  const { socket, peerId, onPeer, onSignal, onError } = options;
  const { roomName, roomToken } = options.grant;
  let remotePeerId: string | undefined;
  let hasJoined = false;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function joinRoom(): void {
    clearTimeout(retryTimer);
    if (!socket.isConnected.getState()) return;
    socket
      .sendRequest('join_room', { roomName, roomToken, peerId, isResuming: hasJoined })
      .then(() => (hasJoined = true))
      .catch((error: unknown) => {
        if (isClosed) return;
        if (isTransientError(error)) retryTimer = setTimeout(joinRoom, JOIN_RETRY_DELAY_MS);
        else onError(error);
      });
  }

  function handleFrame(frame: EventFrame): void {
    if (!('roomName' in frame) || frame.roomName !== roomName) return;
    if (frame.type === 'room_peer') {
      remotePeerId = frame.peer?.peerId;
      onPeer(frame.peer);
    } else if (frame.type === 'room_signal' && frame.peerId === remotePeerId) {
      const signal = parseSignal(frame.signal);
      if (signal) onSignal(signal);
    } else if (frame.type === 'room_replaced' && frame.peerId === peerId) {
      onError(new CallError('replaced'));
    }
  }

  const unsubscribers = [
    socket.isConnected.subscribe(joinRoom),
    socket.subscribeToEvents((frame) => {
      try {
        handleFrame(frame);
      } catch (error) {
        // Creating a peer connection throws if, for example, an ICE server's URL is invalid.
        onError(error);
      }
    }),
  ];
  joinRoom();

  return {
    sendSignal(signal) {
      // The next `onPeer` call or the recovery timeout makes up for a lost signal.
      socket
        .sendRequest('send_signal', { roomName, signal: JSON.stringify(signal) })
        .catch(() => undefined);
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      // If the socket is down, the server reports this participant as disconnected instead.
      socket.sendRequest('leave_room', { roomName, peerId }).catch(() => undefined);
    },
  };
}
