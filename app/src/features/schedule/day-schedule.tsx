import type { IsoDate } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { DateStrip } from '../../ui/dates/date-strip';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryFallback } from '../../ui/feedback/query-view';
import { Row } from '../../ui/layout/flex';
import { Screen } from '../../ui/layout/screen';
import { ScrollArea } from '../../ui/layout/scroll-area';
import { SPACE } from '../../ui/theme';
import { EnterBookingSheet } from '../booking-changes/enter-booking-sheet';
import { useBookingChangesTranslation } from '../booking-changes/translations';
import { useSalon } from '../salons/queries';
import { CalendarButton } from '../seat-grid/calendar-button';
import type { GridEntry } from '../seat-grid/grid-day';
import { GridNotice } from '../seat-grid/grid-notice';
import { SeatGrid, SeatGridSkeleton } from '../seat-grid/seat-grid';
import type { Selection } from '../seat-grid/selection';
import { SelectionSummary } from '../seat-grid/selection-summary';
import { useSeatGridTranslation } from '../seat-grid/translations';
import { useSelection } from '../seat-grid/use-selection';
import { BlockSheet } from './block-sheet';
import { useSchedule } from './queries';
import { RemoveBlockSheet } from './remove-block-sheet';
import { buildScheduleDay, getInitialTime, getStripBounds } from './schedule-day';
import { suggestBlockRange } from './seat-time-form';
import { useScheduleTranslation } from './translations';
import { useScheduleHeading } from './use-schedule-heading';

// In a narrower window, the rail and the booking pane leave the header no room for dates.
const HEADER_STRIP_MIN_WINDOW_WIDTH = 1180;

interface DayScheduleProps {
  salonId: string;
  date: IsoDate;
  /** The booking in the detail pane. */
  openBookingId: string | undefined;
  onDateChange: (date: IsoDate) => void;
  onBookingPress: (bookingId: string) => void;
}

export function DaySchedule({
  salonId,
  date,
  openBookingId,
  onDateChange,
  onBookingPress,
}: DayScheduleProps): ReactNode {
  const t = useScheduleTranslation();
  const tGrid = useSeatGridTranslation();
  const tChanges = useBookingChangesTranslation();
  const salon = useSalon(salonId).data;
  const now = useNow();
  const isStripInHeader = useWindowDimensions().width >= HEADER_STRIP_MIN_WINDOW_WIDTH;
  const query = useSchedule(salonId, date);
  const schedule = query.data;
  const heading = useScheduleHeading(date, schedule);
  const day = useMemo(
    () =>
      schedule &&
      buildScheduleDay(schedule, {
        blocked: t('block.state'),
        formatInactiveSeat: (seat) => t('inactiveSeat', { seat }),
      }),
    [schedule, t],
  );
  const activeSeats = schedule?.seats.filter(({ active }) => active) ?? [];

  const { limit, dispatch, ...controls } = useSelection(day);
  const selection = controls.obstacle ? null : controls.selection;
  const [timeToBlock, setTimeToBlock] = useState<Selection | null>(null);
  const [timeToBook, setTimeToBook] = useState<Selection | null>(null);
  const [blockToRemove, setBlockToRemove] = useState<GridEntry | null>(null);

  const pressEntry = useCallback(
    (entry: GridEntry) => {
      if (entry.kind === 'booking') onBookingPress(entry.id);
      else setBlockToRemove(entry);
    },
    [onBookingPress],
  );

  function clearSelection(): void {
    dispatch({ type: 'replace', selection: null });
    setTimeToBlock(null);
    setTimeToBook(null);
  }

  function openBlockSheet(): void {
    const [firstSeat] = activeSeats;
    if (!day || !firstSeat) return;
    setTimeToBlock(selection ?? { seatId: firstSeat.id, range: suggestBlockRange(day, now) });
  }

  function renderHeaderButton(): ReactNode {
    if (selection) return <Button icon={X} label={t('clearSelection')} onPress={clearSelection} />;
    if (!query.isLoading && activeSeats.length === 0) return null;
    return (
      <Button
        icon={Ban}
        label={t('block.action')}
        isLoading={query.isLoading}
        onPress={openBlockSheet}
      />
    );
  }

  function renderGrid(): ReactNode {
    if (!day) return <QueryFallback query={query} skeleton={<SeatGridSkeleton />} />;
    if (day.seats.length === 0) return <NoSeatsState />;
    return (
      <SeatGrid
        key={day.date}
        day={day}
        initialTime={getInitialTime(day, now)}
        selection={selection}
        highlightedEntryId={openBookingId}
        onSelectionAction={dispatch}
        onEntryPress={pressEntry}
        notice={limit && <GridNotice tone="warn" message={tGrid(`limits.${limit}`)} />}
        closedState={
          <EmptyState icon={CalendarOff} title={t('closed.title')} body={t('closed.body')} />
        }
      />
    );
  }

  const dateStrip = (
    <DateStrip {...getStripBounds(date, now)} value={date} onChange={onDateChange} />
  );

  return (
    <Screen
      {...heading}
      isRoot
      layout="full"
      toolbar={isStripInHeader && <View style={styles.headerStrip}>{dateStrip}</View>}
      actions={
        <Row>
          <CalendarButton value={date} onSelect={onDateChange} />
          {renderHeaderButton()}
        </Row>
      }
      footer={
        selection && (
          <>
            <SelectionSummary
              date={date}
              seats={day?.seats}
              selection={selection}
              onSelectionAction={dispatch}
            />
            <ButtonRow>
              {salon && (
                <Button label={tChanges('enter.action')} onPress={() => setTimeToBook(selection)} />
              )}
              <Button variant="filled" label={t('block.selection')} onPress={openBlockSheet} />
            </ButtonRow>
          </>
        )
      }
    >
      {!isStripInHeader && dateStrip}
      {renderGrid()}
      {timeToBlock && (
        <BlockSheet
          seats={activeSeats}
          initialSelection={timeToBlock}
          onCreated={clearSelection}
          onClose={() => setTimeToBlock(null)}
        />
      )}
      {salon && timeToBook && (
        <EnterBookingSheet
          salon={salon}
          initialSelection={timeToBook}
          onCreated={clearSelection}
          onClose={() => setTimeToBook(null)}
        />
      )}
      {day && blockToRemove && (
        <RemoveBlockSheet day={day} block={blockToRemove} onClose={() => setBlockToRemove(null)} />
      )}
    </Screen>
  );
}

function NoSeatsState(): ReactNode {
  const t = useScheduleTranslation();
  return (
    <ScrollArea>
      <EmptyState
        icon={Armchair}
        title={t('noSeats.title')}
        body={t('noSeats.body')}
        action={{ label: t('noSeats.action'), onPress: () => router.push('/salon/seats') }}
      />
    </ScrollArea>
  );
}

// The strip has the same padding at its bottom.
const styles = StyleSheet.create({ headerStrip: { paddingTop: SPACE.sm } });
