// An in-memory model of every write to seat time. It shares no code with the product.
import type { Operation, Terms } from './booking-operations';
import {
  createCalendarModel,
  listIndexes,
  SLOT_SECONDS,
  SLOTS_PER_DAY,
  type Span,
  type Week,
} from './salon-model';

type OperationOf<Kind> = Extract<Operation, { kind: Kind }>;

interface ModelBooking extends Span, Terms {
  renterIndex: number;
  businessDay: number;
  isCutoffWaived: boolean;
  isCancelled: boolean;
  seriesIndex?: number;
}

const getEnd = ({ start, slots }: Span) => start + slots;
const getDay = (slot: number) => Math.floor(slot / SLOTS_PER_DAY);

export function overlapsSpan(left: Span, right: Span) {
  return (
    left.seatIndex === right.seatIndex && left.start < getEnd(right) && right.start < getEnd(left)
  );
}

export function getDeadlineSeconds({ start, isCutoffWaived, cancelCutoffHours }: ModelBooking) {
  return start * SLOT_SECONDS - (isCutoffWaived ? 0 : cancelCutoffHours * 3600);
}

/** Each operation returns its refusal code, or applies its change and returns `success`. */
export function createBookingModel(initial: { week: Week; terms: Terms; nowSeconds: number }) {
  let { terms, nowSeconds } = initial;
  const calendar = createCalendarModel(initial.week);
  const bookings: ModelBooking[] = [];
  const blocks: Span[] = [];

  const listConfirmed = () => bookings.filter(({ isCancelled }) => !isCancelled);
  const countDaysAhead = (slot: number) => getDay(slot) - getDay(nowSeconds / SLOT_SECONDS);
  const isTooSoon = (slot: number) => slot * SLOT_SECONDS < nowSeconds + 15 * 60;
  const hasStarted = (span: Span) => span.start * SLOT_SECONDS <= nowSeconds;
  const hasEnded = (span: Span) => getEnd(span) * SLOT_SECONDS <= nowSeconds;
  const isPastDeadline = (booking: ModelBooking) => nowSeconds > getDeadlineSeconds(booking);
  const getBusinessDay = (slot: number) => calendar.findOpeningDay(slot) ?? getDay(slot);

  function findSlotRefusal(span: Span, isStaff: boolean, ignored?: ModelBooking) {
    const isClosed = listIndexes(span.start, span.slots)
      .filter((slot) => !isStaff || slot * SLOT_SECONDS >= nowSeconds)
      .some((slot) => calendar.findOpeningDay(slot) === undefined);
    if (isClosed) return 'outside_opening_hours';
    const occupants = [...listConfirmed(), ...blocks].filter((occupant) => occupant !== ignored);
    return occupants.some((occupant) => overlapsSpan(occupant, span)) ? 'slot_taken' : null;
  }

  function findSpanRefusal(span: Span, isStaff: boolean, ignored?: ModelBooking) {
    if (!isStaff && isTooSoon(span.start)) return 'start_too_soon';
    if (countDaysAhead(span.start) > 60) return 'start_too_far';
    return findSlotRefusal(span, isStaff, ignored);
  }

  function addBookings(spans: Span[], renterIndex: number, isStaff: boolean, seriesIndex?: number) {
    const refusal = spans.map((span) => findSpanRefusal(span, isStaff)).find(Boolean);
    if (refusal) return refusal;
    const fields = { ...terms, renterIndex, seriesIndex, isCutoffWaived: isStaff };
    for (const span of spans) {
      const businessDay = getBusinessDay(span.start);
      bookings.push({ ...span, ...fields, businessDay, isCancelled: false });
    }
    return 'success';
  }

  function findChangeRefusal(booking: ModelBooking, span: Span, isStaff: boolean) {
    const isSameSeat = span.seatIndex === booking.seatIndex;
    if (isSameSeat && span.start === booking.start && span.slots > booking.slots) {
      const added = { ...span, start: getEnd(booking), slots: span.slots - booking.slots };
      return !isStaff && hasEnded(booking) ? 'booking_ended' : findSlotRefusal(added, isStaff);
    }
    if (!isStaff && isPastDeadline(booking)) return 'cancel_deadline_passed';
    const isSubset = isSameSeat && span.start >= booking.start && getEnd(span) <= getEnd(booking);
    if (!isSubset) return findSpanRefusal(span, isStaff, booking);
    return countDaysAhead(span.start) > 60 ? 'start_too_far' : null;
  }

  function changeBooking({ bookingIndex, span, isStaff }: OperationOf<'change'>) {
    const booking = bookings[bookingIndex];
    if (booking.isCancelled) return 'booking_already_cancelled';
    const keepsSeatAndStart = span.seatIndex === booking.seatIndex && span.start === booking.start;
    if (keepsSeatAndStart && span.slots === booking.slots) return 'success';
    const refusal = findChangeRefusal(booking, span, isStaff);
    if (refusal) return refusal;

    const onlyEndsEarlier = keepsSeatAndStart && span.slots < booking.slots;
    if (isStaff || !onlyEndsEarlier) booking.isCutoffWaived = isStaff;
    const businessDay = getBusinessDay(span.start);
    if (span.start !== booking.start && businessDay !== booking.businessDay) {
      Object.assign(booking, terms, { businessDay });
    }
    Object.assign(booking, span);
    return 'success';
  }

  function repeatBooking({ bookingIndex, starts }: OperationOf<'repeat'>) {
    const booking = bookings[bookingIndex];
    if (starts.some((start) => isTooSoon(start) || countDaysAhead(start) > 60))
      return 'validation_failed';
    const { seatIndex, slots, renterIndex, seriesIndex = bookingIndex } = booking;
    const spans = starts.map((start) => ({ seatIndex, start, slots }));
    const outcome = addBookings(spans, renterIndex, false, seriesIndex);
    if (outcome === 'success') booking.seriesIndex = seriesIndex;
    return outcome;
  }

  function cancelBooking({ bookingIndex, isStaff, includeLaterRepeats }: OperationOf<'cancel'>) {
    const { isCancelled, seriesIndex = -1, start } = bookings[bookingIndex];
    if (isCancelled) return 'booking_already_cancelled';
    const laterRepeats = listConfirmed().filter(
      (other) => other.seriesIndex === seriesIndex && other.start > start && !hasStarted(other),
    );
    const targets = [bookings[bookingIndex], ...(includeLaterRepeats ? laterRepeats : [])];
    if (!isStaff && targets.some(isPastDeadline)) return 'cancel_deadline_passed';
    for (const target of targets) target.isCancelled = true;
    return 'success';
  }

  function addBlock({ span, cancelConflicts }: OperationOf<'block'>) {
    const conflicts = listConfirmed().filter((booking) => overlapsSpan(booking, span));
    if (conflicts.length > 0 && !cancelConflicts) return 'conflicting_bookings';
    if (blocks.some((block) => overlapsSpan(block, span))) return 'slot_taken';
    for (const conflict of conflicts) conflict.isCancelled = true;
    blocks.push(span);
    return 'success';
  }

  function setException({ day, hours, cancelConflicts }: OperationOf<'set_exception'>) {
    const isOnDay = ({ businessDay, start, slots }: ModelBooking) =>
      businessDay === day ||
      calendar.listSlotsOpenedOn(day).some((slot) => slot >= start && slot < start + slots);
    const upcoming = listConfirmed().filter((booking) => !hasEnded(booking));
    const conflicts = hours ? [] : upcoming.filter(isOnDay);
    if (conflicts.length > 0 && !cancelConflicts) return 'conflicting_bookings';
    for (const conflict of conflicts) conflict.isCancelled = true;
    return calendar.setException(day, hours);
  }

  function applyOperation(operation: Operation) {
    if (operation.kind === 'book')
      return addBookings([operation.span], operation.renterIndex, operation.isStaff);
    if (operation.kind === 'change') return changeBooking(operation);
    if (operation.kind === 'repeat') return repeatBooking(operation);
    if (operation.kind === 'cancel') return cancelBooking(operation);
    if (operation.kind === 'block') return addBlock(operation);
    if (operation.kind === 'set_exception') return setException(operation);
    if (operation.kind === 'set_hours') calendar.setWeek(Array(7).fill(operation.hours));
    if (operation.kind === 'set_terms') terms = operation.terms;
    if (operation.kind === 'advance_clock') nowSeconds += operation.seconds;
    return 'success';
  }

  return { bookings, applyOperation };
}
