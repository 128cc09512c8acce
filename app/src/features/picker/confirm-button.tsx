import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { BookingInput } from '@stylist/domain/bookings/schema';
import { formatDateTime, formatYen } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { useIsOnline } from '../../core/query/use-is-online';
import { Button } from '../../ui/controls/button';
import { Column } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { usePickerTranslation } from './translations';
import type { Quote } from './use-booking-draft';

interface ConfirmButtonProps {
  quote: Quote | null;
  isLoading: boolean;
  onConfirm: (input: BookingInput) => void;
}

/** One line is always below the button: why it is disabled, or else the cancellation deadline. */
export function ConfirmButton({ quote, isLoading, onConfirm }: ConfirmButtonProps): ReactNode {
  const t = usePickerTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="xs">
      <Button
        variant="filled"
        label={
          quote
            ? t('confirmTotal', { total: formatYen(quote.input.expectedPriceYen) })
            : t('confirm')
        }
        disabledReason={quote ? undefined : t('noSelection')}
        isLoading={isLoading}
        requiresConnection
        onPress={() => {
          if (quote) onConfirm(quote.input);
        }}
      />
      {quote && isOnline && <DeadlineText quote={quote} />}
    </Column>
  );
}

function DeadlineText({ quote }: { quote: Quote }): ReactNode {
  const t = usePickerTranslation();
  const language = useLanguage();
  const hasPassed = hasCancelDeadlinePassed(quote, useNow());
  const deadline = formatDateTime(Date.parse(quote.cancelDeadlineAt), language);
  return (
    <Text
      variant="support"
      color={hasPassed ? 'warn' : 'muted'}
      bold={hasPassed}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {hasPassed ? t('deadlinePassed') : t('deadline', { deadline })}
    </Text>
  );
}
