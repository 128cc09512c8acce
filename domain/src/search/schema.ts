import { type } from 'arktype';
import { PageQuery } from '../api';
import { Prefecture } from '../directory/prefectures';
import { City, SalonListing } from '../salons/schema';
import { rejectField } from '../validation/field-errors';
import { IsoDateField, SlotCount, StartTimeField } from '../validation/time-fields';

export const SalonSearchQuery = PageQuery.merge({
  'prefecture?': Prefecture,
  'city?': City,
  'date?': IsoDateField,
  'start?': StartTimeField,
  'slots?': type('string.integer.parse').to(SlotCount),
}).pipe((query, traversal) =>
  query.date === undefined && (query.start !== undefined || query.slots !== undefined)
    ? rejectField(traversal, { code: 'required', detail: 'start and slots need a date' }, ['date'])
    : query,
);
export type SalonSearchQuery = typeof SalonSearchQuery.infer;

/** A free time on one seat, with everything that is needed to confirm it as a booking. */
export const BookableTime = type({
  seatId: 'string',
  seatLabel: 'string',
  startAt: 'string',
  endAt: 'string',
  slots: 'number.integer',
  priceYen: 'number.integer',
  cancelDeadlineAt: 'string',
});
export type BookableTime = typeof BookableTime.infer;

export const SalonSearchResult = SalonListing.merge({
  /** The earliest time that matches the query; null if the query has no `date`. */
  bookableTime: BookableTime.or('null'),
});
export type SalonSearchResult = typeof SalonSearchResult.infer;
