import { useEffect, useRef, type ReactNode } from 'react';
import type { VideoViewProps } from '../core/video/video-room';

export function VideoView({ stream, isLocal, fit }: VideoViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream as MediaStream;
  }, [stream]);

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted={isLocal}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isLocal ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
