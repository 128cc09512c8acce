import type { Booking } from '@stylist/domain/bookings/schema';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useBookingsTranslation } from './translations';

interface BookingSummaryListProps {
  bookings: Booking[];
  onBookingPress?: (booking: Booking) => void;
}

/** Names the time, the other party and the seat of each booking. */
export function BookingSummaryList({
  bookings,
  onBookingPress,
}: BookingSummaryListProps): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const isStaff = useCurrentUser().role === 'salon_staff';
  return (
    <CardList>
      {bookings.map((booking) => (
        <ListRow
          key={booking.id}
          label={formatDateTimeRange(parseRange(booking), language)}
          description={t('nameAndSeat', {
            name: isStaff ? booking.hairdresserName : booking.salonName,
            seat: booking.seatLabel,
          })}
          onPress={onBookingPress && (() => onBookingPress(booking))}
        />
      ))}
    </CardList>
  );
}
