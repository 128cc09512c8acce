import type { Booking } from '@stylist/domain/bookings/schema';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { showToast } from '../../ui/feedback/toast';
import { BookingSummaryList } from './booking-summary-list';
import { CancelReasonSheet } from './cancel-reason-sheet';
import { useCancelBooking } from './queries';
import { useBookingsTranslation } from './translations';

export function StaffCancelButton({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const cancellation = useCancelBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);

  async function cancelBooking(reason: string): Promise<void> {
    await cancellation.mutateAsync({ reason });
    setIsConfirming(false);
    showToast(t('cancel.done'));
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('cancel.staffAction')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CancelReasonSheet
          title={t('cancel.title')}
          confirmLabel={t('cancel.confirm')}
          onConfirm={cancelBooking}
          onClose={() => setIsConfirming(false)}
        >
          <BookingSummaryList bookings={[booking]} />
        </CancelReasonSheet>
      )}
    </>
  );
}
