import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { BookingInput } from '@stylist/domain/bookings/schema';
import { formatDateTime, formatYen } from '@stylist/domain/text/format';
import type { Instant } from '@stylist/domain/time/jst';
import { memo, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { useIsOnline } from '../../core/query/use-is-online';
import { Button } from '../../ui/controls/button';
import { Column } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import type { Quote } from './quote';
import { usePickerTranslation } from './translations';

interface ConfirmButtonProps {
  quote: Quote | null;
  /** Whether `quote` changes a booking instead of making one. */
  isChange?: boolean;
  /** Why `quote` cannot be confirmed. */
  disabledReason?: string;
  isLoading: boolean;
  onConfirm: (input: BookingInput) => void;
}

/** One line is always below the button: why it is disabled, or else the cancellation deadline. */
export function ConfirmButton({
  quote,
  isChange,
  disabledReason,
  isLoading,
  onConfirm,
}: ConfirmButtonProps): ReactNode {
  const t = usePickerTranslation();
  const isOnline = useIsOnline();
  const action = isChange ? 'change' : 'confirm';
  return (
    <Column gap="xs">
      <Button
        variant="filled"
        label={
          quote ? t(`${action}Total`, { total: formatYen(quote.expectedPriceYen) }) : t(action)
        }
        disabledReason={quote ? disabledReason : t('noSelection')}
        isLoading={isLoading}
        requiresConnection
        onPress={() => {
          if (quote) onConfirm(quote);
        }}
      />
      {quote && isOnline && disabledReason === undefined && (
        <DeadlineText cancelDeadlineAt={quote.expectedCancelDeadlineAt} />
      )}
    </Column>
  );
}

const DeadlineText = memo(function DeadlineText({
  cancelDeadlineAt,
}: {
  cancelDeadlineAt: Instant;
}): ReactNode {
  const t = usePickerTranslation();
  const language = useLanguage();
  const hasPassed = hasCancelDeadlinePassed({ cancelDeadlineAt }, useNow());
  const deadline = formatDateTime(Date.parse(cancelDeadlineAt), language);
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
});
