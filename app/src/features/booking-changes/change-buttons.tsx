import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { Button } from '../../ui/controls/button';
import { useIsRenterContractEnded } from '../roster/queries';
import { useIsSalonContractEnded, useSalon } from '../salons/queries';
import { StaffChangeSheet } from './staff-change-sheet';
import { useBookingChangesTranslation } from './translations';

export function HairdresserChangeButton({
  booking,
  now,
}: {
  booking: Booking;
  now: EpochMs;
}): ReactNode {
  const t = useBookingChangesTranslation();
  const isContractEnded = useIsSalonContractEnded(booking.salonId);
  const isTooLate = hasCancelDeadlinePassed(booking, now);
  return (
    <Button
      fill
      label={t(isContractEnded ? 'contractEnded.shorten' : 'change.action')}
      disabledReason={isTooLate ? t('change.deadlinePassed') : undefined}
      requiresConnection
      onPress={() => router.push(`/bookings/${booking.id}/change`)}
    />
  );
}

export function StaffChangeButton({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingChangesTranslation();
  const formatError = useErrorFormatter();
  const { data: salon, error, isLoading, isLoadingError } = useSalon(booking.salonId);
  const isContractEnded = useIsRenterContractEnded(booking.hairdresserId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        fill
        label={t(isContractEnded ? 'contractEnded.shorten' : 'change.action')}
        isLoading={isOpen && isLoading}
        disabledReason={isLoadingError ? formatError(error) : undefined}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && salon && (
        <StaffChangeSheet booking={booking} salon={salon} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
