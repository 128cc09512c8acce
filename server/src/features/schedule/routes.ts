import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import { GridQuery, Schedule } from '@stylist/domain/bookings/grid-schema';
import { Block, BlockInput, Booking, SeatPatch } from '@stylist/domain/bookings/schema';
import { DateRangeInput, ExceptionInput } from '@stylist/domain/salons/exception-schema';
import { Salon, SalonPatch, Seat } from '@stylist/domain/salons/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { createBlock } from './create-block';
import { getSchedule } from './get-schedule';
import { listBookingsOutsideHours } from './list-bookings-outside-hours';
import { removeBlock } from './remove-block';
import { removeExceptions, setExceptions } from './set-exceptions';
import { updateSalon } from './update-salon';
import { updateSeat } from './update-seat';

export const scheduleRoutes: Route[] = [
  defineRoute({
    method: 'PATCH',
    path: '/salons/:id',
    summary: 'Change a salon',
    access: 'salon',
    params: IdParams,
    body: SalonPatch,
    response: Salon,
    handle: ({ deps, actor, params, body }) => updateSalon(deps, actor, params.id, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/salons/:id/schedule',
    summary: 'Get the bookings and blocks of a date',
    access: 'salon',
    params: IdParams,
    query: GridQuery,
    response: Schedule,
    handle: ({ deps, actor, params, query }) => getSchedule(deps, actor, params.id, query.date),
  }),
  defineRoute({
    method: 'GET',
    path: '/salons/:id/bookings-outside-hours',
    summary: 'List the upcoming bookings that lie outside the current opening hours',
    access: 'salon',
    params: IdParams,
    response: definePage(Booking),
    handle: ({ deps, actor, params }) =>
      listBookingsOutsideHours(deps, actor, params.id).then(toSinglePage),
  }),
  defineRoute({
    method: 'PUT',
    path: '/salons/:id/exceptions',
    summary: 'Close the salon, or set other hours, on a range of dates',
    access: 'salon',
    params: IdParams,
    body: ExceptionInput,
    handle: ({ deps, actor, params, body }) => setExceptions(deps, actor, params.id, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/salons/:id/exceptions',
    summary: 'Restore the weekly hours on a range of dates',
    access: 'salon',
    params: IdParams,
    query: DateRangeInput,
    handle: ({ deps, actor, params, query }) => removeExceptions(deps, actor, params.id, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/blocks',
    summary: 'Block time on a seat',
    access: 'salon',
    body: BlockInput,
    idempotent: true,
    status: 201,
    response: Block,
    handle: ({ deps, actor, body, idempotencyKey }) =>
      createBlock(deps, actor, body, idempotencyKey),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Remove a block',
    access: 'salon',
    params: IdParams,
    handle: ({ deps, actor, params }) => removeBlock(deps, actor, params.id),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/seats/:id',
    summary: 'Rename, deactivate or reactivate a seat',
    access: 'salon',
    params: IdParams,
    body: SeatPatch,
    response: Seat,
    handle: ({ deps, actor, params, body }) => updateSeat(deps, actor, params.id, body),
  }),
];
