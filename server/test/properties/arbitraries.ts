import fc from 'fast-check';
import { SLOT_SECONDS, SLOTS_PER_DAY, type Week } from './salon-model';

// Uniform values would rarely touch each other, so most are drawn at or beside a few boundaries.
const slotOfDay = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(0, 1, 7, 8, 36, 40, 72, 92, 94, 95) },
  { weight: 1, arbitrary: fc.nat(SLOTS_PER_DAY - 1) },
);

const slotCount = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(1, 2, 4, 8, 32, 96) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: SLOTS_PER_DAY }) },
);

export const dailyHours = fc.oneof(
  fc.constant({ open: 0, length: SLOTS_PER_DAY }),
  fc.constantFrom(null, { open: 36, length: 48 }, { open: 72, length: 32 }),
  fc.record({ open: slotOfDay, length: fc.integer({ min: 1, max: SLOTS_PER_DAY - 1 }) }),
);

/** Shortens hours that would run into those of the next day, so that the two touch. */
function removeOverlaps(week: Week): Week {
  return week.map((hours, weekday) => {
    const nextOpen = SLOTS_PER_DAY + (week[(weekday + 1) % 7]?.open ?? SLOTS_PER_DAY);
    return hours && { open: hours.open, length: Math.min(hours.length, nextOpen - hours.open) };
  });
}

const week = fc.oneof(
  { weight: 3, arbitrary: fc.array(dailyHours, { minLength: 7, maxLength: 7 }) },
  { weight: 1, arbitrary: dailyHours.map((hours): Week => Array(7).fill(hours)) },
);

const write = fc.record({
  kind: fc.constantFrom('booking', 'booking', 'block', 'cancelled_booking'),
  seatIndex: fc.nat(1),
  dayOffset: fc.constantFrom(0, 0, 0, -1, 1),
  slot: slotOfDay,
  slots: slotCount,
});

const exception = fc.record({ dayOffset: fc.integer({ min: -2, max: 2 }), hours: dailyHours });

/** A salon, a time, exceptions and writes around one inspected `day`, and searches on that day. */
export const scenarioArbitrary = fc
  .record({
    week: week.map(removeOverlaps),
    isSeatActive: fc.constantFrom([true, true], [true, true], [true, false], [false, true]),
    today: fc.integer({ min: 3, max: 9 }),
    nowSlot: slotOfDay,
    nowOffsetSeconds: fc.constantFrom(0, 1, SLOT_SECONDS - 1),
    daysAhead: fc.constantFrom(0, 0, 1, 1, 2, 59, 60, 60, 61, -1),
    exceptions: fc.array(exception, { maxLength: 4 }),
    writes: fc.array(write, { maxLength: 14, size: 'max' }),
    searches: fc.array(fc.record({ slot: slotOfDay, slots: slotCount }), {
      minLength: 4,
      maxLength: 4,
    }),
  })
  .map(({ today, nowSlot, nowOffsetSeconds, daysAhead, ...scenario }) => ({
    ...scenario,
    nowSeconds: (today * SLOTS_PER_DAY + nowSlot) * SLOT_SECONDS + nowOffsetSeconds,
    day: today + daysAhead,
  }));

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
