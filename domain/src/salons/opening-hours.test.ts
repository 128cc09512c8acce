import { expect, test } from 'vitest';
import { createSlotRange } from '../time/slots';
import { getBusinessDate, isInsideOpeningHours, overlapsNextDay } from './opening-hours';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

function buildCalendar(fridayClose: string, saturdayOpen: string) {
  return {
    hours: [
      { weekday: 5, open: '18:00', close: fridayClose },
      { weekday: 6, open: saturdayOpen, close: '12:00' },
    ],
  };
}

test.each([
  ['24:00', '00:00', true],
  ['00:00', '00:00', true],
  ['01:00', '09:00', true],
  ['00:45', '09:00', false],
  ['24:00', '00:15', false],
])('closing at %s and reopening at %s, 23:00–01:00 is open: %s', (close, open, expected) => {
  const range = createSlotRange(Date.parse(`${FRIDAY}T23:00+09:00`), 8);

  expect(isInsideOpeningHours(buildCalendar(close, open), range)).toBe(expected);
});

test.each([
  ['02:00', false],
  ['02:15', true],
])('closing at %s overlaps a next day that opens at 02:00: %s', (close, expected) => {
  expect(overlapsNextDay(buildCalendar(close, '02:00'), FRIDAY)).toBe(expected);
});

test.each([
  ['01:45', FRIDAY],
  ['02:00', SATURDAY],
])('where windows touch at 02:00, Saturday %s has the business date %s', (time, expected) => {
  const calendar = buildCalendar('02:00', '02:00');

  expect(getBusinessDate(calendar, Date.parse(`${SATURDAY}T${time}+09:00`))).toBe(expected);
});
