import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { QueryView } from '../../ui/feedback/query-view';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Screen } from '../../ui/layout/screen';
import { HairdresserBookingDetails } from './hairdresser-booking-details';
import { useBooking } from './queries';
import { StaffBookingDetails } from './staff-booking-details';
import { useBookingsTranslation } from './translations';

/** One booking, for its hairdresser or for the salon's staff. */
export function BookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const t = useBookingsTranslation();
  const query = useBooking(bookingId);
  const isStaff = useCurrentUser().role === 'salon_staff';
  const Details = isStaff ? StaffBookingDetails : HairdresserBookingDetails;
  return (
    <Screen title={t('detail.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardSkeleton cardCount={2} lineCount={6} />}>
        {(booking) => <Details booking={booking} />}
      </QueryView>
    </Screen>
  );
}
