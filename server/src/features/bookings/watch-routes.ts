import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import { SeatWatch } from '@stylist/domain/bookings/change-schema';
import { SeatTimeInput } from '@stylist/domain/bookings/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { createSeatWatch, listSeatWatches, removeSeatWatch } from './seat-watches';

export const seatWatchRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/seat-watches',
    summary: 'List the taken times that the hairdresser is waiting for',
    access: 'hairdresser',
    response: definePage(SeatWatch),
    handle: ({ deps, actor }) =>
      listSeatWatches(deps.db, actor, deps.clock.now()).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/seat-watches',
    summary: 'Ask to be notified when taken time becomes free',
    access: 'hairdresser',
    body: SeatTimeInput,
    status: 201,
    response: SeatWatch,
    handle: ({ deps, actor, body }) => createSeatWatch(deps, actor, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/seat-watches/:id',
    summary: 'Stop waiting for a time',
    access: 'hairdresser',
    params: IdParams,
    handle: ({ deps, actor, params }) => removeSeatWatch(deps, actor, params.id),
  }),
];
