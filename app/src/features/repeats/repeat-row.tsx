import type { RepeatOption } from '@stylist/domain/bookings/change-schema';
import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import {
  formatDate,
  formatDateTime,
  formatTimeRange,
  formatYen,
} from '@stylist/domain/text/format';
import { getJstDate, type Instant } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import Minus from 'lucide-react-native/icons/minus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/controls/checkbox';
import { StatusBadge } from '../../ui/feedback/badge';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { QueryView } from '../../ui/feedback/query-view';
import { showToast } from '../../ui/feedback/toast';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useRepeatBooking, useRepeatOptions } from './queries';
import { useRepeatsTranslation } from './translations';

export function RepeatRow({ booking }: { booking: Booking }): ReactNode {
  const t = useRepeatsTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={Repeat} label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && <RepeatSheet booking={booking} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RepeatSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useRepeatsTranslation();
  const language = useLanguage();
  const query = useRepeatOptions(booking.id);
  const repetition = useRepeatBooking(booking.id);
  const [skippedStarts, setSkippedStarts] = useState<Instant[]>([]);
  const chosenOptions = (query.data?.items ?? []).filter(
    ({ status, startAt }) => status === 'free' && !skippedStarts.includes(startAt),
  );
  // The refetch that a pending request awaits already lists the chosen weeks as booked.
  const input = repetition.isPending
    ? repetition.variables
    : {
        startAts: chosenOptions.map(({ startAt }) => startAt),
        expectedPriceYen: chosenOptions.reduce((sum, { priceYen }) => sum + priceYen, 0),
        expectedCancelDeadlineAt: chosenOptions[0]?.cancelDeadlineAt,
      };
  const count = input.startAts.length;

  function setIsChosen({ startAt }: RepeatOption, isChosen: boolean): void {
    const otherStarts = skippedStarts.filter((start) => start !== startAt);
    setSkippedStarts(isChosen ? otherStarts : [...otherStarts, startAt]);
  }

  function finishRepetition(): void {
    showToast(t('done', { count }));
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={repetition.error} />
      <Button
        variant="filled"
        label={t('confirm', { count, total: formatYen(input.expectedPriceYen) })}
        disabledReason={count === 0 ? t('noSelection') : undefined}
        isLoading={repetition.isPending}
        requiresConnection
        onPress={() => repetition.mutate(input, { onSuccess: finishRepetition })}
      />
      {input.expectedCancelDeadlineAt !== undefined && (
        <Text variant="support" color="muted" align="center">
          {t('firstDeadline', {
            deadline: formatDateTime(Date.parse(input.expectedCancelDeadlineAt), language),
          })}
        </Text>
      )}
    </>
  );

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={Boolean(query.data?.items.length) && footer}
    >
      <Text variant="support" color="muted">
        {t('description', { range: formatTimeRange(parseRange(booking), language) })}
      </Text>
      <QueryView query={query}>
        {({ items }) => (
          <Column>
            {items.length === 0 && <Notice tone="neutral" message={t('noWeeks')} />}
            {items.map((option) => (
              <WeekOption
                key={option.startAt}
                option={option}
                isChosen={chosenOptions.includes(option)}
                onChange={(isChosen) => setIsChosen(option, isChosen)}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}

interface WeekOptionProps {
  option: RepeatOption;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}

function WeekOption({ option, isChosen, onChange }: WeekOptionProps): ReactNode {
  const t = useRepeatsTranslation();
  const date = formatDate(getJstDate(Date.parse(option.startAt)), useLanguage());
  const isCancellable = !hasCancelDeadlinePassed(option, useNow());

  if (option.status !== 'free') {
    return (
      <Row gap="md" style={styles.unavailable}>
        <Icon icon={Minus} color="muted" size={24} />
        <Text color="muted" fill>
          {date}
        </Text>
        <StatusBadge
          tone={option.status === 'booked' ? 'good' : 'neutral'}
          label={t(`statuses.${option.status}`)}
        />
      </Row>
    );
  }
  return (
    <Row gap="md">
      <Column fill>
        <Checkbox
          label={isCancellable ? date : t('notCancellable', { date })}
          isChecked={isChosen}
          onChange={onChange}
        />
      </Column>
      <Text>{formatYen(option.priceYen)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ unavailable: { minHeight: MIN_TOUCH_SIZE } });
