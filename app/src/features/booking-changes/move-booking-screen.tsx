import type { Booking } from '@stylist/domain/bookings/schema';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatchedSalons } from '../../core/realtime/use-watched-salons';
import { useCurrentUser } from '../../core/session/user-scope';
import { showToast } from '../../ui/feedback/toast';
import { QueryScreen } from '../../ui/layout/query-screen';
import { goBack } from '../../ui/layout/screen-header';
import { useBooking } from '../bookings/queries';
import { Picker } from '../picker/picker';
import { toSearchedTime } from '../picker/searched-time';
import { useSalon } from '../salons/queries';
import { useBookingChange } from './queries';
import { useBookingChangesTranslation } from './translations';

/** The picker in which a hairdresser moves or shortens a booking. Staff do so in a sheet. */
export function MoveBookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const t = useBookingChangesTranslation();
  const query = useBooking(bookingId);
  if (useCurrentUser().role === 'salon_staff') return <Redirect href={`/bookings/${bookingId}`} />;
  return (
    <QueryScreen title={t('change.action')} query={query}>
      {(booking) => <MovePicker booking={booking} />}
    </QueryScreen>
  );
}

function MovePicker({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingChangesTranslation();
  const query = useSalon(booking.salonId);
  const { original, mutation } = useBookingChange(booking);
  useWatchedSalons([booking.salonId], '/salons/{id}');

  function finishChange(): void {
    showToast(t('change.done'));
    goBack();
  }

  return (
    <QueryScreen title={t('change.action')} query={query}>
      {(salon) => (
        <Picker
          salon={salon}
          searchedTime={toSearchedTime(original)}
          movedBooking={original}
          mutation={mutation}
          onSuccess={finishChange}
        />
      )}
    </QueryScreen>
  );
}
