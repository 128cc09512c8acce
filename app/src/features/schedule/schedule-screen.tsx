import { getJstDate, isValidDate, type IsoDate } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { ListDetail } from '../../ui/layout/list-detail';
import { BookingScreen } from '../bookings/booking-screen';
import { SalonRequired } from '../salon-setup/salon-required';
import { DaySchedule } from './day-schedule';
import { useScheduleTranslation } from './translations';

/** Shows today unless `requestedDate`, the route's `date` parameter, is a valid date. */
export function ScheduleScreen({
  requestedDate,
}: {
  requestedDate: string | undefined;
}): ReactNode {
  const t = useScheduleTranslation();
  const today = getJstDate(useNow());
  const date = requestedDate !== undefined && isValidDate(requestedDate) ? requestedDate : today;

  // Today is stored as no parameter, so that a front desk left open overnight follows the date.
  const changeDate = useCallback(
    (newDate: IsoDate) =>
      router.setParams({ date: newDate === today ? undefined : newDate, selected: undefined }),
    [today],
  );

  return (
    <SalonRequired title={t('title')}>
      {(salonId) => (
        <ListDetail
          isListPrimary
          getDetailPath={(id) => `/bookings/${id}`}
          renderDetail={(id) => <BookingScreen bookingId={id} />}
        >
          {({ selectedId, openItem }) => (
            <DaySchedule
              salonId={salonId}
              date={date}
              openBookingId={selectedId}
              onDateChange={changeDate}
              onBookingPress={openItem}
            />
          )}
        </ListDetail>
      )}
    </SalonRequired>
  );
}
