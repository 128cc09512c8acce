import type { Booking } from '@stylist/domain/bookings/schema';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { CancelReasonSheet } from './cancel-reason-sheet';
import { useBookingsTranslation } from './translations';
import { useCancellation } from './use-cancellation';

export function StaffCancelButton({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const { openSheet, sheetProps } = useCancellation(booking);
  return (
    <>
      <Button
        variant="danger"
        label={t('cancel.staffAction')}
        requiresConnection
        onPress={openSheet}
      />
      {sheetProps && <CancelReasonSheet {...sheetProps} />}
    </>
  );
}
