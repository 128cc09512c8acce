import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MoveBookingScreen } from '../../../../features/booking-changes/move-booking-screen';

export default function MoveBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MoveBookingScreen bookingId={id} />;
}
