import { isCancelledStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { formatTimeRange, formatWeekday, formatYen } from '@stylist/domain/text/format';
import { getDateParts, getJstDate, getWeekday, type EpochMs } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import Armchair from 'lucide-react-native/icons/armchair';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { Touchable } from '../../ui/controls/touchable';
import { getDayColor } from '../../ui/dates/day-color';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { ExtendButton } from '../booking-changes/extend-button';
import { ChatButton } from '../chat/chat-links';
import { useIsSalonContractEnded } from '../salons/queries';
import { BookingBadge } from './booking-badge';
import { BookingMarks } from './booking-marks';

const DATE_WIDTH = 32;

interface BookingCardProps {
  booking: Booking;
  now: EpochMs;
  onPress: () => void;
}

function DetailLines({ booking }: { booking: Booking }): ReactNode {
  return (
    <>
      {/* Each is truncated by itself, so that a long salon name cannot hide the seat. */}
      <Row wrap style={styles.salonAndSeat}>
        <Text variant="support" color="muted" numberOfLines={1}>
          {booking.salonName}
        </Text>
        <Row gap="xs" style={styles.seat}>
          <Icon icon={Armchair} color="muted" size={14} />
          <Text variant="support" color="muted" numberOfLines={1}>
            {booking.seatLabel}
          </Text>
        </Row>
      </Row>
      {Boolean(booking.memo) && (
        <Text variant="support" numberOfLines={1}>
          {booking.memo}
        </Text>
      )}
      <BookingMarks booking={booking} />
    </>
  );
}

export function InProgressCard({ booking, now, onPress }: BookingCardProps): ReactNode {
  const language = useLanguage();
  const isContractEnded = useIsSalonContractEnded(booking.salonId);
  return (
    <Card highlighted flush>
      <Touchable onPress={onPress}>
        <Column gap="xs" padding="lg">
          <Row gap="sm" justify="space-between" wrap>
            <BookingBadge booking={booking} now={now} />
            <Text>{formatYen(booking.priceYen)}</Text>
          </Row>
          <Row gap="sm">
            <Column fill>
              <Text variant="title">{formatTimeRange(parseRange(booking), language)}</Text>
              <DetailLines booking={booking} />
            </Column>
            <Icon icon={ChevronRight} color="muted" size={18} />
          </Row>
        </Column>
      </Touchable>
      <Row gap="sm" wrap style={styles.actions}>
        {/* The list recycles cards, and an open sheet must not pass to another booking. */}
        <ExtendButton key={booking.id} fill booking={booking} isContractEnded={isContractEnded} />
        <ChatButton fill parties={booking} />
      </Row>
    </Card>
  );
}

export function BookingCard({
  booking,
  now,
  isSelected,
  onPress,
}: BookingCardProps & { isSelected: boolean }): ReactNode {
  const language = useLanguage();
  const range = parseRange(booking);
  const date = getJstDate(range.start);
  const dayColor = getDayColor(date);
  const isCancelled = isCancelledStatus(booking.status);
  return (
    <Card highlighted={isSelected} onPress={onPress}>
      <Row gap="md">
        <Column align="center" style={styles.date}>
          <Text variant="support" color={dayColor ?? 'muted'}>
            {formatWeekday(getWeekday(date), language)}
          </Text>
          <Text variant="heading" color={dayColor}>
            {getDateParts(date).day}
          </Text>
        </Column>
        <Column fill>
          <Row justify="space-between" wrap>
            <Text bold color={isCancelled ? 'muted' : 'ink'}>
              {formatTimeRange(range, language)}
            </Text>
            {isCancelled ? (
              <BookingBadge booking={booking} now={now} />
            ) : (
              <Text>{formatYen(booking.priceYen)}</Text>
            )}
          </Row>
          <DetailLines booking={booking} />
        </Column>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
    </Card>
  );
}

export function BookingCardSkeleton(): ReactNode {
  return <CardSkeleton thumbnailSize={DATE_WIDTH} />;
}

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACE.lg, paddingHorizontal: SPACE.lg },
  date: { minWidth: DATE_WIDTH },
  salonAndSeat: { columnGap: SPACE.sm },
  seat: { flexShrink: 1 },
});
