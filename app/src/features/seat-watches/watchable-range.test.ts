import { expect, test } from 'vitest';
import { buildDay, toRange, toTime } from '../../../test/support/grid-builders';
import { findWatchableRange, getInitialWatchRange } from './watchable-range';

test('time outside the opening hours is excluded', () => {
  expect(findWatchableRange(buildDay(), toRange('00:00-24:00'))).toEqual(toRange('09:00-21:00'));
});

test('time before the lead time is excluded', () => {
  const day = buildDay({ now: toTime('10:10') });

  expect(findWatchableRange(day, toRange('10:00-12:00'))).toEqual(toRange('10:30-12:00'));
});

test('time that ends within the lead time cannot be watched', () => {
  expect(findWatchableRange(buildDay({ now: toTime('11:50') }), toRange('10:00-12:00'))).toBeNull();
});

test('a range is at most as long as a booking', () => {
  const day = buildDay({ windows: ['00:00-47:45'] });

  expect(findWatchableRange(day, toRange('10:00-40:00'))).toEqual(toRange('10:00-34:00'));
});

test.each([
  { searched: '11:00-12:00', expected: '11:00-12:00' },
  { searched: '09:00-11:00', expected: '10:00-11:00' },
  { searched: '18:00-19:00', expected: '10:00-18:00' },
])(
  'after a search for $searched, 10:00-18:00 is watched as $expected',
  ({ searched, expected }) => {
    expect(getInitialWatchRange(toRange('10:00-18:00'), toRange(searched))).toEqual(
      toRange(expected),
    );
  },
);
