import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  RTCPeerConnection as NativePeerConnection,
  type MediaStream as NativeMediaStream,
} from 'react-native-webrtc';
import type { VideoService } from '../core/video/video-room';
import type { WebRtcPlatform } from '../core/video/webrtc-platform';

// react-native-webrtc implements a subset of the W3C API under its own types, hence the casts.
export const webRtcPlatform: WebRtcPlatform = {
  async getUserMedia(constraints) {
    const nativeConstraints = constraints as Parameters<typeof mediaDevices.getUserMedia>[0];
    return (await mediaDevices.getUserMedia(nativeConstraints)) as unknown as MediaStream;
  },
  enumerateDevices: () => mediaDevices.enumerateDevices() as Promise<MediaDeviceInfo[]>,
  // `track.stop()` only disables a track; `release()` frees its device.
  releaseStream: (stream) => (stream as unknown as NativeMediaStream).release(),
  createPeerConnection: (configuration) =>
    new NativePeerConnection(configuration) as unknown as RTCPeerConnection,
  startAudioSession() {
    // The media type `video` selects the loudspeaker, unless a headset is connected.
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
  generateUuid: randomUUID,
};

export const openPermissionSettings: VideoService['openPermissionSettings'] = () =>
  Linking.openSettings();
