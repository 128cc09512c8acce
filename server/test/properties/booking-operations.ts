import fc from 'fast-check';
import { dailyHours } from './arbitraries';
import { SLOT_SECONDS, SLOTS_PER_DAY, type Hours, type Span } from './salon-model';

export const FIRST_DAY = 3;

export interface Terms {
  pricePerSlotYen: number;
  cancelCutoffHours: number;
}

/** `bookingIndex` counts bookings in order of creation. */
export type Operation =
  | { kind: 'book'; renterIndex: number; isStaff: boolean; span: Span }
  | { kind: 'change'; bookingIndex: number; isStaff: boolean; span: Span }
  | { kind: 'repeat'; bookingIndex: number; starts: number[] }
  | { kind: 'cancel'; bookingIndex: number; isStaff: boolean; includeLaterRepeats: boolean }
  | { kind: 'block'; span: Span; cancelConflicts: boolean }
  | { kind: 'set_exception'; day: number; hours: Hours; cancelConflicts: boolean }
  | { kind: 'set_hours'; hours: Hours }
  | { kind: 'set_terms'; terms: Terms }
  | { kind: 'advance_clock'; seconds: number };

const WEIGHTS = {
  book: 7,
  extend: 4,
  shorten: 2,
  delay_start: 2,
  move: 6,
  repeat: 3,
  cancel: 3,
  block: 2,
  set_exception: 2,
  set_hours: 1,
  set_terms: 3,
  advance_clock: 2,
};

export const COMMAND_KINDS = Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[];

/** Random arguments for any operation. Times cluster, mostly at midnight, so that they collide. */
export const commandArbitrary = fc.noBias(
  fc.record({
    kind: fc.oneof(
      ...COMMAND_KINDS.map((kind) => ({ weight: WEIGHTS[kind], arbitrary: fc.constant(kind) })),
    ),
    bookingSelector: fc.nat(1000),
    renterIndex: fc.nat(1),
    isStaff: fc.constantFrom(false, false, false, true),
    cancelsOthers: fc.boolean(),
    seatIndex: fc.nat(1),
    dayOffset: fc.constantFrom(0, 0, 1, 1, 1, 2, 8, 53, 60),
    slot: fc.constantFrom(0, 2, 40, 42, 76, 80, 92, 94, 95, 96),
    slots: fc.integer({ min: 1, max: 6 }),
    exceptionHours: dailyHours,
    weeklyHours: fc.constantFrom(
      { open: 0, length: 96 },
      { open: 36, length: 48 },
      { open: 40, length: 64 },
    ),
    terms: fc.record({
      pricePerSlotYen: fc.integer({ min: 100, max: 2000 }),
      cancelCutoffHours: fc.constantFrom(0, 2, 24, 48),
    }),
    seconds: fc.constantFrom(1, SLOT_SECONDS, 4 * SLOT_SECONDS, 48 * SLOT_SECONDS),
  }),
);

export type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Binds `command` to one of `bookings`. It becomes `book` if it needs a booking and none exists. */
export function toOperation(command: Command, bookings: Span[]): Operation {
  const { kind, renterIndex, isStaff, seatIndex, slots, cancelsOthers } = command;
  const day = FIRST_DAY + command.dayOffset;
  const span = { seatIndex, start: day * SLOTS_PER_DAY + command.slot, slots };
  if (kind === 'block') return { kind, span, cancelConflicts: cancelsOthers };
  if (kind === 'set_exception') {
    return { kind, day, hours: command.exceptionHours, cancelConflicts: cancelsOthers };
  }
  if (kind === 'set_hours') return { kind, hours: command.weeklyHours };
  if (kind === 'set_terms') return { kind, terms: command.terms };
  if (kind === 'advance_clock') return { kind, seconds: command.seconds };
  if (kind === 'book' || bookings.length === 0) return { kind: 'book', renterIndex, isStaff, span };

  const bookingIndex = command.bookingSelector % bookings.length;
  const booking = bookings[bookingIndex];
  if (kind === 'cancel') return { kind, bookingIndex, isStaff, includeLaterRepeats: cancelsOthers };
  if (kind === 'repeat') {
    const weeks = slots > 3 ? [1, 2] : [slots];
    return {
      kind,
      bookingIndex,
      starts: weeks.map((week) => booking.start + week * 7 * SLOTS_PER_DAY),
    };
  }

  const current = { seatIndex: booking.seatIndex, start: booking.start };
  const remainingSlots = Math.max(1, booking.slots - slots);
  const targets = {
    move: span,
    extend: { ...current, slots: booking.slots + slots },
    shorten: { ...current, slots: remainingSlots },
    delay_start: {
      ...current,
      start: booking.start + booking.slots - remainingSlots,
      slots: remainingSlots,
    },
  };
  return { kind: 'change', bookingIndex, isStaff, span: targets[kind] };
}
