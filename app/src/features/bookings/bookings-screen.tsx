import type { Booking } from '@stylist/domain/bookings/schema';
import { formatFullDate } from '@stylist/domain/text/format';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListDetail, type ListDetailControls } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useSeatWatches } from '../seat-watches/queries';
import { WatchesLink } from '../seat-watches/watches-link';
import { StatementsButton } from '../statements/statements-button';
import { BookingCard, BookingCardSkeleton, InProgressCard } from './booking-cards';
import { BookingScreen } from './booking-screen';
import { findWeekHeading, isInProgress, type Week } from './booking-timing';
import { useBookings, type BookingPeriod } from './queries';
import { useBookingsTranslation } from './translations';

const PERIODS: BookingPeriod[] = ['upcoming', 'past'];
const WEEK_NAMES_BY_OFFSET: Record<number, 'last' | 'this' | 'next'> = {
  [-1]: 'last',
  0: 'this',
  1: 'next',
};

export function BookingsScreen(): ReactNode {
  const t = useBookingsTranslation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  return (
    <ListDetail
      getDetailPath={(id) => `/bookings/${id}`}
      renderDetail={(id) => <BookingScreen bookingId={id} />}
    >
      {(controls) => (
        <Screen isRoot layout="fixed" title={t('title')} actions={<StatementsButton />}>
          <View style={styles.periods}>
            <SegmentedControl
              label={t('period')}
              options={PERIODS.map((value) => ({ value, label: t(`${value}.label`) }))}
              value={period}
              onChange={setPeriod}
            />
          </View>
          <BookingList key={period} period={period} {...controls} />
        </Screen>
      )}
    </ListDetail>
  );
}

function BookingList({
  period,
  selectedId,
  openItem,
}: ListDetailControls & { period: BookingPeriod }): ReactNode {
  const t = useBookingsTranslation();
  const now = useNow();
  const query = useBookings(period);
  const watchCount = useSeatWatches().data?.items.length ?? 0;

  function renderBooking(booking: Booking, previousBooking: Booking | undefined): ReactNode {
    const cardProps = { booking, now, onPress: () => openItem(booking.id) };
    if (isInProgress(booking, now)) return <InProgressCard {...cardProps} />;
    const week = findWeekHeading(booking, previousBooking, now);
    return (
      <>
        {week && <WeekHeading week={week} />}
        <BookingCard {...cardProps} isSelected={booking.id === selectedId} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      skeleton={<BookingCardSkeleton />}
      header={period === 'upcoming' && watchCount > 0 && <WatchesLink count={watchCount} />}
      renderItem={renderBooking}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          title={t(`${period}.emptyTitle`)}
          body={t(`${period}.emptyBody`)}
          action={{ label: t('findSeat'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}

function WeekHeading({ week }: { week: Week }): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const name = WEEK_NAMES_BY_OFFSET[week.offset];
  return (
    <Text variant="support" color="muted" bold role="heading" aria-level={2}>
      {name
        ? t(`weeks.${name}`)
        : t('weeks.dated', { date: formatFullDate(week.monday, language) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  periods: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
});
