import { combineDateAndTime, DAY_MS, toInstant } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { buildPickerDay } from '../../src/features/picker/picker-day';

export const GRID_DATE = '2027-01-08';

/** Returns a time on `GRID_DATE`. Hours from 24 on are on the next date. */
export function toTime(timeOfDay: string) {
  return combineDateAndTime(GRID_DATE, timeOfDay);
}

/** Parses `10:00-11:15`. */
export function toRange(text: string) {
  return { start: toTime(text.slice(0, 5)), end: toTime(text.slice(6)) };
}

function toInstantRange(text: string) {
  return serializeRange(toRange(text));
}

/** Builds a hairdresser's day with the seats `A` and `B`. `taken` applies to seat `A`. */
export function buildDay({
  windows = ['09:00-21:00'],
  taken = [] as string[],
  now = toTime('00:00') - DAY_MS,
} = {}) {
  const availability = {
    date: GRID_DATE,
    dayEndAt: toInstant(toTime('24:00')),
    windows: windows.map(toInstantRange),
    pricePerSlotYen: 500,
    cancelCutoffHours: 24,
    seats: [
      { id: 'A', label: 'A', taken: taken.map(toInstantRange), ownBookings: [] },
      { id: 'B', label: 'B', taken: [], ownBookings: [] },
    ],
  };
  return buildPickerDay(availability, now, { taken: 'Taken', ownBooking: 'Your booking' });
}
