import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';
import type { VideoViewProps } from '../core/video/video-room';

export function VideoView({ stream, isLocal, fit }: VideoViewProps): ReactNode {
  if (!(stream instanceof MediaStream)) throw new TypeError('stream must be a MediaStream');
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isLocal}
      objectFit={fit}
      // Android stacks video surfaces by `zOrder`, not by the order of the views.
      zOrder={isLocal ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
