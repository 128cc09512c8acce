import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Column } from '../../ui/layout/flex';
import { BookingSummaryList } from '../bookings/booking-summary-list';
import { useBookingsOutsideHours } from './queries';
import { useSalonSetupTranslation } from './translations';

const COLLAPSED_ROW_COUNT = 3;

/** Lists the upcoming bookings outside the opening hours. Renders nothing if there are none. */
export function OutsideHoursNotice({ salonId }: { salonId: string }): ReactNode {
  const t = useSalonSetupTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = useBookingsOutsideHours(salonId).data?.items ?? [];
  const count = bookings.length;
  if (count === 0) return null;

  const shownBookings = isExpanded ? bookings : bookings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Column gap="sm">
      <Notice tone="warn" message={t('outsideHours.message', { count })} />
      <BookingSummaryList
        bookings={shownBookings}
        onBookingPress={({ id }) => router.push(`/bookings/${id}`)}
      />
      {shownBookings.length < count && (
        <Button
          variant="text"
          label={t('outsideHours.showAll', { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
