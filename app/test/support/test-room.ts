import { afterEach, beforeEach, jest } from '@jest/globals';
import { webRtcPlatform } from '../../src/adapters/webrtc-platform';
import { createStore } from '../../src/core/store';
import { createWebRtcRoom } from '../../src/core/video/webrtc-room';
import { setUpVideoDevice } from './video-device';

export const GRANT = {
  roomName: 'room',
  roomToken: 'token',
  iceServers: [{ urls: ['stun:example.com'] }],
};

// They sort before and after every UUID, and the lower `peerId` makes the offers.
export const OFFERING_PEER_ID = '!';
export const ANSWERING_PEER_ID = '~';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createTestRoom() {
  const listeners = new Set<(frame) => void>();
  const socket = {
    isConnected: createStore(true),
    sendRequest: jest.fn(async (_type, _data) => null),
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const fetchGrant = jest.fn(async () => GRANT);
  const room = createWebRtcRoom(webRtcPlatform, { socket, fetchGrant });

  function receiveFrame(frame) {
    for (const listener of listeners) listener({ roomName: GRANT.roomName, ...frame });
    return flushPromises();
  }

  function getRequests(requestType) {
    return socket.sendRequest.mock.calls
      .filter(([type]) => type === requestType)
      .map(([, data]) => data);
  }

  return {
    ...room,
    socket,
    fetchGrant,
    receiveFrame,
    getRequests,
    getState: room.state.getState,
    getSentSignals: (signalType?) =>
      getRequests('send_signal')
        .map(({ signal }) => JSON.parse(signal))
        .filter(({ type }) => !signalType || type === signalType),
    receivePeer: (peerId) =>
      receiveFrame({ type: 'room_peer', peer: { peerId, isConnected: true } }),
    receiveSignal: (peerId, signal) =>
      receiveFrame({ type: 'room_signal', peerId, signal: JSON.stringify(signal) }),
    joinAndFlush() {
      room.join({ isAudioOnly: false });
      return flushPromises();
    },
  };
}

/** Gives each test the phone's `VideoRoom`, with fake timers and a socket that the test drives. */
export function setUpTestRoom() {
  const room = createTestRoom();
  setUpVideoDevice();
  beforeEach(() => {
    jest.useFakeTimers();
    Object.assign(room, createTestRoom());
  });
  afterEach(() => {
    room.leave();
    jest.useRealTimers();
  });
  return room;
}
