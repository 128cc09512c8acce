import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import type { IsoDate } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import {
  useChangeDisabledReason,
  type ChangeConditions,
} from '../booking-changes/use-change-disabled-reason';
import type { GridSeat } from '../seat-grid/grid-day';
import { SelectionSummary } from '../seat-grid/selection-summary';
import { ConfirmButton } from './confirm-button';
import { useDraft } from './draft-context';

interface PickerFooterProps {
  date: IsoDate;
  /** Undefined while the day loads. */
  seats: GridSeat[] | undefined;
  movedBooking: Booking | undefined;
  changeConditions: ChangeConditions;
  isLoading: boolean;
  onConfirm: (input: BookingInput) => void;
}

export function PickerFooter({
  date,
  seats,
  movedBooking,
  changeConditions,
  isLoading,
  onConfirm,
}: PickerFooterProps): ReactNode {
  const { selection, dispatch, quote } = useDraft();
  const disabledReason = useChangeDisabledReason(movedBooking, selection, changeConditions);
  return (
    <>
      <SelectionSummary
        date={date}
        seats={seats}
        selection={selection}
        onSelectionAction={dispatch}
      />
      <ConfirmButton
        quote={quote}
        isChange={movedBooking !== undefined}
        disabledReason={disabledReason}
        isLoading={isLoading}
        onConfirm={onConfirm}
      />
    </>
  );
}
