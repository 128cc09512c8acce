import { CallError } from './call-error';
import type { JoinOptions, MediaState } from './video-room';
import type { WebRtcPlatform } from './webrtc-platform';

const VIDEO_CONSTRAINTS = { facingMode: 'user', width: 960, height: 540, frameRate: 24 };

/** Browsers use the first name, and react-native-webrtc the second. */
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

/** Rejects with a `CallError` unless every requested track was captured. */
export async function captureMedia(
  platform: WebRtcPlatform,
  { isAudioOnly }: JoinOptions,
): Promise<MediaStream> {
  const stream = await platform
    .getUserMedia({ audio: true, video: !isAudioOnly && VIDEO_CONSTRAINTS })
    .catch((cause: unknown) => {
      const isDenied = PERMISSION_ERROR_NAMES.includes((cause as Error).name);
      throw new CallError(isDenied ? 'permission_denied' : 'device_unavailable', { cause });
    });

  // react-native-webrtc omits a track that is denied or has no device, instead of rejecting.
  const hasAudio = stream.getAudioTracks().length > 0;
  if (hasAudio && (isAudioOnly || stream.getVideoTracks().length > 0)) return stream;

  platform.releaseStream(stream);
  const devices = await platform.enumerateDevices();
  const isCameraMissing = hasAudio && !devices.some(({ kind }) => kind === 'videoinput');
  throw new CallError(isCameraMissing ? 'device_unavailable' : 'permission_denied');
}

export function applyMediaState(stream: MediaStream, { isMuted, isCameraOn }: MediaState): void {
  for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
  for (const track of stream.getVideoTracks()) track.enabled = isCameraOn;
}
