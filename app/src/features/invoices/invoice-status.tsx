import { INVOICE_STATUS_NAMES } from '@stylist/domain/billing/format';
import type { InvoiceStatus, InvoiceSummary } from '@stylist/domain/billing/invoice-schema';
import { formatFullDate, formatYen } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { StatusBadge } from '../../ui/feedback/badge';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useInvoicesTranslation } from './translations';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  unpaid: 'warn',
  overdue: 'danger',
  paid: 'good',
  correcting: 'primary',
  cancelled: 'neutral',
};

export function InvoiceStatusBadge({ status }: { status: InvoiceStatus }): ReactNode {
  const language = useLanguage();
  return <StatusBadge label={INVOICE_STATUS_NAMES[language][status]} tone={STATUS_TONES[status]} />;
}

/** The date that matters in the invoice's status: of its cancellation, its payment or its deadline. */
export function InvoiceStatusDate({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const t = useInvoicesTranslation();
  const language = useLanguage();
  const isOverdue = invoice.status === 'overdue';
  const closedAt = invoice.cancelledAt ?? invoice.paidAt;
  const closedKey = invoice.cancelledAt ? 'cancelledOn' : 'paidOn';
  const date = closedAt ? getJstDate(Date.parse(closedAt)) : invoice.dueDate;
  return (
    <Text variant="support" color={isOverdue ? 'danger' : 'muted'} bold={isOverdue}>
      {t(closedAt ? closedKey : 'dueOn', { date: formatFullDate(date, language) })}
    </Text>
  );
}

/** A cancelled invoice's total is struck through. */
export function InvoiceTotal({
  invoice,
  variant,
}: {
  invoice: InvoiceSummary;
  variant: 'title' | 'heading';
}): ReactNode {
  const isCancelled = invoice.cancelledAt !== null;
  return (
    <Text
      variant={variant}
      color={isCancelled ? 'muted' : 'ink'}
      style={isCancelled && { textDecorationLine: 'line-through' }}
    >
      {formatYen(invoice.totalYen)}
    </Text>
  );
}
