import { getLastBookableDate } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatDateTimeRange, formatMonth, formatYen } from '@stylist/domain/text/format';
import { addDays, getJstDate, type IsoDate } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import type { ApiMutation } from '../../core/query/use-api-mutation';
import { DateStrip } from '../../ui/dates/date-strip';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryFallback } from '../../ui/feedback/query-view';
import { Screen } from '../../ui/layout/screen';
import { useBookingChangesTranslation } from '../booking-changes/translations';
import { CalendarButton } from '../seat-grid/calendar-button';
import { SeatGridSkeleton } from '../seat-grid/seat-grid';
import { DraftProvider } from './draft-context';
import { buildPickerDay } from './picker-day';
import { PickerFooter } from './picker-footer';
import { PickerGrid } from './picker-grid';
import { useAvailability } from './queries';
import {
  clampToBookableDate,
  getInitialTime,
  getSearchedRange,
  type SearchedTime,
} from './searched-time';
import { usePickerTranslation } from './translations';

interface PickerProps {
  salon: Salon;
  searchedTime: SearchedTime;
  /** The booking that the selection replaces. Omitted for a new booking. */
  movedBooking?: Booking;
  /** The write that the confirm button sends the selection to. */
  mutation: ApiMutation<BookingInput, Booking>;
  onSuccess: (booking: Booking) => void;
}

/** The date strip, grid and summary bar with which a hairdresser chooses time on a seat. */
export function Picker({
  salon,
  searchedTime,
  movedBooking,
  mutation,
  onSuccess,
}: PickerProps): ReactNode {
  const t = usePickerTranslation();
  const tChanges = useBookingChangesTranslation();
  const language = useLanguage();
  const now = useNow();
  const today = getJstDate(now);
  const lastDate = getLastBookableDate(now);
  const [chosenDate, setChosenDate] = useState(searchedTime.date);
  const date = clampToBookableDate(chosenDate, now);

  const query = useAvailability(salon.id, date);
  const availability = query.data;
  const movedBookingId = movedBooking?.id;
  const day = useMemo(
    () =>
      availability &&
      buildPickerDay(availability, now, t('entries', { returnObjects: true }), movedBookingId),
    [availability, movedBookingId, now, t],
  );
  // A moved booking keeps its time of day on whichever date is chosen.
  const preselectedTime = movedBooking ? { ...searchedTime, date } : searchedTime;
  const conditions = { ...(availability ?? salon), calendar: salon };
  const isContractEnded = salon.application?.status !== 'contracted';
  const { error, isPending, reset } = mutation;

  const changeDate = useCallback(
    (newDate: IsoDate) => {
      if (isPending || newDate === date) return;
      if (error) reset();
      setChosenDate(newDate);
    },
    [date, error, isPending, reset],
  );

  function getHeading(): { title: string; subtitle: string } {
    if (movedBooking) {
      const range = formatDateTimeRange(parseRange(movedBooking), language);
      const title = tChanges(isContractEnded ? 'contractEnded.shorten' : 'change.action');
      return { title, subtitle: tChanges('change.original', { range }) };
    }
    const month = formatMonth(date, language);
    const price = formatYen(conditions.pricePerSlotYen);
    return { title: salon.name, subtitle: t('subtitle', { month, price }) };
  }

  function renderGrid(): ReactNode {
    if (!day) return <QueryFallback query={query} skeleton={<SeatGridSkeleton />} />;
    if (day.seats.length === 0) {
      return <EmptyState icon={Armchair} title={t('noSeats.title')} body={t('noSeats.body')} />;
    }
    const nextDayAction = {
      label: t('closed.action'),
      onPress: () => changeDate(addDays(date, 1)),
    };
    return (
      <PickerGrid
        key={day.date}
        day={day}
        initialTime={getInitialTime(day, searchedTime)}
        searchedRange={getSearchedRange(preselectedTime)}
        error={error}
        closedState={
          <EmptyState
            icon={CalendarOff}
            title={t('closed.title')}
            body={t('closed.body')}
            action={date < lastDate ? nextDayAction : undefined}
          />
        }
      />
    );
  }

  return (
    <DraftProvider
      day={day}
      conditions={conditions}
      movedBooking={movedBooking}
      preselectedTime={preselectedTime}
      mutation={mutation}
    >
      <Screen
        {...getHeading()}
        layout="full"
        offlineMessage={t('offline')}
        actions={
          <CalendarButton value={date} minDate={today} maxDate={lastDate} onSelect={changeDate} />
        }
        footer={
          <PickerFooter
            date={date}
            seats={day?.seats}
            movedBooking={movedBooking}
            changeConditions={{ side: 'hairdresser', calendar: salon, now, isContractEnded }}
            isLoading={isPending || mutation.isSuccess}
            onConfirm={(input) => mutation.mutate(input, { onSuccess })}
          />
        }
      >
        <DateStrip firstDate={today} lastDate={lastDate} value={date} onChange={changeDate} />
        {renderGrid()}
      </Screen>
    </DraftProvider>
  );
}
