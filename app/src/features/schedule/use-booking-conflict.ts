import type { Booking, ConflictCancellation } from '@stylist/domain/bookings/schema';
import { useState } from 'react';
import { getProblem } from '../../core/api/errors';
import type { ConflictSheetProps } from './conflict-sheet';

interface BookingConflict<Input> {
  /** Resolves after a `conflicting_bookings` refusal too, and rejects with any other error. */
  submit: (input: Input) => Promise<void>;
  /** Null unless bookings prevented the last submission. */
  sheetProps: Omit<ConflictSheetProps, 'confirmLabel'> | null;
}

/** Calls `saveChange`, and calls it again with `cancelBookings` once staff confirm a conflict. */
export function useBookingConflict<Input extends { cancelBookings?: ConflictCancellation }>(
  saveChange: (input: Input) => Promise<unknown>,
): BookingConflict<Input> {
  const [conflict, setConflict] = useState<{ input: Input; bookings: Booking[] } | null>(null);

  async function submit(input: Input): Promise<void> {
    try {
      await saveChange(input);
    } catch (error) {
      const bookings = getProblem(error)?.bookings;
      if (!bookings) throw error;
      setConflict({ input, bookings });
    }
  }

  return {
    submit,
    sheetProps: conflict && {
      bookings: conflict.bookings,
      onConfirm: (cancelBookings) => saveChange({ ...conflict.input, cancelBookings }),
      onClose: () => setConflict(null),
    },
  };
}
