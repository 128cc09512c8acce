// A brute-force model of the booking rules. It deliberately shares no code with the product: time
// is an integer slot index, and every rule is a lookup in a set of such indexes.

export const SLOTS_PER_DAY = 96;
export const SLOT_SECONDS = 15 * 60;

// Slot 0 starts a Sunday. Daylight saving time in the United States begins on day 7.
const ORIGIN_DATE = '2027-03-07';
const ORIGIN_MS = Date.parse(`${ORIGIN_DATE}T00:00:00+09:00`);

/** `open` is a slot of the day, `length` a slot count, and null is closed. */
export type Hours = { open: number; length: number } | null;

/** Indexed by weekday. */
export type Week = Hours[];

type Occupant = 'booking' | 'block';

export interface Span {
  seatIndex: number;
  start: number;
  slots: number;
}

export function listIndexes(first: number, count: number) {
  return Array.from({ length: count }, (_value, index) => first + index);
}

export function formatInstant(seconds: number) {
  return new Date(ORIGIN_MS + seconds * 1000).toISOString();
}

export function parseSlot(instant: string) {
  return (Date.parse(instant) - ORIGIN_MS) / 1000 / SLOT_SECONDS;
}

export function formatDay(day: number) {
  return new Date(Date.parse(ORIGIN_DATE) + day * 86_400_000).toISOString().slice(0, 10);
}

/** Slot 96 is `24:00`, and later slots are times of the next day. */
export function formatSlot(slot: number) {
  const minutes = (slot > SLOTS_PER_DAY ? slot - SLOTS_PER_DAY : slot) * 15;
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => `${part}`.padStart(2, '0'))
    .join(':');
}

export function formatHours(hours: Hours) {
  return hours && { open: formatSlot(hours.open), close: formatSlot(hours.open + hours.length) };
}

export function createCalendarModel(initialWeek: Week) {
  let week = initialWeek;
  const exceptions = new Map<number, Hours>();

  function listSlots(day: number, hours: Hours | undefined) {
    return hours ? listIndexes(day * SLOTS_PER_DAY + hours.open, hours.length) : [];
  }

  function listSlotsOpenedOn(day: number) {
    return listSlots(day, exceptions.has(day) ? exceptions.get(day) : week[day % 7]);
  }

  /** Returns the day whose hours contain `slot`, or undefined if the salon is closed then. */
  function findOpeningDay(slot: number) {
    const day = Math.floor(slot / SLOTS_PER_DAY);
    return [day - 1, day].find((candidate) => listSlotsOpenedOn(candidate).includes(slot));
  }

  return {
    listSlotsOpenedOn,
    findOpeningDay,
    setWeek(newWeek: Week) {
      week = newWeek;
    },
    /** Returns the expected outcome. Hours that overlap those of an adjacent day are refused. */
    setException(day: number, hours: Hours) {
      const adjacentSlots = [day - 1, day + 1].flatMap(listSlotsOpenedOn);
      if (listSlots(day, hours).some((slot) => adjacentSlots.includes(slot))) {
        return 'validation_failed';
      }
      exceptions.set(day, hours);
      return 'success';
    },
  };
}

export type CalendarModel = ReturnType<typeof createCalendarModel>;

export function createSalonModel(
  { listSlotsOpenedOn }: CalendarModel,
  isSeatActive: boolean[],
  nowSeconds: number,
) {
  const today = Math.floor(nowSeconds / SLOT_SECONDS / SLOTS_PER_DAY);
  const takenSlots = isSeatActive.map(() => new Map<number, Occupant>());
  const openSlots = new Set(listIndexes(0, today + 65).flatMap(listSlotsOpenedOn));

  function listOccupants({ seatIndex, start, slots }: Span) {
    return listIndexes(start, slots).flatMap((slot) => takenSlots[seatIndex].get(slot) ?? []);
  }

  function predictBookingOutcome(span: Span) {
    const { seatIndex, start, slots } = span;
    if (!isSeatActive[seatIndex]) return 'seat_inactive';
    if (start * SLOT_SECONDS < nowSeconds + 15 * 60) return 'start_too_soon';
    if (Math.floor(start / SLOTS_PER_DAY) > today + 60) return 'start_too_far';
    if (listIndexes(start, slots).some((slot) => !openSlots.has(slot))) {
      return 'outside_opening_hours';
    }
    return listOccupants(span).length > 0 ? 'slot_taken' : 'success';
  }

  return {
    predictBookingOutcome,
    predictBlockOutcome(span: Span) {
      const occupants = listOccupants(span);
      if (occupants.includes('booking')) return 'conflicting_bookings';
      return occupants.includes('block') ? 'slot_taken' : 'success';
    },
    markTaken({ seatIndex, start, slots }: Span, occupant: Occupant) {
      for (const slot of listIndexes(start, slots)) takenSlots[seatIndex].set(slot, occupant);
    },
    /** Lists, by start and then seat, the spans that start on `day` or in its overnight hours. */
    listBookableSpans(day: number, slots: number): Span[] {
      const calendarSlots = listIndexes(day * SLOTS_PER_DAY, SLOTS_PER_DAY);
      return [...new Set([...calendarSlots, ...listSlotsOpenedOn(day)])]
        .flatMap((start) =>
          isSeatActive.map((_isActive, seatIndex) => ({ seatIndex, start, slots })),
        )
        .filter((span) => predictBookingOutcome(span) === 'success');
    },
  };
}
