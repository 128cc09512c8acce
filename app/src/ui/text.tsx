import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { createThemedStyles, createTokenStyles, TEXT_STYLES, type ColorName } from './theme';

export const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the font scale in a part that does not scroll, so that it leaves room for the content. */
export function PinnedTextScope({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the remaining width of a `Row`, and wraps within it. */
  fill?: boolean;
  /** Lets Japanese break between any characters, as suits running text. The default for `prose`. */
  breaksAnywhere?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  bold,
  align,
  fill,
  breaksAnywhere = variant === 'prose',
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      {...props}
      style={[
        TEXT_STYLES[variant],
        colorStyles[color],
        styles.text,
        !breaksAnywhere && styles.phraseBreaks,
        align && styles[align],
        bold && styles.bold,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles((colors) =>
  createTokenStyles(colors, (color) => ({ color })),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  // Japanese has no spaces, so a browser otherwise breaks short texts inside words.
  phraseBreaks: {
    ...Platform.select<object>({ web: { overflowWrap: 'anywhere', wordBreak: 'auto-phrase' } }),
  },
  center: { textAlign: 'center', ...Platform.select<object>({ web: { textWrap: 'balance' } }) },
  right: { textAlign: 'right' },
  bold: { fontWeight: '700' },
  fill: { flex: 1 },
});
