import { expect, test } from 'vitest';
import { buildDay, GRID_DATE, toRange, toTime } from '../../../test/support/grid-builders';
import {
  clampToBookableDate,
  findSearchedSelection,
  getInitialTime,
  parseSearchedTime,
} from './searched-time';

const day = buildDay({ taken: ['11:00-12:00'], now: toTime('09:20') });

test('invalid route parameters are ignored', () => {
  expect(parseSearchedTime({ date: '2027-02-30', start: '10:07', slots: '97' })).toEqual({});
});

test.each([
  [undefined, GRID_DATE],
  ['2026-12-31', GRID_DATE],
  ['2027-03-09', '2027-03-09'],
  ['2027-03-10', '2027-03-09'],
])('the date %s opens %s', (date, expected) => {
  expect(clampToBookableDate(date, toTime('23:59'))).toBe(expected);
});

test('the searched time is selected on the first seat where all of it is free', () => {
  expect(findSearchedSelection(day, { date: GRID_DATE, start: '10:00', slots: 5 })).toEqual({
    seatId: 'B',
    range: toRange('10:00-11:15'),
  });
});

test('a length without a start selects the earliest such time', () => {
  expect(findSearchedSelection(day, { date: GRID_DATE, slots: 2 })).toEqual({
    seatId: 'A',
    range: toRange('09:45-10:15'),
  });
});

test.each([
  ['a date alone', { date: GRID_DATE }],
  ['a time past closing', { date: GRID_DATE, start: '20:30', slots: 4 }],
  ['a time on another date', { date: '2027-01-09', start: '10:00', slots: 4 }],
])('%s selects nothing', (_name, searchedTime) => {
  expect(findSearchedSelection(day, searchedTime)).toBeNull();
});

test('without a searched time, the grid opens at the first bookable slot', () => {
  expect(getInitialTime(day, {})).toBe(toTime('09:45'));
});

test('the preferred seat is selected although an earlier seat is free too', () => {
  const searchedTime = { date: GRID_DATE, start: '14:00', slots: 4, seatId: 'B' };

  expect(findSearchedSelection(day, searchedTime)?.seatId).toBe('B');
});

test('another seat is selected if the preferred seat is taken', () => {
  const searchedTime = { date: GRID_DATE, start: '11:00', slots: 4, seatId: 'A' };

  expect(findSearchedSelection(day, searchedTime)?.seatId).toBe('B');
});
