import { getBookingStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { formatDuration, formatYen } from '@stylist/domain/text/format';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { HairdresserChangeButton } from '../booking-changes/change-buttons';
import { ExtendButton } from '../booking-changes/extend-button';
import { HistoryRow } from '../booking-changes/history-row';
import { useBookingChangesTranslation } from '../booking-changes/translations';
import { CalendarFeedRow } from '../calendar-feed/calendar-feed-row';
import { ChatRow } from '../chat/chat-links';
import { BookAgainButton } from '../repeats/book-again-button';
import { RepeatRow } from '../repeats/repeat-row';
import { AccessSection } from '../salons/access-section';
import { useIsSalonContractEnded, useRentedSalons } from '../salons/queries';
import { BookingHeading } from './booking-heading';
import { CancelDeadlineRow } from './cancel-deadline-row';
import { HairdresserCancelButton } from './hairdresser-cancel-button';
import { InvoicedNotice } from './invoiced-notice';
import { MemoRow } from './memo-row';
import { ShareRow } from './share-row';
import { useBookingsTranslation } from './translations';

export function HairdresserBookingDetails({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const tChanges = useBookingChangesTranslation();
  const language = useLanguage();
  const now = useNow();
  const salon = useRentedSalons().data?.items.find(({ id }) => id === booking.salonId);
  const isUpcoming = getBookingStatus(booking, now) === 'confirmed';
  const isContractEnded = useIsSalonContractEnded(booking.salonId);
  const hasContract = salon !== undefined && !isContractEnded;
  const summary = t('detail.length', {
    count: booking.slots,
    duration: formatDuration(booking.slots * SLOT_MINUTES, language),
  });

  return (
    <>
      <BookingHeading booking={booking} now={now} summary={summary} />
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
      <CardList>
        <ListRow
          icon={Store}
          label={booking.salonName}
          description={t('detail.salon')}
          onPress={() => router.push(`/salons/${booking.salonId}`)}
        />
        <ListRow icon={Armchair} label={booking.seatLabel} description={t('detail.seat')} />
        <ListRow
          icon={JapaneseYen}
          label={formatYen(booking.priceYen)}
          description={t('detail.price', { price: formatYen(booking.pricePerSlotYen) })}
        />
        {isUpcoming && <CancelDeadlineRow booking={booking} />}
        <MemoRow booking={booking} />
      </CardList>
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
