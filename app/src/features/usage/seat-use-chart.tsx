import type { UsageReport } from '@stylist/domain/billing/statement-schema';
import { formatMonth, formatWeekday } from '@stylist/domain/text/format';
import type { YearMonth } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACE } from '../../ui/theme';
import { DISPLAYED_WEEKDAYS } from '../salons/weekly-hours';
import { calculateUsePercent } from './chart-scales';
import { useUsageTranslation } from './translations';

// No opacity between 0.35 and 0.75 is used, because neither text color has a contrast of 4.5 on it.
const SHADE_OPACITIES = [0.04, 0.16, 0.35, 0.75, 1];

interface SeatUseProps {
  seatUse: UsageReport['seatUse'];
}

export function SeatUseSection({ seatUse, month }: SeatUseProps & { month: YearMonth }): ReactNode {
  const t = useUsageTranslation();
  const language = useLanguage();
  return (
    <Section title={t('seatUse.title')} description={t('seatUse.description')}>
      {seatUse.length === 0 ? (
        <Notice tone="neutral" message={t('seatUse.empty')} />
      ) : (
        <Card>
          <Column>
            <Text variant="support" color="muted">
              {t('seatUse.average', { month: formatMonth(month, language) })}
            </Text>
            <Text variant="title">{calculateUsePercent(seatUse)}%</Text>
          </Column>
          <HeatMap seatUse={seatUse} />
        </Card>
      )}
    </Section>
  );
}

/** Shades are relative to the busiest hour, so that a quiet salon's pattern is visible too. */
function HeatMap({ seatUse }: SeatUseProps): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const hours = [...new Set(seatUse.map(({ hour }) => hour))].sort((left, right) => left - right);
  const maxPercent = Math.max(1, ...seatUse.map((cell) => calculateUsePercent([cell])));
  return (
    <View style={styles.map}>
      <Row aria-hidden style={styles.map}>
        <View style={styles.hourLabel} />
        {DISPLAYED_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.2}
            fill
          >
            {formatWeekday(weekday, language)}
          </Text>
        ))}
      </Row>
      {hours.map((hour) => (
        <Row key={hour} style={styles.map}>
          <Text
            aria-hidden
            variant="caption"
            color="muted"
            align="right"
            maxFontSizeMultiplier={1.2}
            style={styles.hourLabel}
          >
            {hour}:00
          </Text>
          {DISPLAYED_WEEKDAYS.map((weekday) => {
            const cell = seatUse.find((entry) => entry.weekday === weekday && entry.hour === hour);
            return cell ? (
              <HeatCell key={weekday} cell={cell} maxPercent={maxPercent} />
            ) : (
              <View key={weekday} style={styles.cell} />
            );
          })}
        </Row>
      ))}
    </View>
  );
}

function HeatCell({
  cell,
  maxPercent,
}: {
  cell: UsageReport['seatUse'][number];
  maxPercent: number;
}): ReactNode {
  const t = useUsageTranslation();
  const styles = useStyles();
  const weekday = formatWeekday(cell.weekday, useLanguage());
  const percent = calculateUsePercent([cell]);
  const opacity =
    SHADE_OPACITIES[Math.ceil(((SHADE_OPACITIES.length - 1) * percent) / maxPercent)] ?? 1;
  return (
    <View
      role="img"
      accessible
      aria-label={t('seatUse.cell', { weekday, hour: cell.hour, percent })}
      style={styles.cell}
    >
      <View style={[StyleSheet.absoluteFill, styles.shade, { opacity }]} />
      <Text
        variant="caption"
        color={opacity > 0.5 ? 'onPrimary' : 'ink'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {percent}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { gap: 2 },
  hourLabel: { paddingRight: SPACE.xs, width: 44 },
  cell: { flex: 1, height: 26, justifyContent: 'center' },
  shade: { backgroundColor: colors.primary, borderRadius: SPACE.xs },
}));
