import { type } from 'arktype';
import { Id, PageQuery } from '../api';
import { SeatInput } from '../salons/schema';
import { defineText } from '../validation/text-fields';
import { SlotCount, SlotInstantField } from '../validation/time-fields';

export const BookingStatus = type(
  "'confirmed' | 'cancelled_by_hairdresser' | 'cancelled_by_salon' | 'completed'",
);
export type BookingStatus = typeof BookingStatus.infer;

export const SeatTimeInput = type({ seatId: Id, startAt: SlotInstantField, slots: SlotCount });
export type SeatTimeInput = typeof SeatTimeInput.infer;

/** The terms that the user saw before confirming. */
export const ExpectedTerms = type({
  /** A different current total is refused. */
  'expectedPriceYen?': 'number.integer >= 0',
  /** An earlier current deadline is refused. */
  'expectedCancelDeadlineAt?': SlotInstantField,
});
export type ExpectedTerms = typeof ExpectedTerms.infer;

/** Staff name the renter in `hairdresserId`. A hairdresser always books for themselves. */
export const BookingInput = SeatTimeInput.merge(ExpectedTerms).merge({ 'hairdresserId?': Id });
export type BookingInput = typeof BookingInput.infer;

const CancelReason = defineText({ maxLength: 500, multiline: true });

export const CancelInput = type({
  /** Required from staff. */
  'reason?': CancelReason,
  /** Also cancels the later bookings of the same weekly series. */
  'includeLaterRepeats?': 'boolean',
  'version?': 'number.integer',
});
export type CancelInput = typeof CancelInput.infer;

/**
 * The answer to a `conflicting_bookings` refusal. Listing the ids guarantees that a booking made
 * after staff saw the list is never cancelled unseen.
 */
export const ConflictCancellation = type({
  bookingIds: Id.array().atMostLength(5000),
  reason: CancelReason,
});
export type ConflictCancellation = typeof ConflictCancellation.infer;

export const BlockInput = SeatTimeInput.merge({
  'note?': defineText({ maxLength: 100, allowEmpty: true }),
  'cancelBookings?': ConflictCancellation,
});
export type BlockInput = typeof BlockInput.infer;

export const SeatPatch = SeatInput.partial().merge({
  'active?': 'boolean',
  'cancelBookings?': ConflictCancellation,
});
export type SeatPatch = typeof SeatPatch.infer;

/** `upcoming`, the default, is confirmed and not ended. `past` is completed or cancelled. */
export const BookingQuery = PageQuery.merge({ 'period?': "'upcoming' | 'past'" });
export type BookingQuery = typeof BookingQuery.infer;

const SeatTime = type({
  id: 'string',
  seatId: 'string',
  startAt: 'string',
  endAt: 'string',
  slots: 'number.integer',
});

export const Booking = SeatTime.merge({
  salonId: 'string',
  hairdresserId: 'string',
  status: BookingStatus,
  pricePerSlotYen: 'number.integer',
  priceYen: 'number.integer',
  businessDate: 'string',
  cancelCutoffHours: 'number.integer',
  /** Whether the deadline is the start, because staff entered or changed the booking. */
  isCutoffWaived: 'boolean',
  cancelDeadlineAt: 'string',
  staffAddedSlots: 'number.integer',
  /** Incremented by every change of seat, time or status. */
  version: 'number.integer',
  seriesId: 'string | null',
  /** While it is set, the booking cannot be changed or cancelled. */
  invoiceId: 'string | null',
  /** Always null for staff. */
  memo: 'string | null',
  cancelReason: 'string | null',
  salonName: 'string',
  seatLabel: 'string',
  hairdresserName: 'string',
});
export type Booking = typeof Booking.infer;

export const Block = SeatTime.merge({ note: 'string' });
export type Block = typeof Block.infer;
