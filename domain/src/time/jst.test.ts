import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  combineDateAndTime,
  getJstDate,
  isValidDate,
  listDates,
  toInstant,
} from './jst';

test.each([
  ['2026-12-31T14:59:59.999Z', '2026-12-31'],
  ['2026-12-31T15:00:00.000Z', '2027-01-01'],
])('the JST date of %s is %s', (instant, expected) => {
  expect(getJstDate(Date.parse(instant))).toBe(expected);
});

test.each([
  ['00:15', '2027-01-31T00:15:00+09:00'],
  ['24:00', '2027-02-01T00:00:00+09:00'],
])('%s on 2027-01-31 is %s', (time, expected) => {
  expect(toInstant(combineDateAndTime('2027-01-31', time))).toBe(expected);
});

test.each([
  ['2027-01-07', 60, '2027-03-08'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('addMonths(%s, %i) is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test('listDates includes both ends', () => {
  expect(listDates('2027-02-27', '2027-03-01')).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-8', '2027-01', ''])(
  '%j is not a valid date',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);
