import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the remaining width of a `Row`, and wraps within it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  bold,
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        bold && { fontWeight: '700' },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
