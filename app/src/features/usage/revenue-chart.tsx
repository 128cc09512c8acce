import type { UsageReport } from '@stylist/domain/billing/statement-schema';
import { formatMonth, formatYen } from '@stylist/domain/text/format';
import { getDateParts } from '@stylist/domain/time/jst';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACE } from '../../ui/theme';
import { getAxisMaximum } from './chart-scales';
import { useUsageTranslation } from './translations';

const PLOT_HEIGHT = 144;
const AXIS_LABEL_HEIGHT = 16;
/** The gridlines, as fractions of the axis maximum from the top. */
const GRID_FRACTIONS = [1, 0.5, 0];

interface RevenueProps {
  /** The last one is the selected month. */
  months: UsageReport['revenueByMonth'];
}

export function RevenueSection({ months }: RevenueProps): ReactNode {
  const t = useUsageTranslation();
  const language = useLanguage();
  const [isTable, setIsTable] = useState(false);
  const selected = months.at(-1);
  return (
    <Section title={t('revenue.title')} description={t('revenue.description')}>
      <Card>
        {selected && (
          <Column>
            <Text variant="support" color="muted">
              {formatMonth(selected.month, language)}
            </Text>
            <Text variant="title">{formatYen(selected.totalYen)}</Text>
          </Column>
        )}
        {isTable ? <RevenueTable months={months} /> : <RevenueBars months={months} />}
        <Button
          variant="text"
          label={t(isTable ? 'revenue.showChart' : 'revenue.showTable')}
          onPress={() => setIsTable(!isTable)}
        />
      </Card>
    </Section>
  );
}

function RevenueTable({ months }: RevenueProps): ReactNode {
  const language = useLanguage();
  return (
    <Column role="list" gap="sm">
      {[...months].reverse().map(({ month, totalYen }) => (
        <Row key={month} role="listitem" accessible>
          <Text color="muted" fill>
            {formatMonth(month, language)}
          </Text>
          <Text>{formatYen(totalYen)}</Text>
        </Row>
      ))}
    </Column>
  );
}

// Axis labels do not scale with the system's text size; `RevenueTable` does.
function RevenueBars({ months }: RevenueProps): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  const axisMaximum = getAxisMaximum(Math.max(...months.map(({ totalYen }) => totalYen)));
  return (
    <Row gap="xs" align="flex-start">
      <Column aria-hidden align="flex-end" justify="space-between" style={styles.axis}>
        {GRID_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant="caption" color="muted" allowFontScaling={false}>
            {formatYen(axisMaximum * fraction)}
          </Text>
        ))}
      </Column>
      <Row fill style={styles.plot}>
        <Column justify="space-between" style={styles.grid}>
          {GRID_FRACTIONS.map((fraction) => (
            <View key={fraction} style={styles.gridline} />
          ))}
        </Column>
        {months.map(({ month, totalYen }, index) => {
          const isSelected = index === months.length - 1;
          return (
            <Column
              key={month}
              role="img"
              accessible
              aria-label={`${formatMonth(month, language)} ${formatYen(totalYen)}`}
              gap="xs"
              fill
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    !isSelected && styles.earlierBar,
                    { height: (PLOT_HEIGHT * totalYen) / axisMaximum },
                  ]}
                />
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'primary' : 'muted'}
                bold={isSelected}
                align="center"
                allowFontScaling={false}
              >
                {getDateParts(month).month}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  axis: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT },
  plot: { marginTop: AXIS_LABEL_HEIGHT / 2 },
  grid: { height: PLOT_HEIGHT, left: 0, position: 'absolute', right: 0, top: 0 },
  gridline: { backgroundColor: colors.line, height: 1 },
  track: { alignItems: 'center', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    backgroundColor: colors.primary,
    borderTopLeftRadius: SPACE.xs,
    borderTopRightRadius: SPACE.xs,
    width: '68%',
  },
  earlierBar: { opacity: 0.6 },
}));
