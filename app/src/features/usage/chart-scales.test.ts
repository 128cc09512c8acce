import { expect, test } from 'vitest';
import { calculateUsePercent, getAxisMaximum } from './chart-scales';

const buildHour = (bookedSlots: number, capacitySlots: number) => ({
  weekday: 1,
  hour: 10,
  bookedSlots,
  capacitySlots,
});

test.for([
  { maxYen: 0, expected: 2000 },
  { maxYen: 4500, expected: 6000 },
  { maxYen: 100_000, expected: 100_000 },
  { maxYen: 1_234_567, expected: 1_400_000 },
])('the axis for a maximum of $maxYen ends at $expected', ({ maxYen, expected }) => {
  expect(getAxisMaximum(maxYen)).toBe(expected);
});

test('seat use is weighted by capacity', () => {
  expect(calculateUsePercent([buildHour(10, 10), buildHour(0, 30)])).toBe(25);
});

test('time booked outside the opening hours is 100% use', () => {
  expect(calculateUsePercent([buildHour(2, 0)])).toBe(100);
});
