import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type SpaceName } from '../theme';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: FlexProps): ReactNode {
  const flexStyle: ViewStyle = {
    gap: gap && SPACE[gap],
    padding: padding && SPACE[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[flexStyle, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} align={align} style={[rowStyle, style]} />;
}
