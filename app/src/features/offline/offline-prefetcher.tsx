import { addDays, getJstDate } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useCurrentUser } from '../../core/session/user-scope';
import { useBookings } from '../bookings/queries';
import { usePrefetchedMessages } from '../chat/queries';
import { useProfile } from '../profiles/queries';
import { useRentedSalons } from '../salons/queries';
import { useSchedule } from '../schedule/queries';

/** Observes the queries that must be readable offline, so they stay current without being opened. */
export function OfflinePrefetcher(): ReactNode {
  const { role, salonId } = useCurrentUser();
  if (role === 'hairdresser') return <HairdresserQueries />;
  return salonId !== null && <StaffQueries salonId={salonId} />;
}

function HairdresserQueries(): null {
  useProfile();
  useBookings('upcoming');
  useBookings('past');
  useRentedSalons();
  usePrefetchedMessages();
  return null;
}

function StaffQueries({ salonId }: { salonId: string }): null {
  const today = getJstDate(useNow());
  useSchedule(salonId, today);
  useSchedule(salonId, addDays(today, 1));
  usePrefetchedMessages();
  return null;
}
