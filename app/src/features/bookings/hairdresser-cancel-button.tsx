import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { showToast } from '../../ui/feedback/toast';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { BookingSummaryList } from './booking-summary-list';
import { useCancelBooking } from './queries';
import { useBookingsTranslation } from './translations';

export function HairdresserCancelButton({
  booking,
  now,
}: {
  booking: Booking;
  now: EpochMs;
}): ReactNode {
  const t = useBookingsTranslation();
  const cancellation = useCancelBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);

  async function cancelBooking(): Promise<void> {
    await cancellation.mutateAsync({});
    showToast(t('cancel.done'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('cancel.action')}
        disabledReason={
          hasCancelDeadlinePassed(booking, now) ? t('cancel.deadlinePassed') : undefined
        }
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('cancel.title')}
          confirmLabel={t('cancel.confirm')}
          onConfirm={cancelBooking}
          onClose={() => setIsConfirming(false)}
        >
          <BookingSummaryList bookings={[booking]} />
        </ConfirmSheet>
      )}
    </>
  );
}
