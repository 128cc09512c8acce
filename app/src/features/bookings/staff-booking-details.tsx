import { getBookingStatus, isCancelledStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { formatYen } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { Notice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { StaffChangeButton } from '../booking-changes/change-buttons';
import { ExtendButton } from '../booking-changes/extend-button';
import { HistoryRow } from '../booking-changes/history-row';
import { useBookingChangesTranslation } from '../booking-changes/translations';
import { useIsRenterContractEnded } from '../roster/queries';
import { RenterCard } from '../roster/renter-card';
import { BookingHeading } from './booking-heading';
import { CancelDeadlineRow } from './cancel-deadline-row';
import { InvoicedNotice } from './invoiced-notice';
import { StaffCancelButton } from './staff-cancel-button';
import { useBookingsTranslation } from './translations';

export function StaffBookingDetails({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const tChanges = useBookingChangesTranslation();
  const now = useNow();
  const isContractEnded = useIsRenterContractEnded(booking.hairdresserId);
  const isUpcoming = getBookingStatus(booking, now) === 'confirmed';
  const isChangeable = !isCancelledStatus(booking.status) && booking.invoiceId === null;
  const summary = t('detail.staffSummary', {
    seat: booking.seatLabel,
    count: booking.slots,
    total: formatYen(booking.priceYen),
  });

  return (
    <>
      <BookingHeading booking={booking} now={now} summary={summary} />
      <RenterCard booking={booking} />
      {isChangeable && isContractEnded && (
        <Notice tone="neutral" message={tChanges('contractEnded.staff')} />
      )}
      {isChangeable && (
        <Row gap="sm" align="flex-start" wrap>
          <ExtendButton fill booking={booking} isContractEnded={isContractEnded} />
          <StaffChangeButton booking={booking} />
        </Row>
      )}
      <InvoicedNotice booking={booking} />
      <CardList>
        {isUpcoming && <CancelDeadlineRow booking={booking} />}
        <HistoryRow booking={booking} />
      </CardList>
      {isChangeable && <StaffCancelButton booking={booking} />}
    </>
  );
}
