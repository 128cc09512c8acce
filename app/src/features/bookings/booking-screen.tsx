import { getBookingStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTimeRange,
  formatYen,
} from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Notice } from '../../ui/feedback/notice';
import { QueryView } from '../../ui/feedback/query-view';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { HairdresserActions, StaffActions } from './booking-actions';
import { BookingBadge } from './booking-badge';
import { BookingMarks } from './booking-marks';
import { MemoRow } from './memo-row';
import { useBooking } from './queries';
import { useBookingsTranslation } from './translations';

/** One booking, for its hairdresser or for the salon's staff. */
export function BookingScreen({ bookingId }: { bookingId: string }): ReactNode {
  const t = useBookingsTranslation();
  const query = useBooking(bookingId);
  return (
    <Screen title={t('detail.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(booking) => <BookingDetails booking={booking} />}</QueryView>
    </Screen>
  );
}

function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const now = useNow();
  const isStaff = useCurrentUser().role === 'salon_staff';
  const range = parseRange(booking);
  const status = getBookingStatus(booking, now);
  const Actions = isStaff ? StaffActions : HairdresserActions;

  return (
    <>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="heading">{formatDate(getJstDate(range.start), language)}</Text>
          <BookingBadge booking={booking} now={now} />
        </Row>
        <Text variant="title">{formatTimeRange(range, language)}</Text>
        <Text variant="support" color="muted">
          {t('detail.length', {
            count: booking.slots,
            duration: formatDuration(booking.slots * SLOT_MINUTES, language),
          })}
        </Text>
        <BookingMarks booking={booking} />
      </Column>
      {booking.cancelReason !== null && (
        <Notice
          tone="neutral"
          message={t('detail.cancelReason', { reason: booking.cancelReason })}
        />
      )}
      <Actions booking={booking} now={now}>
        <CardList>
          {isStaff ? (
            <ListRow
              icon={User}
              label={booking.hairdresserName}
              description={t('detail.hairdresser')}
            />
          ) : (
            <ListRow
              icon={Store}
              label={booking.salonName}
              description={t('detail.salon')}
              onPress={() => router.push(`/salons/${booking.salonId}`)}
            />
          )}
          <ListRow icon={Armchair} label={booking.seatLabel} description={t('detail.seat')} />
          <ListRow
            icon={JapaneseYen}
            label={formatYen(booking.priceYen)}
            description={t('detail.price', { price: formatYen(booking.pricePerSlotYen) })}
          />
          {status === 'confirmed' && (
            <ListRow
              icon={CalendarClock}
              label={formatDateTime(Date.parse(booking.cancelDeadlineAt), language)}
              description={t(isStaff ? 'detail.hairdresserDeadline' : 'detail.deadline')}
            />
          )}
          {!isStaff && <MemoRow booking={booking} />}
        </CardList>
      </Actions>
    </>
  );
}
