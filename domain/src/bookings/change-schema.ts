import { type } from 'arktype';
import { Side } from '../parties';
import { defineText } from '../validation/text-fields';
import { SlotInstantField } from '../validation/time-fields';
import { ExpectedTerms, SeatTimeInput } from './schema';

export const MEMO_MAX_LENGTH = 500;

/** Omitted fields keep their value. A `version` other than the booking's is refused. */
export const BookingPatch = SeatTimeInput.partial()
  .merge(ExpectedTerms)
  .merge({ 'version?': 'number.integer' });
export type BookingPatch = typeof BookingPatch.infer;

export const MemoInput = type({
  memo: defineText({ maxLength: MEMO_MAX_LENGTH, allowEmpty: true, multiline: true }),
});

export const BookingEvent = type({
  version: 'number.integer',
  kind: "'created' | 'extended' | 'shortened' | 'moved' | 'cancelled'",
  side: Side,
  /** The display name of the staff member who acted, if they have one. */
  staffName: 'string | null',
  seatLabel: 'string',
  startAt: 'string',
  endAt: 'string',
  priceYen: 'number.integer',
  createdAt: 'string',
});
export type BookingEvent = typeof BookingEvent.infer;

/** The same seat and time in one of the following weeks. `booked` means by this hairdresser. */
export const RepeatOption = type({
  startAt: 'string',
  endAt: 'string',
  status: "'free' | 'booked' | 'taken' | 'closed'",
  priceYen: 'number.integer',
  cancelDeadlineAt: 'string',
});
export type RepeatOption = typeof RepeatOption.infer;

/** Books all of `startAts` or none. The expected terms are their total and earliest deadline. */
export const RepeatInput = ExpectedTerms.merge({
  startAts: SlotInstantField.array().atLeastLength(1).atMostLength(10),
});
export type RepeatInput = typeof RepeatInput.infer;

export const SeatWatch = type({
  id: 'string',
  salonId: 'string',
  salonName: 'string',
  seatId: 'string',
  seatLabel: 'string',
  startAt: 'string',
  endAt: 'string',
});
export type SeatWatch = typeof SeatWatch.infer;
