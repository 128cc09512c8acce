import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BookingScreen } from '../../../../features/bookings/booking-screen';

export default function BookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingScreen bookingId={id} />;
}
