import { formatDate, formatDuration, formatTimeRange } from '@stylist/domain/text/format';
import { getJstDate, type IsoDate } from '@stylist/domain/time/jst';
import { countSlots, SLOT_MINUTES } from '@stylist/domain/time/slots';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Stepper } from '../../ui/controls/stepper';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import type { GridSeat } from './grid-day';
import type { Selection, SelectionAction } from './selection';
import { useSeatGridTranslation } from './translations';

const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.7,
  maxFontSizeMultiplier: 1.4,
};

interface LengthStepperProps {
  /** 0 without a selection. */
  slots: number;
  onSelectionAction: (action: SelectionAction) => void;
}

const LengthStepper = memo(function LengthStepper({
  slots,
  onSelectionAction,
}: LengthStepperProps): ReactNode {
  const t = useSeatGridTranslation();
  const language = useLanguage();
  return (
    <Stepper
      valueText={formatDuration(slots * SLOT_MINUTES, language)}
      decrement={{
        label: t('summary.shorten'),
        disabled: slots <= 1,
        onPress: () => onSelectionAction({ type: 'resize', slots: slots - 1 }),
      }}
      increment={{
        label: t('summary.extend'),
        disabled: slots === 0,
        onPress: () => onSelectionAction({ type: 'resize', slots: slots + 1 }),
      }}
    />
  );
});

interface SelectionSummaryProps {
  date: IsoDate;
  /** Undefined while the day loads. */
  seats: GridSeat[] | undefined;
  selection: Selection | null;
  onSelectionAction: (action: SelectionAction) => void;
}

/** Describes the selection and changes its length. It has the same height without a selection. */
export function SelectionSummary({
  date,
  seats,
  selection,
  onSelectionAction,
}: SelectionSummaryProps): ReactNode {
  const t = useSeatGridTranslation();
  const language = useLanguage();
  const slots = selection ? countSlots(selection.range) : 0;
  const seat = seats?.find(({ id }) => id === selection?.seatId);
  const dateText = formatDate(selection ? getJstDate(selection.range.start) : date, language);

  return (
    <Column role="group" aria-label={t('summary.label')}>
      <Row gap="xs">
        <Text
          {...FITTED_TEXT_PROPS}
          variant="heading"
          color={selection ? 'ink' : 'muted'}
          fill
          aria-live="polite"
          numberOfLines={2}
          style={styles.range}
        >
          {selection ? formatTimeRange(selection.range, language) : t('summary.empty')}
        </Text>
        <LengthStepper slots={slots} onSelectionAction={onSelectionAction} />
      </Row>
      <Text {...FITTED_TEXT_PROPS} variant="support" color="muted">
        {seat ? t('summary.details', { date: dateText, count: slots, seat: seat.label }) : dateText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, a range that wraps stays within the height of the stepper.
  range: { lineHeight: MIN_TOUCH_SIZE / 2, maxHeight: MIN_TOUCH_SIZE },
});
