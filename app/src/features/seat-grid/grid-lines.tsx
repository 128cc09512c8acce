import { HOUR_MS, type IsoDate } from '@stylist/domain/time/jst';
import { containsTime } from '@stylist/domain/time/ranges';
import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { createThemedStyles, RADIUS, WITHOUT_PAINT_LAYER } from '../../ui/theme';
import { formatGridRange } from './format-grid-range';
import type { GridRow } from './grid-rows';
import { GridText } from './grid-text';
import { RowHeightContext } from './row-height-context';
import { useSeatGridTranslation } from './translations';

export const RowLines = memo(function RowLines({ rows }: { rows: GridRow[] }): ReactNode {
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  return rows.map(({ index, end }) => (
    <View
      key={index}
      style={[
        styles.rowLine,
        end % HOUR_MS !== 0 && styles.minorLine,
        { marginTop: rowHeight - 1 },
      ]}
    />
  ));
});

interface GapSeparatorsProps {
  date: IsoDate;
  rows: GridRow[];
  /** The label is repeated across the width, so that one is in view at every horizontal offset. */
  labelCount: number;
}

export const GapSeparators = memo(function GapSeparators({
  date,
  rows,
  labelCount,
}: GapSeparatorsProps): ReactNode {
  const t = useSeatGridTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  return rows
    .filter(({ kind }) => kind === 'gap')
    .map((row) => (
      <View
        key={row.start}
        style={[styles.gap, { top: row.index * rowHeight, height: rowHeight - 1 }]}
      >
        {Array.from({ length: labelCount }, (_label, index) => (
          <GridText key={index} aria-hidden={index > 0} color="muted" align="center" fill>
            {t('gap', { range: formatGridRange(row, date, language) })}
          </GridText>
        ))}
      </View>
    ));
});

export const NowLine = memo(function NowLine({ rows }: { rows: GridRow[] }): ReactNode {
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  const now = useNow();
  const row = rows.find((candidate) => containsTime(candidate, now));
  if (row?.kind !== 'slot') return null;
  const top = (row.index + (now - row.start) / (row.end - row.start)) * rowHeight;
  return (
    <View testID="now-line" style={[styles.nowLine, { top }]}>
      <View style={styles.nowDot} />
    </View>
  );
});

const FULL_WIDTH = { left: 0, position: 'absolute', right: 0 } as const;

const useStyles = createThemedStyles((colors) => ({
  rowLine: { ...WITHOUT_PAINT_LAYER, backgroundColor: colors.line, height: 1 },
  // A translucent color, because `opacity` would composite each line separately.
  minorLine: { backgroundColor: `${colors.line}73` },
  gap: {
    ...FULL_WIDTH,
    alignItems: 'center',
    backgroundColor: colors.canvas,
    flexDirection: 'row',
  },
  nowLine: { ...FULL_WIDTH, backgroundColor: colors.danger, height: 2, pointerEvents: 'none' },
  nowDot: {
    backgroundColor: colors.danger,
    borderRadius: RADIUS.pill,
    height: 8,
    top: -3,
    width: 8,
  },
}));
