import { formatDate, formatTimeOnDate } from '@stylist/domain/text/format';
import type { EpochMs } from '@stylist/domain/time/jst';
import { overlapsRange, parseRange, type TimeRange } from '@stylist/domain/time/ranges';
import { countSlots, SLOT_MS } from '@stylist/domain/time/slots';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { FieldFrame } from '../../ui/forms/field-frame';
import { FieldRow } from '../../ui/forms/field-row';
import { Select } from '../../ui/forms/select';
import { Section } from '../../ui/layout/section';
import type { Option } from '../../ui/sheets/option-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useScheduleTranslation } from '../schedule/translations';
import { findSeat, type GridDay } from '../seat-grid/grid-day';
import { toSeatTimeInput, type Selection } from '../seat-grid/selection';
import { useSeatGridTranslation } from '../seat-grid/translations';
import { useCreateSeatWatch, useSeatWatches } from './queries';
import { useSeatWatchesTranslation } from './translations';
import { WatchList } from './watch-list';
import { getInitialWatchRange } from './watchable-range';

interface WatchSheetProps {
  day: GridDay;
  takenTime: Selection;
  searchedRange: TimeRange | null;
  onClose: () => void;
}

/** Asks for a notification when `takenTime`, or a part of it, becomes free. */
export function WatchSheet({ day, takenTime, searchedRange, onClose }: WatchSheetProps): ReactNode {
  const t = useSeatWatchesTranslation();
  const tGrid = useSeatGridTranslation();
  const tSchedule = useScheduleTranslation();
  const language = useLanguage();
  const creation = useCreateSeatWatch();
  const { seatId, range: bounds } = takenTime;
  const [range, setRange] = useState(getInitialWatchRange(bounds, searchedRange));
  const existingWatches = (useSeatWatches().data?.items ?? []).filter(
    (watch) => watch.seatId === seatId && overlapsRange(parseRange(watch), bounds),
  );

  function listTimeOptions(first: EpochMs, last: EpochMs): Option[] {
    return Array.from({ length: countSlots({ start: first, end: last }) + 1 }, (_option, index) => {
      const time = first + index * SLOT_MS;
      return { value: String(time), label: formatTimeOnDate(time, day.date, language) };
    });
  }

  function changeStart(start: EpochMs): void {
    setRange({ start, end: Math.max(range.end, start + SLOT_MS) });
  }

  function finishCreation(): void {
    showToast(t('sheet.done'));
    onClose();
  }

  return (
    <Sheet
      title={t('sheet.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            variant="filled"
            icon={Bell}
            label={t('sheet.confirm')}
            isLoading={creation.isPending}
            requiresConnection
            onPress={() =>
              creation.mutate(toSeatTimeInput({ seatId, range }), { onSuccess: finishCreation })
            }
          />
        </>
      }
    >
      <Text>
        {tGrid('summary.details', {
          date: formatDate(day.date, language),
          count: countSlots(range),
          seat: findSeat(day, seatId)?.label ?? '',
        })}
      </Text>
      <FieldFrame hint={t('sheet.hint')}>
        <FieldRow>
          <Select
            label={tSchedule('fields.start')}
            options={listTimeOptions(bounds.start, bounds.end - SLOT_MS)}
            value={String(range.start)}
            onChange={(start) => changeStart(Number(start))}
          />
          <Select
            label={tSchedule('fields.end')}
            options={listTimeOptions(range.start + SLOT_MS, bounds.end)}
            value={String(range.end)}
            onChange={(end) => setRange({ ...range, end: Number(end) })}
          />
        </FieldRow>
      </FieldFrame>
      {existingWatches.length > 0 && !creation.isPending && (
        <Section title={t('title')}>
          <WatchList watches={existingWatches} />
        </Section>
      )}
    </Sheet>
  );
}
