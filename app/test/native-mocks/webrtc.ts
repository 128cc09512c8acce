// The native halves of react-native-webrtc and react-native-incall-manager. Results and events have
// the shapes that the libraries' JavaScript reads.
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';

function createDevice() {
  return {
    permissions: { camera: true, microphone: true },
    hasCamera: true,
    /** The captured tracks that have not been released. */
    tracks: [],
    connections: [],
    /** The `media` argument of the running audio session, or null. */
    audioSession: null,
  };
}

export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
}

const findConnection = (pcId) => device.connections.find((connection) => connection.pcId === pcId);

function buildRtpParameters(encodings = [{ active: true }]) {
  return { codecs: [], headerExtensions: [], rtcp: {}, encodings };
}

function buildTransceiver(pcId, kind) {
  const common = { id: kind, peerConnectionId: pcId, rtpParameters: buildRtpParameters() };
  const receiver = { ...common, track: { id: `remote-${kind}`, kind, remote: true } };
  return {
    transceiverOrder: 0,
    sender: common,
    transceiver: { ...common, sender: common, receiver },
  };
}

export function emitConnectionState({ pcId }, connectionState) {
  DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState });
}

const mediaMethods = {
  requestPermission: async (name) => device.permissions[name],
  enumerateDevices: (callback) => callback(device.hasCamera ? [{ kind: 'videoinput' }] : []),
  getUserMedia(constraints, onSuccess) {
    const tracks = ['audio', 'video']
      .filter((kind) => constraints[kind] && (kind === 'audio' || device.hasCamera))
      .map((kind) => ({ id: randomUUID(), kind, enabled: true, readyState: 'live' }));
    device.tracks.push(...tracks);
    onSuccess('local-stream', tracks);
  },
  mediaStreamTrackSetEnabled(_pcId, trackId, enabled) {
    device.tracks.find(({ id }) => id === trackId).enabled = enabled;
  },
  mediaStreamTrackRelease(trackId) {
    device.tracks = device.tracks.filter(({ id }) => id !== trackId);
  },
  mediaStreamRemoveTrack() {},
  mediaStreamRelease() {},
};

const connectionMethods = {
  peerConnectionInit: (configuration, pcId) =>
    device.connections.push({
      pcId,
      configuration,
      remoteSdps: [],
      candidates: [],
      stats: [],
      isClosed: false,
    }),
  peerConnectionAddTrack: (pcId, trackId) =>
    buildTransceiver(pcId, device.tracks.find(({ id }) => id === trackId).kind),
  peerConnectionAddTransceiver: (pcId, { type }) => buildTransceiver(pcId, type),
  async peerConnectionCreateOffer(_pcId, options) {
    const sdp = options.IceRestart === 'true' ? 'restart-offer' : 'offer';
    return { sdpInfo: { type: 'offer', sdp }, transceiversInfo: [] };
  },
  async peerConnectionCreateAnswer() {
    return { sdpInfo: { type: 'answer', sdp: 'answer' }, transceiversInfo: [] };
  },
  async peerConnectionSetLocalDescription(pcId, sdpInfo) {
    // Events and promises reach JavaScript separately, so a candidate can precede the result.
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
    DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, candidate, sdp: sdpInfo });
    return { sdpInfo, transceiversInfo: [] };
  },
  async peerConnectionSetRemoteDescription(pcId, sdpInfo) {
    findConnection(pcId).remoteSdps.push(sdpInfo.sdp);
    const streams = [{ streamId: 'remote', streamReactTag: 'remote-stream' }];
    for (const id of ['audio', 'video']) {
      DeviceEventEmitter.emit('peerConnectionOnTrack', {
        pcId,
        streams,
        receiver: { id },
        transceiver: {},
      });
    }
    return { sdpInfo, transceiversInfo: [] };
  },
  async peerConnectionAddICECandidate(pcId, { candidate }) {
    const { candidates, remoteSdps } = findConnection(pcId);
    if (remoteSdps.length === 0) throw new Error('The remote description was null');
    candidates.push(candidate);
    return { type: 'offer', sdp: remoteSdps.at(-1) };
  },
  peerConnectionGetStats: async (pcId) => JSON.stringify([...findConnection(pcId).stats.entries()]),
  async senderSetParameters(pcId, _senderId, { encodings }) {
    findConnection(pcId).encodings = encodings;
    return buildRtpParameters(encodings);
  },
  peerConnectionClose(pcId) {
    findConnection(pcId).isClosed = true;
    // Unlike a browser, the library reports the state `closed` as an event.
    emitConnectionState({ pcId }, 'closed');
  },
};

export const webRtcModule = {
  addListener() {},
  removeListeners() {},
  ...mediaMethods,
  ...connectionMethods,
};

export const inCallModule = {
  start: (media) => (device.audioSession = media),
  stop: () => (device.audioSession = null),
};
