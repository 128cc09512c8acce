import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import {
  BookingEvent,
  BookingPatch,
  MemoInput,
  RepeatInput,
  RepeatOption,
} from '@stylist/domain/bookings/change-schema';
import { Availability, GridQuery } from '@stylist/domain/bookings/grid-schema';
import { Booking, BookingInput, BookingQuery, CancelInput } from '@stylist/domain/bookings/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { listBookingEvents } from './booking-history';
import { cancelBooking } from './cancel-booking';
import { changeBooking } from './change-booking';
import { createBooking } from './create-booking';
import { getAvailability } from './get-availability';
import { listBookings } from './list-bookings';
import { previewRepeats, repeatBooking } from './repeat-booking';
import { saveMemo } from './save-memo';
import { getBooking } from './select-bookings';

export const bookingRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/salons/:id/availability',
    summary: 'Get the open and taken time of each seat on a date',
    access: 'user',
    params: IdParams,
    query: GridQuery,
    response: Availability,
    handle: ({ deps, actor, params, query }) => getAvailability(deps, actor, params.id, query.date),
  }),
  defineRoute({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a seat, or as staff, enter a booking for a renter',
    access: 'party',
    body: BookingInput,
    idempotent: true,
    status: 201,
    response: Booking,
    handle: ({ deps, actor, body, idempotencyKey }) =>
      createBooking(deps, actor, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/bookings',
    summary: 'List upcoming or past bookings',
    access: 'party',
    query: BookingQuery,
    response: definePage(Booking),
    handle: ({ deps, actor, query }) => listBookings(deps, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking',
    access: 'party',
    params: IdParams,
    response: Booking,
    handle: ({ deps, actor, params }) => getBooking(deps.db, actor, params.id, deps.clock.now()),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/bookings/:id',
    summary: 'Extend, shorten or move a booking',
    access: 'party',
    params: IdParams,
    body: BookingPatch,
    idempotent: true,
    response: Booking,
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      changeBooking(deps, actor, params.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/bookings/:id/history',
    summary: 'List who changed a booking and when, oldest first',
    access: 'party',
    params: IdParams,
    response: definePage(BookingEvent),
    handle: ({ deps, actor, params }) =>
      listBookingEvents(deps, actor, params.id).then(toSinglePage),
  }),
  defineRoute({
    method: 'PUT',
    path: '/bookings/:id/memo',
    summary: 'Save the private memo of a booking',
    access: 'hairdresser',
    params: IdParams,
    body: MemoInput,
    response: Booking,
    handle: ({ deps, actor, params, body }) => saveMemo(deps, actor, params.id, body.memo),
  }),
  defineRoute({
    method: 'GET',
    path: '/bookings/:id/repeats',
    summary: 'Preview the same seat and time in the following weeks',
    access: 'hairdresser',
    params: IdParams,
    response: definePage(RepeatOption),
    handle: ({ deps, actor, params }) => previewRepeats(deps, actor, params.id).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/bookings/:id/repeats',
    summary: 'Book the same seat and time in some of the following weeks',
    access: 'hairdresser',
    params: IdParams,
    body: RepeatInput,
    idempotent: true,
    status: 201,
    response: definePage(Booking),
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      repeatBooking(deps, actor, params.id, body, idempotencyKey).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking',
    access: 'party',
    params: IdParams,
    body: CancelInput,
    response: Booking,
    handle: ({ deps, actor, params, body }) => cancelBooking(deps, actor, params.id, body),
  }),
];
