import { useWindowDimensions, type FlexStyle } from 'react-native';

/**
 * Returns the style of a child that shares the width of a wrapping `Row`. The row wraps before the
 * child gets narrower than `minWidth`, which grows with the font scale.
 */
export function useWrappingStyle(minWidth: number): FlexStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * fontScale, flexGrow: 1, flexShrink: 1 };
}
