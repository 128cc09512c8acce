/** What differs between react-native-webrtc and a browser, in the types of the W3C API. */
export interface WebRtcPlatform {
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  enumerateDevices: () => Promise<Pick<MediaDeviceInfo, 'kind'>[]>;
  releaseStream: (stream: MediaStream) => void;
  createPeerConnection: (configuration: Pick<RTCConfiguration, 'iceServers'>) => RTCPeerConnection;
  /** Routes sound to the loudspeaker until the returned function is called. Null in browsers. */
  startAudioSession: (() => () => void) | null;
  generateUuid: () => string;
}
