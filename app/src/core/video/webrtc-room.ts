import { createStore } from '../store';
import { startCall, type Call } from './call';
import { getEndReason } from './call-error';
import { captureMedia } from './local-media';
import {
  INITIAL_ROOM_STATE,
  type EndReason,
  type JoinOptions,
  type Participant,
  type VideoRoom,
  type VideoRoomOptions,
  type VideoRoomState,
} from './video-room';
import type { WebRtcPlatform } from './webrtc-platform';

/** The peer-to-peer `VideoRoom`, for phones and browsers alike. */
export function createWebRtcRoom(
  platform: WebRtcPlatform,
  { socket, fetchGrant }: VideoRoomOptions,
): VideoRoom {
  const state = createStore(INITIAL_ROOM_STATE);
  let call: Call | null = null;
  /** Incremented whenever a call ends, which cancels a `join` that is still in progress. */
  let currentAttemptId = 0;

  function updateState(changes: Partial<VideoRoomState>): void {
    state.setState({ ...state.getState(), ...changes });
  }

  function updateLocalParticipant(changes: Partial<Participant>): void {
    updateState({ local: { ...state.getState().local, ...changes } });
    call?.syncMediaState();
  }

  function endCall(endReason: EndReason | null): void {
    currentAttemptId++;
    call?.end();
    call = null;
    state.setState({ ...INITIAL_ROOM_STATE, endReason });
  }

  async function enterRoom(attemptId: number, options: JoinOptions): Promise<void> {
    // The grant comes first, so that a user who is refused is not asked for permissions.
    const grant = await fetchGrant();
    if (attemptId !== currentAttemptId) return;
    const localStream = await captureMedia(platform, options);
    if (attemptId !== currentAttemptId) {
      platform.releaseStream(localStream);
      return;
    }
    updateLocalParticipant({ stream: localStream });
    call = startCall({
      platform,
      socket,
      grant,
      localStream,
      getMediaState: () => state.getState().local,
      onChange: updateState,
      onError: (error) => endCall(getEndReason(error)),
    });
  }

  return {
    state,
    join(options) {
      endCall(null);
      updateState({ status: 'joining' });
      updateLocalParticipant({ isCameraOn: !options.isAudioOnly });
      const attemptId = currentAttemptId;
      enterRoom(attemptId, options).catch((error: unknown) => {
        if (attemptId === currentAttemptId) endCall(getEndReason(error));
      });
    },
    leave: () => endCall(null),
    setMuted: (isMuted) => updateLocalParticipant({ isMuted }),
    setCameraOn: (isCameraOn) => updateLocalParticipant({ isCameraOn }),
  };
}
