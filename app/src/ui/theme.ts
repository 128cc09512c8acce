import { createContext, use } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type ColorSchemeName,
  type TextStyle,
} from 'react-native';

const LIGHT_COLORS = {
  canvas: '#F7F5F1',
  surface: '#FFFFFF',
  sunken: '#E9E6E0',
  raised: '#FFFFFF',
  ink: '#1C1B1F',
  muted: '#5F5B55',
  line: '#E4E0D8',
  edge: '#857F76',
  primary: '#22407A',
  onPrimary: '#FFFFFF',
  primarySoft: '#E7ECF6',
  good: '#1F6B45',
  goodSoft: '#E3F2E9',
  warn: '#7D5200',
  warnSoft: '#FCF0D6',
  danger: '#B3261E',
  dangerSoft: '#FBE9E7',
  scrim: '#1C1B1F73',
  thumb: '#FFFFFF',
  track: '#22407A',
  lamp: '#FFE6A8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  canvas: '#121316',
  surface: '#1C1E23',
  sunken: '#2B2D33',
  raised: '#474B55',
  ink: '#F1EFEA',
  muted: '#ADA9A1',
  line: '#33363D',
  edge: '#7C808A',
  primary: '#A9C0F5',
  onPrimary: '#0F2148',
  primarySoft: '#222D47',
  good: '#8FD6AE',
  goodSoft: '#183326',
  warn: '#F0C674',
  warnSoft: '#3A2E12',
  danger: '#F4A9A3',
  dangerSoft: '#41201D',
  scrim: '#000000A6',
  thumb: '#FFFFFF',
  track: '#5580DB',
  lamp: '#F0C674',
};

/** Pairs of a text color and the background on which it has sufficient contrast. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'sunken' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  good: { foreground: 'good', background: 'goodSoft' },
  warn: { foreground: 'warn', background: 'warnSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { field: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 640;
const WIDE_LAYOUT_MIN_WIDTH = 900;

// A Japanese family is named on every platform, so that kanji keep their Japanese forms when the
// system language is not Japanese.
const FONT_FAMILY = Platform.select({
  ios: 'Hiragino Sans',
  android: 'Noto Sans JP',
  default:
    '"Noto Sans JP", "Noto Sans CJK JP", "Hiragino Sans", "Yu Gothic UI", Meiryo, sans-serif',
});

function defineTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '700',
): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontVariant: ['tabular-nums'],
    fontSize,
    lineHeight,
    fontWeight,
  };
}

export const TEXT_STYLES = StyleSheet.create({
  title: defineTextStyle(24, 36, '700'),
  heading: defineTextStyle(17, 26, '700'),
  prose: defineTextStyle(16, 28, '400'),
  body: defineTextStyle(16, 24, '400'),
  support: defineTextStyle(14, 22, '400'),
  caption: defineTextStyle(12, 16, '400'),
});

/** The root provides the system's setting, so that each component need not subscribe to it. */
export const ColorSchemeContext = createContext<ColorSchemeName>('light');

function useIsDarkScheme(): boolean {
  return use(ColorSchemeContext) === 'dark';
}

export function useColors(): Colors {
  return useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Creates the light and dark style sheets once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}

/**
 * Creates one style for each design token. react-native-web compiles a style sheet once, but an
 * inline style on every render.
 */
export function createTokenStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  defineStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, defineStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}

/**
 * For views that a screen has hundreds of. react-native-web positions every view, which gives it a
 * paint layer that the browser visits in each hit test and each frame.
 */
export const WITHOUT_PAINT_LAYER = Platform.select<object>({
  web: { position: 'static', zIndex: 'auto' },
});

/** Whether tabs become a side rail and lists show their detail beside them. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
