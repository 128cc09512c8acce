import { listWeeklyRepeats } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { toSearchedTime } from '../picker/searched-time';
import { getPickerPath } from '../salons/salon-paths';
import { useRepeatsTranslation } from './translations';

/** Opens the picker on the same seat and time, on the next date with the same weekday. */
export function BookAgainButton({ booking, now }: { booking: Booking; now: EpochMs }): ReactNode {
  const t = useRepeatsTranslation();

  function openPicker(): void {
    // The own date of a cancelled booking can still be ahead.
    const [nextWeek] = Date.parse(booking.startAt) > now ? [] : listWeeklyRepeats(booking, now);
    const startAt = nextWeek ? toInstant(nextWeek.start) : booking.startAt;
    router.push(getPickerPath(booking.salonId, toSearchedTime({ ...booking, startAt })));
  }

  return <Button variant="filled" label={t('bookAgain')} requiresConnection onPress={openPicker} />;
}
