import { hasCancelDeadlinePassed } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useBookingsTranslation } from './translations';
import { useCancellation } from './use-cancellation';

export function HairdresserCancelButton({
  booking,
  now,
}: {
  booking: Booking;
  now: EpochMs;
}): ReactNode {
  const t = useBookingsTranslation();
  const { openSheet, sheetProps } = useCancellation(booking);
  return (
    <>
      <Button
        variant="danger"
        label={t('cancel.action')}
        disabledReason={
          hasCancelDeadlinePassed(booking, now) ? t('cancel.deadlinePassed') : undefined
        }
        requiresConnection
        onPress={openSheet}
      />
      {sheetProps && <ConfirmSheet {...sheetProps} />}
    </>
  );
}
