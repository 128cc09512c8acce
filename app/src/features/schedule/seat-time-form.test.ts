import { expect, test } from 'vitest';
import { buildDay, GRID_DATE, toRange, toTime } from '../../../test/support/grid-builders';
import { countSlotsUntil, getEndTime, suggestBlockRange } from './seat-time-form';

test.each([
  ['12:00', '13:00', 4],
  ['23:00', '01:00', 8],
  ['00:00', '24:00', 96],
])('%s to %s converts to and from %i slots', (start, end, slots) => {
  expect(countSlotsUntil(GRID_DATE, start, end)).toBe(slots);
  expect(getEndTime(GRID_DATE, start, slots)).toBe(end);
});

test('the suggestion for today starts at the next slot', () => {
  expect(suggestBlockRange(buildDay(), toTime('14:05'))).toEqual(toRange('14:15-15:15'));
});
