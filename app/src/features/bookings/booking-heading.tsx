import type { Booking } from '@stylist/domain/bookings/schema';
import { formatDate, formatTimeRange } from '@stylist/domain/text/format';
import { getJstDate, type EpochMs } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { BookingBadge } from './booking-badge';
import { BookingMarks } from './booking-marks';
import { useBookingsTranslation } from './translations';

interface BookingHeadingProps {
  booking: Booking;
  now: EpochMs;
  /** The line below the time. */
  summary: string;
}

/** The time and status of a booking, with the reason if the salon cancelled it. */
export function BookingHeading({ booking, now, summary }: BookingHeadingProps): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const range = parseRange(booking);
  return (
    <>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="heading">{formatDate(getJstDate(range.start), language)}</Text>
          <BookingBadge booking={booking} now={now} />
        </Row>
        <Text variant="title">{formatTimeRange(range, language)}</Text>
        <Text variant="support" color="muted">
          {summary}
        </Text>
        <BookingMarks booking={booking} />
      </Column>
      {booking.cancelReason !== null && (
        <Notice
          tone="neutral"
          message={t('detail.cancelReason', { reason: booking.cancelReason })}
        />
      )}
    </>
  );
}
