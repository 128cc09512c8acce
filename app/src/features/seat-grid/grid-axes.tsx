import { formatTimeOnDate } from '@stylist/domain/text/format';
import { HOUR_MS, type IsoDate } from '@stylist/domain/time/jst';
import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { createThemedStyles, SPACE, WITHOUT_PAINT_LAYER } from '../../ui/theme';
import type { GridSeat } from './grid-day';
import { HEADER_HEIGHT, ROW_HEIGHT, TIME_AXIS_WIDTH } from './grid-layout';
import type { GridRow } from './grid-rows';
import { GridText } from './grid-text';
import { RowHeightContext } from './row-height-context';

// Both axes are mounted whole, so that a fast scroll never outruns them. Screen readers skip
// them, because the name of every cell includes its seat and time.

export const GridCorner = memo(function GridCorner(): ReactNode {
  const styles = useStyles();
  return <View style={[styles.header, styles.corner]} />;
});

interface SeatAxisProps {
  seats: GridSeat[];
  columnWidth: number;
}

export const SeatAxis = memo(function SeatAxis({ seats, columnWidth }: SeatAxisProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.header}>
      {seats.map(({ id, label }) => (
        <View key={id} style={[styles.seat, { width: columnWidth }]}>
          <GridText bold align="center" numberOfLines={2} style={styles.seatLabel}>
            {label}
          </GridText>
        </View>
      ))}
    </View>
  );
});

interface TimeAxisProps {
  date: IsoDate;
  rows: GridRow[];
}

export const TimeAxis = memo(function TimeAxis({ date, rows }: TimeAxisProps): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const rowHeight = use(RowHeightContext);
  const labelInterval = rowHeight < ROW_HEIGHT ? HOUR_MS / 2 : HOUR_MS / 4;
  const times = [...rows.map(({ start }) => start), ...rows.slice(-1).map(({ end }) => end)];
  return (
    <View aria-hidden style={styles.timeAxis}>
      {times.map((time) => {
        const isFullHour = time % HOUR_MS === 0;
        return (
          <GridText
            key={time}
            color={isFullHour ? 'ink' : 'muted'}
            bold={isFullHour}
            align="right"
            style={[styles.time, { height: rowHeight }]}
          >
            {time % labelInterval === 0 &&
              formatTimeOnDate(time, date, language).replace(' ', '\n')}
          </GridText>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    height: HEADER_HEIGHT,
  },
  corner: { width: TIME_AXIS_WIDTH },
  seat: { ...WITHOUT_PAINT_LAYER, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  seatLabel: { ...WITHOUT_PAINT_LAYER },
  timeAxis: { backgroundColor: colors.surface, width: TIME_AXIS_WIDTH },
  time: { ...WITHOUT_PAINT_LAYER, paddingRight: 6, paddingTop: 2 },
}));
