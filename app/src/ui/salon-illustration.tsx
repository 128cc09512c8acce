import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from './theme';

const STATION_CENTERS = [-180, -90, 0, 90, 180];
const LAMP_CENTERS = [-135, -45, 45, 135];

/** A row of styling stations in the theme's colors. It stands in for a missing salon photo. */
export function SalonIllustration({ height }: { height: DimensionValue }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ backgroundColor: colors.primarySoft, height }}>
      <Svg width="100%" height="100%" viewBox="-400 0 800 132" preserveAspectRatio="xMidYMax slice">
        <Rect
          transform="translate(-400 108)"
          width={800}
          height={24}
          fill={colors.primary}
          opacity={0.25}
        />
        {LAMP_CENTERS.map((x) => (
          <G key={x} transform={`translate(${x} 0)`}>
            <Path d="M0 0v14" stroke={colors.edge} />
            <Circle cy={21} r={7} fill={colors.lamp} stroke={colors.warn} strokeOpacity={0.4} />
          </G>
        ))}
        {STATION_CENTERS.map((x) => (
          <G key={x} transform={`translate(${x} 0)`}>
            <Path
              d="M-28 86V42a28 28 0 0 1 56 0v44z"
              fill={colors.surface}
              stroke={colors.primary}
              strokeOpacity={0.35}
              strokeWidth={3}
            />
            <Rect transform="translate(-2 102)" width={4} height={18} fill={colors.muted} />
            <Ellipse cy={121} rx={21} ry={4} fill={colors.muted} />
            <Rect
              transform="translate(-21 68)"
              width={42}
              height={30}
              rx={10}
              fill={colors.primary}
            />
            <Rect
              transform="translate(-27 91)"
              width={54}
              height={12}
              rx={6}
              fill={colors.primary}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
