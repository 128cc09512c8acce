import { memo, use, useId, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Touchable } from '../../ui/controls/touchable';
import { createThemedStyles, SPACE, useColors } from '../../ui/theme';
import type { GridEntry } from './grid-day';
import { getVerticalBounds, ROW_HEIGHT } from './grid-layout';
import { getRowSpan, type GridRow } from './grid-rows';
import { GridText } from './grid-text';
import { RowHeightContext } from './row-height-context';
import { getFocusProps } from './use-roving-focus';

// A long entry is drawn in sections of about a phone's viewport. Each repeats the text, so that
// one copy is always in view, and has its own hatching, which Android rasterizes into a bitmap.
const SECTION_HEIGHT = 11 * ROW_HEIGHT;

function Hatching(): ReactNode {
  const colors = useColors();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={22} height={22} patternUnits="userSpaceOnUse">
          <Path d="M0 0h11L0 11zM22 0v11L11 22H0z" fill={colors.sunken} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

interface EntryBlockProps {
  entry: GridEntry;
  rows: GridRow[];
  label: string;
  rangeText: string;
  isHighlighted: boolean;
  tabStopRef: RefObject<View | null> | undefined;
  onPress: (entry: GridEntry) => void;
}

export const EntryBlock = memo(function EntryBlock({
  entry,
  rows,
  label,
  rangeText,
  isHighlighted,
  tabStopRef,
  onPress,
}: EntryBlockProps): ReactNode {
  const styles = useStyles();
  const { kind, title, range } = entry;
  const bounds = getVerticalBounds(getRowSpan(rows, range), use(RowHeightContext));
  const color = kind === 'booking' ? 'primary' : 'muted';
  const lineCount = bounds.height < 2 * ROW_HEIGHT ? 1 : 2;
  return (
    <Touchable
      {...getFocusProps(tabStopRef)}
      aria-label={label}
      onPress={() => onPress(entry)}
      style={[styles.touchTarget, bounds]}
    >
      <View style={[styles.box, styles[kind], isHighlighted && styles.highlighted]}>
        {Array.from({ length: Math.ceil(bounds.height / SECTION_HEIGHT) }, (_section, index) => (
          <View key={index} style={styles.section}>
            {kind === 'block' && <Hatching />}
            <GridText color={color} bold={kind !== 'taken'} numberOfLines={lineCount}>
              {title}
            </GridText>
            {kind !== 'taken' && bounds.height >= ROW_HEIGHT && (
              <GridText color={color} numberOfLines={lineCount}>
                {rangeText}
              </GridText>
            )}
          </View>
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { left: 0, padding: 2, position: 'absolute', right: 0 },
  box: { borderRadius: SPACE.sm, borderWidth: 1, flex: 1, overflow: 'hidden' },
  taken: { backgroundColor: colors.sunken, borderColor: colors.edge },
  booking: { backgroundColor: colors.primarySoft, borderColor: colors.primarySoft },
  block: { backgroundColor: colors.canvas, borderColor: colors.line },
  highlighted: { borderColor: colors.primary },
  section: { height: SECTION_HEIGHT, paddingHorizontal: 6, paddingTop: 3 },
}));
