import type { Booking } from '@stylist/domain/bookings/schema';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatYen } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import { useState, type ReactNode } from 'react';
import { isRefusal } from '../../core/api/errors';
import { useNow } from '../../core/clock/use-now';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { Sheet } from '../../ui/sheets/sheet';
import { BookingSummaryList } from '../bookings/booking-summary-list';
import { createQuote } from '../picker/quote';
import { usePickerTranslation } from '../picker/translations';
import { useIsRenterContractEnded } from '../roster/queries';
import { SeatTimeFields } from '../schedule/seat-time-fields';
import type { Selection } from '../seat-grid/selection';
import { useBookingChange } from './queries';
import { StaffNote } from './staff-note';
import { useBookingChangesTranslation } from './translations';
import { useChangeDisabledReason } from './use-change-disabled-reason';

interface StaffChangeSheetProps {
  booking: Booking;
  salon: Salon;
  onClose: () => void;
}

/** Uses fields instead of the grid, which has no rows for an overrun past closing time. */
export function StaffChangeSheet({ booking, salon, onClose }: StaffChangeSheetProps): ReactNode {
  const t = useBookingChangesTranslation();
  const tPicker = usePickerTranslation();
  const now = useNow();
  const { original, mutation } = useBookingChange(booking);
  const [target, setTarget] = useState({ seatId: booking.seatId, range: parseRange(booking) });
  const isContractEnded = useIsRenterContractEnded(booking.hairdresserId);
  const disabledReason = useChangeDisabledReason(original, target, {
    side: 'salon',
    calendar: salon,
    now,
    isContractEnded,
  });
  const input = createQuote(target, { ...salon, calendar: salon }, 'salon', original);
  const isOccupied = isRefusal(mutation.error, 'slot_taken');

  function changeTarget(selection: Selection): void {
    if (mutation.isError) mutation.reset();
    setTarget(selection);
  }

  function finishChange(): void {
    showToast(t('change.done'));
    onClose();
  }

  return (
    <Sheet
      title={t('change.action')}
      onClose={onClose}
      footer={
        <>
          {!isOccupied && <ErrorNotice error={mutation.error} />}
          <Button
            variant="filled"
            label={tPicker('changeTotal', { total: formatYen(input.expectedPriceYen) })}
            disabledReason={disabledReason}
            isLoading={mutation.isPending}
            requiresConnection
            onPress={() => mutation.mutate(input, { onSuccess: finishChange })}
          />
        </>
      }
    >
      <BookingSummaryList bookings={[original]} />
      <SeatTimeFields
        seats={salon.seats.filter(({ id, active }) => active || id === original.seatId)}
        value={target}
        error={isOccupied ? t('occupied') : undefined}
        onChange={changeTarget}
      />
      <StaffNote />
    </Sheet>
  );
}
