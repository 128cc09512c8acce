import { definePage, IdParams } from '@stylist/domain/api';
import { Availability, GridQuery } from '@stylist/domain/bookings/grid-schema';
import { Booking, BookingInput, BookingQuery, CancelInput } from '@stylist/domain/bookings/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { cancelBooking } from './cancel-booking';
import { createBooking } from './create-booking';
import { getAvailability } from './get-availability';
import { listBookings } from './list-bookings';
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
    summary: 'Book a seat',
    access: 'hairdresser',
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
