import { type } from 'arktype';
import { PageQuery } from '../api';
import { Prefecture } from '../directory/prefectures';
import { City, SalonListing } from '../salons/schema';
import { rejectField } from '../validation/field-errors';
import { IsoDateField, SlotCount, StartTimeField } from '../validation/time-fields';

const SlotCountParameter = type('string.integer.parse').to(SlotCount);

export const SalonSearchQuery = PageQuery.merge({
  'prefecture?': Prefecture,
  'city?': City,
  'date?': IsoDateField,
  'start?': StartTimeField,
  'slots?': SlotCountParameter,
  /** `true` lists only the salons with a signed contract, paused ones included. */
  'contracted?': "'true' | 'false'",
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

export const SuggestionQuery = type({
  date: IsoDateField,
  start: StartTimeField,
  slots: SlotCountParameter,
});
export type SuggestionQuery = typeof SuggestionQuery.infer;

export const TimeSuggestions = type({
  salon: SalonListing,
  times: BookableTime.array(),
  /** Whether the requested time is open and inside the booking window, so only a seat is missing. */
  isWatchable: 'boolean',
});
export type TimeSuggestions = typeof TimeSuggestions.infer;
