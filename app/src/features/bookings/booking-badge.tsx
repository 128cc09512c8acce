import { getBookingStatus } from '@stylist/domain/bookings/rules';
import type { Booking, BookingStatus } from '@stylist/domain/bookings/schema';
import { formatDuration } from '@stylist/domain/text/format';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { StatusBadge } from '../../ui/feedback/badge';
import type { Tone } from '../../ui/theme';
import { getRemainingMinutes, isInProgress } from './booking-timing';
import { useBookingsTranslation } from './translations';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  confirmed: 'good',
  completed: 'neutral',
  cancelled_by_hairdresser: 'neutral',
  cancelled_by_salon: 'danger',
};

export function BookingBadge({ booking, now }: { booking: Booking; now: EpochMs }): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  if (isInProgress(booking, now)) {
    const duration = formatDuration(getRemainingMinutes(booking, now), language);
    return <StatusBadge tone="good" label={t('inProgress', { duration })} />;
  }
  const status = getBookingStatus(booking, now);
  return <StatusBadge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
