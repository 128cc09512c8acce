import { expect, test } from 'vitest';
import { findWeekHeading, isInProgress } from './booking-timing';

const NOW = Date.parse('2027-01-07T00:30+09:00');

function buildBooking(date: string) {
  return {
    status: 'confirmed',
    startAt: `${date}T00:15+09:00`,
    endAt: `${date}T01:00+09:00`,
  } as const;
}

test('a cancelled booking is never in progress', () => {
  expect(isInProgress({ ...buildBooking('2027-01-07'), status: 'cancelled_by_salon' }, NOW)).toBe(
    false,
  );
});

test('Sunday continues the week', () => {
  expect(findWeekHeading(buildBooking('2027-01-10'), buildBooking('2027-01-08'), NOW)).toBeNull();
});

test('Monday in JST starts the next week', () => {
  expect(findWeekHeading(buildBooking('2027-01-11'), buildBooking('2027-01-10'), NOW)).toEqual({
    monday: '2027-01-11',
    offset: 1,
  });
});

test('the current week starts after a booking in progress', () => {
  expect(findWeekHeading(buildBooking('2027-01-08'), buildBooking('2027-01-07'), NOW)).toEqual({
    monday: '2027-01-04',
    offset: 0,
  });
});
