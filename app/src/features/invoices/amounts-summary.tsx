import {
  getBalanceYen,
  TAX_RATE_PERCENT,
  type InvoiceAmounts,
} from '@stylist/domain/billing/rules';
import { formatYen } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { useInvoicesTranslation } from './translations';

/** The total and its tax, followed by the balance if a corrected invoice had been paid. */
export function AmountsSummary({ amounts }: { amounts: InvoiceAmounts }): ReactNode {
  const t = useInvoicesTranslation();
  const balanceYen = getBalanceYen(amounts);
  return (
    <Column padding="lg" gap="xs">
      <AmountRow label={t('amounts.total')} amountYen={amounts.totalYen} isBold />
      <AmountRow label={t('amounts.tax', { rate: TAX_RATE_PERCENT })} amountYen={amounts.taxYen} />
      {amounts.prepaidYen > 0 && (
        <>
          <AmountRow label={t('amounts.prepaid')} amountYen={-amounts.prepaidYen} />
          <AmountRow
            label={t(balanceYen < 0 ? 'amounts.refund' : 'amounts.balance')}
            amountYen={Math.abs(balanceYen)}
            isBold
          />
        </>
      )}
    </Column>
  );
}

interface AmountRowProps {
  label: string;
  amountYen: number;
  isBold?: boolean;
}

export function AmountRow({ label, amountYen, isBold }: AmountRowProps): ReactNode {
  const textProps = isBold ? { bold: true } : ({ variant: 'support', color: 'muted' } as const);
  return (
    <Row gap="md" accessible>
      <Text {...textProps} fill>
        {label}
      </Text>
      <Text {...textProps}>{formatYen(amountYen)}</Text>
    </Row>
  );
}
