import { type } from 'arktype';
import { Seat } from '../salons/schema';
import { IsoDateField } from '../validation/time-fields';
import { Block, Booking } from './schema';

export const GridQuery = type({ date: IsoDateField });

const InstantRange = type({ startAt: 'string', endAt: 'string' });

const GridDay = type({
  date: 'string',
  /** Midnight, or the closing time if that is later. Starts from here on belong to the next date. */
  dayEndAt: 'string',
  windows: InstantRange.array(),
});

/** One day of a salon as a hairdresser sees it. */
export const Availability = GridDay.merge({
  pricePerSlotYen: 'number.integer',
  cancelCutoffHours: 'number.integer',
  seats: type({
    id: 'string',
    label: 'string',
    /** Blocks and other people's bookings, merged so that they cannot be told apart. */
    taken: InstantRange.array(),
    ownBookings: InstantRange.merge({ id: 'string' }).array(),
  }).array(),
});
export type Availability = typeof Availability.infer;

/** One day of a salon as its staff see it. */
export const Schedule = GridDay.merge({
  /** Active seats, and deactivated seats that have a booking or block on this day. */
  seats: Seat.array(),
  bookings: Booking.array(),
  blocks: Block.array(),
});
export type Schedule = typeof Schedule.infer;
