import type { Booking } from '@stylist/domain/bookings/schema';
import { useState, type ReactNode } from 'react';
import { Checkbox } from '../../ui/controls/checkbox';
import { showToast } from '../../ui/feedback/toast';
import { BookingSummaryList } from './booking-summary-list';
import { useCancelBooking } from './queries';
import { useBookingsTranslation } from './translations';

interface Cancellation {
  openSheet: () => void;
  /** The props of a `ConfirmSheet` or a `CancelReasonSheet`. Null while the sheet is closed. */
  sheetProps: {
    title: string;
    confirmLabel: string;
    onConfirm: (reason?: string) => Promise<void>;
    onClose: () => void;
    children: ReactNode;
  } | null;
}

/** Confirms and cancels `booking`, and on request the later bookings of its weekly series. */
export function useCancellation(booking: Booking): Cancellation {
  const t = useBookingsTranslation();
  const mutation = useCancelBooking(booking.id);
  const [scope, setScope] = useState<'single' | 'series' | null>(null);
  const includeLaterRepeats = scope === 'series';

  async function cancelBooking(reason?: string): Promise<void> {
    await mutation.mutateAsync({ reason, includeLaterRepeats, version: booking.version });
    setScope(null);
    showToast(t('cancel.done'));
  }

  return {
    openSheet: () => setScope('single'),
    sheetProps: scope && {
      title: t('cancel.title'),
      confirmLabel: t(includeLaterRepeats ? 'cancel.confirmSeries' : 'cancel.confirm'),
      onConfirm: cancelBooking,
      onClose: () => setScope(null),
      children: (
        <>
          <BookingSummaryList bookings={[booking]} />
          {booking.seriesId !== null && (
            <Checkbox
              label={t('cancel.includeLaterRepeats')}
              isChecked={includeLaterRepeats}
              onChange={(isChecked) => setScope(isChecked ? 'series' : 'single')}
            />
          )}
        </>
      ),
    },
  };
}
