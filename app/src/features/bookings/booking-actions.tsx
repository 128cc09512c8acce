import { getBookingStatus, isCancelledStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { HairdresserChangeButton, StaffChangeButton } from '../booking-changes/change-buttons';
import { ExtendButton } from '../booking-changes/extend-button';
import { HistoryRow } from '../booking-changes/history-row';
import { useBookingChangesTranslation } from '../booking-changes/translations';
import { CalendarFeedRow } from '../calendar-feed/calendar-feed-row';
import { ChatRow } from '../chat/chat-links';
import { BookAgainButton } from '../repeats/book-again-button';
import { RepeatRow } from '../repeats/repeat-row';
import { useIsRenterContractEnded } from '../roster/queries';
import { AccessSection } from '../salons/access-section';
import { useIsSalonContractEnded, useRentedSalons } from '../salons/queries';
import { HairdresserCancelButton } from './hairdresser-cancel-button';
import { ShareRow } from './share-row';
import { StaffCancelButton } from './staff-cancel-button';
import { useBookingsTranslation } from './translations';

interface BookingActionsProps {
  booking: Booking;
  now: EpochMs;
  /** The booking's details, which go between the frequent actions and the others. */
  children: ReactNode;
}

export function HairdresserActions({ booking, now, children }: BookingActionsProps): ReactNode {
  const tChanges = useBookingChangesTranslation();
  const salon = useRentedSalons().data?.items.find(({ id }) => id === booking.salonId);
  const isUpcoming = getBookingStatus(booking, now) === 'confirmed';
  const isContractEnded = useIsSalonContractEnded(booking.salonId);
  const hasContract = salon !== undefined && !isContractEnded;
  return (
    <>
      {isContractEnded && (
        <Notice
          tone="neutral"
          message={tChanges(isUpcoming ? 'contractEnded.upcoming' : 'contractEnded.past')}
        />
      )}
      {isUpcoming && (
        <Row gap="sm" align="flex-start" wrap>
          <ExtendButton fill booking={booking} isContractEnded={isContractEnded} />
          <HairdresserChangeButton booking={booking} now={now} />
        </Row>
      )}
      {!isUpcoming && hasContract && <BookAgainButton booking={booking} now={now} />}
      <InvoicedNotice booking={booking} />
      {children}
      {isUpcoming && salon && <AccessSection salon={salon} />}
      <CardList>
        <ChatRow parties={booking} />
        {isUpcoming && salon && <ShareRow booking={booking} salon={salon} />}
        {isUpcoming && hasContract && <RepeatRow booking={booking} />}
        {isUpcoming && <CalendarFeedRow />}
        <HistoryRow booking={booking} />
      </CardList>
      {isUpcoming && <HairdresserCancelButton booking={booking} now={now} />}
    </>
  );
}

export function StaffActions({ booking, children }: BookingActionsProps): ReactNode {
  const tChanges = useBookingChangesTranslation();
  const isContractEnded = useIsRenterContractEnded(booking.hairdresserId);
  const isChangeable = !isCancelledStatus(booking.status) && booking.invoiceId === null;
  return (
    <>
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
      {children}
      <CardList>
        <ChatRow parties={booking} />
        <HistoryRow booking={booking} />
      </CardList>
      {isChangeable && <StaffCancelButton booking={booking} />}
    </>
  );
}

function InvoicedNotice({ booking: { invoiceId } }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const { role } = useCurrentUser();
  if (invoiceId === null) return null;
  return (
    <Column gap="sm">
      <Notice tone="neutral" icon={Lock} message={t(`invoiced.${role}`)} />
      <Button label={t('invoiced.open')} onPress={() => router.push(`/invoices/${invoiceId}`)} />
    </Column>
  );
}
