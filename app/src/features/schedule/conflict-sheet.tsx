import type { Booking, ConflictCancellation } from '@stylist/domain/bookings/schema';
import { useState, type ReactNode } from 'react';
import { getProblem } from '../../core/api/errors';
import { Text } from '../../ui/text';
import { BookingSummaryList } from '../bookings/booking-summary-list';
import { CancelReasonSheet } from '../bookings/cancel-reason-sheet';
import { useScheduleTranslation } from './translations';

export interface ConflictSheetProps {
  /** The `bookings` of a `conflicting_bookings` refusal. */
  bookings: Booking[];
  confirmLabel: string;
  /** Repeats the refused request. The sheet closes when the promise resolves. */
  onConfirm: (cancellation: ConflictCancellation) => Promise<unknown>;
  onClose: () => void;
}

/** Lists the bookings that prevent a change, and takes one reason for cancelling them all. */
export function ConflictSheet({
  bookings: initialBookings,
  confirmLabel,
  onConfirm,
  onClose,
}: ConflictSheetProps): ReactNode {
  const t = useScheduleTranslation();
  const [changedBookings, setChangedBookings] = useState<Booking[] | null>(null);
  const bookings = changedBookings ?? initialBookings;

  async function confirmCancellation(reason: string): Promise<void> {
    try {
      await onConfirm({ reason, bookingIds: bookings.map(({ id }) => id) });
      onClose();
    } catch (error) {
      const currentBookings = getProblem(error)?.bookings;
      if (!currentBookings) throw error;
      setChangedBookings(currentBookings);
    }
  }

  return (
    <CancelReasonSheet
      title={t('conflict.title', { count: bookings.length })}
      confirmLabel={confirmLabel}
      warning={changedBookings ? t('conflict.changed') : undefined}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <Text>{t('conflict.body')}</Text>
      <BookingSummaryList bookings={bookings} />
    </CancelReasonSheet>
  );
}
