import type { VideoService } from '../core/video/video-room';
import type { WebRtcPlatform } from '../core/video/webrtc-platform';

export const webRtcPlatform: WebRtcPlatform = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  enumerateDevices: () => navigator.mediaDevices.enumerateDevices(),
  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
  },
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  startAudioSession: null,
  generateUuid: () => crypto.randomUUID(),
};

export const openPermissionSettings: VideoService['openPermissionSettings'] = null;
