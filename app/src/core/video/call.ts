import type { RoomGrant, RoomPeer } from '@stylist/domain/interviews/schema';
import { getCallStatus } from './call-status';
import { applyMediaState } from './local-media';
import { PeerSession } from './peer-session';
import { openSignalling } from './signalling';
import {
  INITIAL_PARTICIPANT,
  type MediaState,
  type VideoRoomOptions,
  type VideoRoomState,
} from './video-room';
import type { WebRtcPlatform } from './webrtc-platform';

interface CallOptions extends Pick<VideoRoomOptions, 'socket'> {
  platform: WebRtcPlatform;
  grant: RoomGrant;
  /** Owned by the call, which releases it in `end`. */
  localStream: MediaStream;
  getMediaState: () => MediaState;
  onChange: (changes: Pick<VideoRoomState, 'status' | 'remote'>) => void;
  onError: (error: unknown) => void;
}

export interface Call {
  /** Applies the result of `getMediaState` to the local tracks, and sends it to the peer. */
  syncMediaState: () => void;
  end: () => void;
}

/** Joins the room under a new `peerId`, and keeps a `PeerSession` with whoever else is in it. */
export function startCall(options: CallOptions): Call {
  const { platform, socket, grant, localStream, getMediaState, onChange, onError } = options;
  const peerId = platform.generateUuid();
  let peer: RoomPeer | null = null;
  let session: PeerSession | null = null;

  function reportState(): void {
    const peerState = session?.state.getState();
    const status = getCallStatus({
      isSocketConnected: socket.isConnected.getState(),
      isPeerSocketConnected: peer?.isConnected ?? false,
      peer: peerState,
    });
    onChange({ status, remote: peerState ?? INITIAL_PARTICIPANT });
  }

  function syncMediaState(): void {
    const { isMuted, isCameraOn } = getMediaState();
    applyMediaState(localStream, { isMuted, isCameraOn });
    if (peer) signalling.sendSignal({ type: 'media', isMuted, isCameraOn });
  }

  function createSession(remotePeerId: string): PeerSession {
    return new PeerSession({
      platform,
      localStream,
      iceServers: grant.iceServers,
      isOfferer: peerId < remotePeerId,
      sendSignal: signalling.sendSignal,
    });
  }

  function handlePeer(nextPeer: RoomPeer | null): void {
    if (nextPeer?.peerId !== peer?.peerId) {
      session?.close();
      session = nextPeer && createSession(nextPeer.peerId);
      session?.state.subscribe(reportState);
    } else if (nextPeer?.isConnected) {
      session?.resumeNegotiation();
    }
    peer = nextPeer;
    syncMediaState();
    reportState();
  }

  const stopAudioSession = platform.startAudioSession?.();
  const unsubscribeFromSocket = socket.isConnected.subscribe(reportState);
  const signalling = openSignalling({
    socket,
    grant,
    peerId,
    onPeer: handlePeer,
    onSignal: (signal) => session?.handleSignal(signal),
    onError,
  });
  syncMediaState();

  return {
    syncMediaState,
    end() {
      unsubscribeFromSocket();
      signalling.close();
      session?.close();
      platform.releaseStream(localStream);
      stopAudioSession?.();
    },
  };
}
