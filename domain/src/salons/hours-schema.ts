import { type } from 'arktype';
import { addDays } from '../time/jst';
import { rejectField, type FieldErrorCode } from '../validation/field-errors';
import { EndTimeField, StartTimeField } from '../validation/time-fields';
import { overlapsNextDay, type WeekdayHours } from './opening-hours';

// Weekly hours repeat, so any Sunday serves for comparing consecutive days.
const REFERENCE_SUNDAY = '2023-01-01';

const Weekday = type('0 <= number.integer <= 6');

function findHoursErrorCode(entry: WeekdayHours, hours: WeekdayHours[]): FieldErrorCode | null {
  if (hours.find(({ weekday }) => weekday === entry.weekday) !== entry) return 'duplicate';
  if (entry.open === entry.close) return 'hours_empty';
  const date = addDays(REFERENCE_SUNDAY, entry.weekday);
  return overlapsNextDay({ hours }, date) ? 'hours_overlap' : null;
}

export const WeeklyHoursInput = type({
  weekday: Weekday,
  open: StartTimeField,
  close: EndTimeField,
})
  .array()
  .atMostLength(7)
  .pipe((hours, traversal) => {
    for (const [index, entry] of hours.entries()) {
      const code = findHoursErrorCode(entry, hours);
      const key = code === 'duplicate' ? 'weekday' : 'close';
      if (code) return rejectField(traversal, { code }, [index, key]);
    }
    return hours
      .map(({ weekday, open, close }) => ({ weekday, open, close }))
      .sort((left, right) => left.weekday - right.weekday);
  });

export const WeeklyHours = type({ weekday: Weekday, open: 'string', close: 'string' }).array();

export const HoursExceptions = type({
  date: 'string',
  hours: type({ open: 'string', close: 'string' }).or('null'),
}).array();
