import type { StatementSummary } from '@stylist/domain/billing/statement-schema';
import { formatDuration } from '@stylist/domain/text/format';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Text } from '../../ui/text';
import { useStatementsTranslation } from './translations';

/** `3件・4時間30分` */
export function UsageText({ statement }: { statement: StatementSummary }): ReactNode {
  const t = useStatementsTranslation();
  const duration = formatDuration(statement.slots * SLOT_MINUTES, useLanguage());
  return (
    <Text variant="support" color="muted">
      {t('usage', { count: statement.bookingCount, duration })}
    </Text>
  );
}
