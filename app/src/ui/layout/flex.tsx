import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createTokenStyles, SPACE, type SpaceName } from '../theme';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
  return (
    <View
      {...props}
      style={[
        gap && gapStyles[gap],
        padding && paddingStyles[padding],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const gapStyles = createTokenStyles(SPACE, (gap) => ({ gap }));
const paddingStyles = createTokenStyles(SPACE, (padding) => ({ padding }));

const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
