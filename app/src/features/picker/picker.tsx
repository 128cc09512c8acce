import { getLastBookableDate } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatDateTimeRange, formatMonth, formatYen } from '@stylist/domain/text/format';
import { addDays, getJstDate, type IsoDate } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import { router } from 'expo-router';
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
import { useChangeDisabledReason } from '../booking-changes/use-change-disabled-reason';
import { CalendarButton } from '../seat-grid/calendar-button';
import type { GridEntry } from '../seat-grid/grid-day';
import { SeatGrid, SeatGridSkeleton } from '../seat-grid/seat-grid';
import type { Selection } from '../seat-grid/selection';
import { SelectionSummary } from '../seat-grid/selection-summary';
import { useSelection } from '../seat-grid/use-selection';
import { WatchSheet } from '../seat-watches/watch-sheet';
import { findWatchableRange } from '../seat-watches/watchable-range';
import { ConfirmButton } from './confirm-button';
import { buildPickerDay } from './picker-day';
import { PickerNotice } from './picker-notice';
import { useAvailability } from './queries';
import {
  clampToBookableDate,
  findSearchedSelection,
  getInitialTime,
  getSearchedRange,
  type SearchedTime,
} from './searched-time';
import { usePickerTranslation } from './translations';
import { useBookingDraft } from './use-booking-draft';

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
  const [timeToWatch, setTimeToWatch] = useState<Selection | null>(null);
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
  const controls = useSelection(day, (loadedDay) =>
    findSearchedSelection(loadedDay, preselectedTime),
  );
  const conditions = { ...(availability ?? salon), calendar: salon };
  const draft = useBookingDraft({ day, conditions, movedBooking, controls, mutation });
  const { selection, dispatch } = draft;
  const isContractEnded = salon.application?.status !== 'contracted';
  const disabledReason = useChangeDisabledReason(movedBooking, selection, {
    side: 'hairdresser',
    calendar: salon,
    now,
    isContractEnded,
  });
  const { isPending } = mutation;

  const changeDate = useCallback(
    (newDate: IsoDate) => {
      if (isPending || newDate === date) return;
      dispatch({ type: 'replace', selection: null });
      setChosenDate(newDate);
    },
    [date, dispatch, isPending],
  );

  const pressEntry = useCallback(
    ({ id, kind, seatId, range }: GridEntry) => {
      const watchableRange = day && findWatchableRange(day, range);
      if (kind === 'booking') router.push(`/bookings/${id}`);
      else if (watchableRange) setTimeToWatch({ seatId, range: watchableRange });
      else dispatch({ type: 'tap', seatId, time: range.start });
    },
    [day, dispatch, setTimeToWatch],
  );

  // Memoized, so that a change of the selection does not render the header.
  const calendarButton = useMemo(
    () => <CalendarButton value={date} minDate={today} maxDate={lastDate} onSelect={changeDate} />,
    [date, today, lastDate, changeDate],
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
      <SeatGrid
        key={day.date}
        day={day}
        initialTime={selection?.range.start ?? getInitialTime(day, searchedTime)}
        selection={selection}
        onSelectionAction={dispatch}
        onEntryPress={pressEntry}
        notice={<PickerNotice draft={draft} error={mutation.error} />}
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
    <Screen
      {...getHeading()}
      layout="full"
      offlineMessage={t('offline')}
      actions={calendarButton}
      footer={
        <>
          <SelectionSummary
            date={date}
            seats={day?.seats}
            selection={selection}
            onSelectionAction={dispatch}
          />
          <ConfirmButton
            quote={draft.quote}
            isChange={movedBooking !== undefined}
            disabledReason={disabledReason}
            isLoading={isPending || mutation.isSuccess}
            onConfirm={(input) => mutation.mutate(input, { onSuccess })}
          />
        </>
      }
    >
      <DateStrip firstDate={today} lastDate={lastDate} value={date} onChange={changeDate} />
      {renderGrid()}
      {day && timeToWatch && (
        <WatchSheet
          day={day}
          takenTime={timeToWatch}
          searchedRange={getSearchedRange(preselectedTime)}
          onClose={() => setTimeToWatch(null)}
        />
      )}
    </Screen>
  );
}
