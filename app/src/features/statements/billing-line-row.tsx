import { formatLineTimes } from '@stylist/domain/billing/format';
import type { BillingLine } from '@stylist/domain/billing/invoice-schema';
import { formatDate, formatDuration, formatYen } from '@stylist/domain/text/format';
import { getMonth, type YearMonth } from '@stylist/domain/time/jst';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Touchable } from '../../ui/controls/touchable';
import { StatusBadge } from '../../ui/feedback/badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useStatementsTranslation } from './translations';

interface BillingLineRowProps {
  line: BillingLine;
  /** The month of the statement or invoice. A line from an earlier one is marked. */
  month: YearMonth;
  isUnbilled?: boolean;
}

/** Opens the line's booking when pressed. */
export function BillingLineRow({ line, month, isUnbilled }: BillingLineRowProps): ReactNode {
  const t = useStatementsTranslation();
  const language = useLanguage();
  const duration = formatDuration(line.staffAddedSlots * SLOT_MINUTES, language);
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/bookings/${line.bookingId}`)}>
      <Row gap="sm">
        <Row fill wrap style={styles.dateAndTimes}>
          <Text variant="support" bold>
            {formatDate(line.businessDate, language)}
          </Text>
          <Text variant="support" bold>
            {formatLineTimes(line, language)}
          </Text>
        </Row>
        <Row gap="md">
          <Text>{formatYen(line.amountYen)}</Text>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Row>
      </Row>
      <Row gap="xs" wrap>
        <Text variant="support" color="muted">
          {line.seatLabel}
        </Text>
        {line.staffAddedSlots > 0 && (
          <StatusBadge tone="warn" label={t('staffAdded', { duration })} />
        )}
        {getMonth(line.businessDate) < month && (
          <StatusBadge tone="primary" label={t('carriedOver')} />
        )}
        {isUnbilled && <StatusBadge tone="neutral" label={t('unbilled')} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  dateAndTimes: { columnGap: SPACE.xs },
});
