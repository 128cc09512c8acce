import { definePage, IdParams, toSinglePage } from '@stylist/domain/api';
import { Salon, SalonInput, Seat, SeatInput } from '@stylist/domain/salons/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { addSeat } from './add-seat';
import { createSalon } from './create-salon';
import { getSalon, listRentedSalons } from './get-salon';

export const salonRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/salons',
    summary: 'Create a salon and become its owner',
    access: 'staff',
    body: SalonInput,
    idempotent: true,
    status: 201,
    response: Salon,
    handle: ({ deps, actor, body, idempotencyKey }) =>
      createSalon(deps, actor, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/salons/:id',
    summary: 'Get a salon',
    access: 'user',
    params: IdParams,
    response: Salon,
    handle: ({ deps, actor, params }) => getSalon(deps.db, actor, params.id, deps.clock.now()),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/salons',
    summary: 'List the salons with a signed contract or an upcoming booking',
    access: 'hairdresser',
    response: definePage(Salon),
    handle: ({ deps, actor }) =>
      listRentedSalons(deps.db, actor, deps.clock.now()).then(toSinglePage),
  }),
  defineRoute({
    method: 'POST',
    path: '/salons/:id/seats',
    summary: 'Add a seat',
    access: 'salon',
    params: IdParams,
    body: SeatInput,
    idempotent: true,
    status: 201,
    response: Seat,
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      addSeat(deps, actor, params.id, body, idempotencyKey),
  }),
];
