import type { Seat } from '@stylist/domain/salons/schema';
import {
  combineDateAndTime,
  getJstDate,
  getJstTimeOfDay,
  type IsoDate,
  type TimeOfDay,
} from '@stylist/domain/time/jst';
import { countSlots, createSlotRange } from '@stylist/domain/time/slots';
import type { ReactNode } from 'react';
import { DateSelect } from '../../ui/dates/date-select';
import { EndTimeSelect, StartTimeSelect } from '../../ui/dates/time-select';
import { FieldFrame } from '../../ui/forms/field-frame';
import { FieldRow } from '../../ui/forms/field-row';
import { Select } from '../../ui/forms/select';
import type { Selection } from '../seat-grid/selection';
import { countSlotsUntil, getEndTime } from './seat-time-form';
import { useScheduleTranslation } from './translations';

interface SeatTimeFieldsProps {
  seats: Seat[];
  value: Selection;
  /** Shown below the start and the end. */
  error?: string;
  onChange: (value: Selection) => void;
}

/** Edits a seat and a range. Changing the date or the start keeps the length. */
export function SeatTimeFields({ seats, value, error, onChange }: SeatTimeFieldsProps): ReactNode {
  const t = useScheduleTranslation();
  const date = getJstDate(value.range.start);
  const start = getJstTimeOfDay(value.range.start);
  const slots = countSlots(value.range);

  function changeRange(newDate: IsoDate, newStart: TimeOfDay, newSlots: number): void {
    onChange({ ...value, range: createSlotRange(combineDateAndTime(newDate, newStart), newSlots) });
  }

  return (
    <>
      <Select
        label={t('fields.seat')}
        options={seats.map(({ id, label }) => ({ value: id, label }))}
        value={value.seatId}
        onChange={(seatId) => onChange({ ...value, seatId })}
      />
      <DateSelect
        label={t('fields.date')}
        value={date}
        onChange={(newDate) => changeRange(newDate, start, slots)}
      />
      <FieldFrame error={error}>
        <FieldRow>
          <StartTimeSelect
            label={t('fields.start')}
            value={start}
            onChange={(newStart) => changeRange(date, newStart, slots)}
          />
          <EndTimeSelect
            label={t('fields.end')}
            start={start}
            value={getEndTime(date, start, slots)}
            onChange={(end) => changeRange(date, start, countSlotsUntil(date, start, end))}
          />
        </FieldRow>
      </FieldFrame>
    </>
  );
}
