import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { BlockInput, BookingInput } from '@stylist/domain/bookings/schema';
import type { OpeningCalendar } from '@stylist/domain/salons/opening-hours';
import {
  addDays,
  combineDateAndTime,
  getJstDate,
  toInstant,
  type EpochMs,
  type TimeOfDay,
} from '@stylist/domain/time/jst';
import { createSlotRange } from '@stylist/domain/time/slots';

interface SeatTimePlan {
  bookings: BookingInput[];
  blocks: BlockInput[];
}

interface PatternEntry {
  start: TimeOfDay;
  slots: number;
  /** Makes the entry a block instead of a booking. */
  blockNote?: string;
}

const DAY_COUNT = 7;

/** The README's walkthrough books a morning on the first seat. */
const FIRST_SEAT_FREE_UNTIL: TimeOfDay = '12:00';

/** What one seat has taken on one day. Seats and days rotate through the patterns. */
const DAY_PATTERNS: PatternEntry[][] = [
  [{ start: '12:00', slots: 8 }],
  [
    { start: '09:30', slots: 4 },
    { start: '14:15', slots: 10 },
  ],
  [
    { start: '10:45', slots: 6 },
    { start: '23:00', slots: 8 },
  ],
  [{ start: '13:00', slots: 4, blockNote: '設備点検' }],
  [{ start: '17:30', slots: 6 }],
];

/** Plans taken time from today on, skipping whatever is not bookable at `now`. */
export function planSeatTimes(
  calendar: OpeningCalendar,
  seatIds: string[],
  now: EpochMs,
): SeatTimePlan {
  const plan: SeatTimePlan = { bookings: [], blocks: [] };
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = addDays(getJstDate(now), dayIndex);
    for (const [seatIndex, seatId] of seatIds.entries()) {
      const pattern = DAY_PATTERNS[(dayIndex * 2 + seatIndex) % DAY_PATTERNS.length] ?? [];
      for (const { start, slots, blockNote } of pattern) {
        if (seatIndex === 0 && start < FIRST_SEAT_FREE_UNTIL) continue;
        const range = createSlotRange(combineDateAndTime(date, start), slots);
        if (findBookingTimeViolation(calendar, range, now)) continue;

        const seatTime = { seatId, startAt: toInstant(range.start), slots };
        if (blockNote) plan.blocks.push({ ...seatTime, note: blockNote });
        else plan.bookings.push(seatTime);
      }
    }
  }
  return plan;
}
