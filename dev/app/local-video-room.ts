import { createStore } from '@stylist/app/src/core/store';
import {
  INITIAL_PARTICIPANT,
  INITIAL_ROOM_STATE,
  type MediaState,
  type VideoRoom,
} from '@stylist/app/src/core/video/video-room';

const PEER_JOIN_DELAY_MS = 2000;

/** A room without a camera or a network. Its simulated peer copies the local mute and camera state. */
export function createLocalVideoRoom(): VideoRoom {
  const state = createStore(INITIAL_ROOM_STATE);
  let peerTimer: ReturnType<typeof setTimeout> | undefined;

  function updateMediaState(changes: Partial<MediaState>): void {
    const current = state.getState();
    state.setState({
      ...current,
      local: { ...current.local, ...changes },
      remote: { ...current.remote, ...changes },
    });
  }

  function connectPeer(): void {
    const current = state.getState();
    state.setState({
      ...current,
      status: 'connected',
      remote: { ...current.local, stream: { id: 'remote' } },
    });
  }

  return {
    state,
    join({ isAudioOnly }) {
      const local = { ...INITIAL_PARTICIPANT, stream: { id: 'local' }, isCameraOn: !isAudioOnly };
      state.setState({ ...INITIAL_ROOM_STATE, status: 'waiting', local });
      clearTimeout(peerTimer);
      peerTimer = setTimeout(connectPeer, PEER_JOIN_DELAY_MS);
    },
    leave() {
      clearTimeout(peerTimer);
      state.setState(INITIAL_ROOM_STATE);
    },
    setMuted: (isMuted) => updateMediaState({ isMuted }),
    setCameraOn: (isCameraOn) => updateMediaState({ isCameraOn }),
  };
}
