import { serializeRange } from '@stylist/domain/time/ranges';
import { expect, test } from 'vitest';
import { toRange, toTime } from '../../../test/support/grid-builders';
import { findExtensionLimit } from './extension';

const booking = { id: 'booking', seatId: 'A', ...serializeRange(toRange('20:00-20:45')) };
const calendar = { hours: [{ weekday: 5, open: '09:00', close: '21:00' }] };

function findLimit(end, { seat = {}, side = 'hairdresser', now = '20:30' } = {}) {
  const target = { seatId: 'A', range: toRange(`20:00-${end}`) };
  const seats = [{ id: 'A', taken: [], ownBookings: [booking], ...seat }];
  return findExtensionLimit(booking, target, seats, { side, calendar, now: toTime(now) });
}

const nextSlot = serializeRange(toRange('20:45-21:00'));

test('free time up to closing has no limit', () => {
  expect(findLimit('21:00')).toBeNull();
});

test('taken time on the same seat is a limit', () => {
  expect(findLimit('21:00', { seat: { taken: [nextSlot] } })).toBe('stopped_at_taken');
});

test('taken time on another seat is no limit', () => {
  expect(findLimit('21:00', { seat: { id: 'B', taken: [nextSlot] } })).toBeNull();
});

test('the next booking of the same hairdresser is a limit', () => {
  const ownBookings = [booking, { id: 'next', ...nextSlot }];

  expect(findLimit('21:00', { seat: { ownBookings } })).toBe('stopped_at_taken');
});

test('closing time is a limit for a hairdresser', () => {
  expect(findLimit('21:15')).toBe('stopped_at_closing');
});

test('closing time is no limit for staff once the overrun has happened', () => {
  expect(findLimit('21:15', { side: 'salon', now: '21:20' })).toBeNull();
});

test('24 hours is the maximum length', () => {
  expect(findLimit('44:15')).toBe('stopped_at_max_length');
});
