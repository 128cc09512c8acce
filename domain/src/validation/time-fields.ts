import { type } from 'arktype';
import { toHalfWidth } from '../text/normalize';
import { parseTypedDate } from '../text/parse-date';
import { isValidDate, toInstant } from '../time/jst';
import { isSlotBoundary, MAX_SLOTS, SLOT_MINUTES } from '../time/slots';
import { rejectField } from './field-errors';
import { definePatternText, type TextField } from './text-fields';

// Years are limited to 20xx so that date arithmetic never leaves the range of `Date`.
const ISO_DATE = /^20\d\d-\d\d-\d\d$/;
const ISO_INSTANT = /^20\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const IsoDateField = type.string.pipe((input, traversal) =>
  ISO_DATE.test(input) && isValidDate(input)
    ? input
    : rejectField(traversal, { code: 'date_format', detail: 'must be YYYY-MM-DD' }),
);

export const YearMonthField = type.string
  .matching(/^20\d\d-(0[1-9]|1[0-2])$/)
  .describe('YYYY-MM')
  .as<string>();

export const InstantField = type.string.pipe((input, traversal) => {
  const time = Date.parse(input);
  return ISO_INSTANT.test(input) && isValidDate(input.slice(0, 10)) && !Number.isNaN(time)
    ? toInstant(time)
    : rejectField(traversal, { code: 'invalid', detail: 'must be ISO 8601 with an offset' });
});

export const SlotInstantField = InstantField.pipe((instant, traversal) =>
  isSlotBoundary(Date.parse(instant))
    ? instant
    : rejectField(traversal, { code: 'not_slot_boundary' }),
);

export const SlotCount = type.keywords.number.integer.atLeast(1).atMost(MAX_SLOTS);

function defineSlotTime(pattern: RegExp): TextField {
  return definePatternText({
    normalize: (input) => toHalfWidth(input).replace(/^\d:/, '0$&'),
    pattern,
    errorCode: 'time_format',
  }).pipe((time, traversal) =>
    Number(time.slice(3)) % SLOT_MINUTES === 0
      ? time
      : rejectField(traversal, { code: 'not_slot_boundary' }),
  );
}

/** `00:00` to `23:45`. */
export const StartTimeField = defineSlotTime(/^([01]\d|2[0-3]):[0-5]\d$/);
/** `00:00` to `24:00`. */
export const EndTimeField = defineSlotTime(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** A date in any notation that `parseTypedDate` accepts. */
export function defineTypedDate(precision: 'day' | 'month'): TextField {
  return type.string.pipe(
    (input, traversal) =>
      parseTypedDate(input, precision) ??
      rejectField(traversal, { code: input.trim() === '' ? 'required' : 'date_format' }),
  );
}

/** A year and month, or a full date. Blank text and null both output null. */
export const OptionalTypedMonth = type('string | null').pipe((input, traversal) => {
  if (input === null || input.trim() === '') return null;
  return parseTypedDate(input, 'month') ?? rejectField(traversal, { code: 'date_format' });
});
