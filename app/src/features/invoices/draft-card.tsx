import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import type { Adjustment } from '@stylist/domain/billing/invoice-schema';
import { sumAmounts, type AdjustedDraft } from '@stylist/domain/billing/rules';
import { formatYen } from '@stylist/domain/text/format';
import { getMonth, type YearMonth } from '@stylist/domain/time/jst';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { StatusBadge } from '../../ui/feedback/badge';
import { CardList } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { BillingLineRow } from '../statements/billing-line-row';
import { AdjustmentSheet } from './adjustment-sheet';
import { AmountsSummary } from './amounts-summary';
import { useIssuingTranslation } from './issuing-translations';

interface DraftCardProps {
  draft: AdjustedDraft;
  month: YearMonth;
  onChangeAdjustments: (adjustments: Adjustment[]) => void;
}

/** Previews one renter's invoice. Its bookings start collapsed, unless it is a correction. */
export function DraftCard({ draft, month, onChangeAdjustments }: DraftCardProps): ReactNode {
  const t = useIssuingTranslation();
  const { recipient, lines, adjustments, replacesNumber } = draft;
  const [isExpanded, setIsExpanded] = useState(replacesNumber !== null);
  // `adjustments.length` while a new line is being entered.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const carriedOverCount = lines.filter((line) => getMonth(line.businessDate) < month).length;

  function replaceAdjustment(index: number, replacements: Adjustment[]): void {
    onChangeAdjustments([
      ...adjustments.slice(0, index),
      ...replacements,
      ...adjustments.slice(index + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <View role="group" aria-label={recipient.legalName}>
      <CardList>
        <Row padding="lg" gap="sm" justify="space-between" wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {recipient.legalName}
          </Text>
          {replacesNumber !== null && (
            <StatusBadge
              tone="primary"
              label={t('draft.replaces', { number: formatInvoiceNumber(replacesNumber) })}
            />
          )}
        </Row>
        {isExpanded ? (
          lines.map((line) => <BillingLineRow key={line.bookingId} line={line} month={month} />)
        ) : (
          <ListRow
            label={t('draft.bookings', { count: lines.length })}
            description={
              carriedOverCount > 0 ? t('draft.carriedOver', { count: carriedOverCount }) : undefined
            }
            accessory={<Text>{formatYen(sumAmounts(lines))}</Text>}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {adjustments.map(({ description, amountYen }, index) => (
          <ListRow
            key={index}
            label={description}
            accessory={<Text>{formatYen(amountYen)}</Text>}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <Button
          variant="text"
          icon={Plus}
          label={t('adjustment.add')}
          onPress={() => setEditedIndex(adjustments.length)}
        />
        <AmountsSummary amounts={draft} />
      </CardList>
      {editedIndex !== null && (
        <AdjustmentSheet
          recipientName={recipient.legalName}
          adjustment={adjustments[editedIndex]}
          onSave={(adjustment) => replaceAdjustment(editedIndex, [adjustment])}
          onRemove={() => replaceAdjustment(editedIndex, [])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
