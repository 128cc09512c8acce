import type { VideoViewProps } from '@stylist/app/src/core/video/video-room';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BAR_COLORS = ['silver', 'gold', 'turquoise', 'seagreen', 'orchid', 'firebrick', 'royalblue'];
const FRAME_INTERVAL_MS = 1000;

/** Color bars, of which a different one is wider in each frame. */
export function TestPatternView({ isLocal }: VideoViewProps): ReactNode {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setFrameIndex((index) => index + 1), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const wideBarIndex = frameIndex % BAR_COLORS.length;
  return (
    <View style={[StyleSheet.absoluteFill, { flexDirection: isLocal ? 'row-reverse' : 'row' }]}>
      {BAR_COLORS.map((color, index) => (
        <View
          key={color}
          style={{ backgroundColor: color, flex: index === wideBarIndex ? 2 : 1 }}
        />
      ))}
    </View>
  );
}
