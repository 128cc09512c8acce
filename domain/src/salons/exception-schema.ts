import { type } from 'arktype';
import { ConflictCancellation } from '../bookings/schema';
import { addDays, type IsoDate } from '../time/jst';
import { rejectField, type Violation } from '../validation/field-errors';
import { EndTimeField, IsoDateField, StartTimeField } from '../validation/time-fields';

const MAX_RANGE_DAYS = 366;

const DateRange = type({ firstDate: IsoDateField, lastDate: IsoDateField });

function findRangeViolation({
  firstDate,
  lastDate,
}: {
  firstDate: IsoDate;
  lastDate: IsoDate;
}): Violation | null {
  if (lastDate < firstDate) return { code: 'end_before_start' };
  return lastDate < addDays(firstDate, MAX_RANGE_DAYS)
    ? null
    : { code: 'range_too_long', max: MAX_RANGE_DAYS };
}

/** Both dates are included. */
export const DateRangeInput = DateRange.pipe((range, traversal) => {
  const violation = findRangeViolation(range);
  return violation ? rejectField(traversal, violation, ['lastDate']) : range;
});
export type DateRangeInput = typeof DateRangeInput.infer;

/** Null `hours` close the salon on every date of the range. */
export const ExceptionInput = DateRange.merge({
  hours: type({ open: StartTimeField, close: EndTimeField }).or('null'),
  'cancelBookings?': ConflictCancellation,
}).pipe((input, traversal) => {
  if (input.hours && input.hours.open === input.hours.close) {
    return rejectField(traversal, { code: 'hours_empty' }, ['hours', 'close']);
  }
  const violation = findRangeViolation(input);
  return violation ? rejectField(traversal, violation, ['lastDate']) : input;
});
export type ExceptionInput = typeof ExceptionInput.infer;
