import type { Page } from '@stylist/domain/api';
import type { Booking, SeatPatch } from '@stylist/domain/bookings/schema';
import type { Salon, SalonInput, SalonPatch, Seat, SeatInput } from '@stylist/domain/salons/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useCreateSalon(): ApiMutation<SalonInput, Salon> {
  return useApiMutation(['account'], (api, body, headers) =>
    api.POST('/salons', { body, headers }),
  );
}

export function useUpdateSalon(salonId: string): ApiMutation<SalonPatch, Salon> {
  const params = { path: { id: salonId } };
  return useApiMutation(['salon'], (api, body) => api.PATCH('/salons/{id}', { params, body }));
}

export function useAddSeat(salonId: string): ApiMutation<SeatInput, Seat> {
  const params = { path: { id: salonId } };
  return useApiMutation(['salon'], (api, body, headers) =>
    api.POST('/salons/{id}/seats', { params, body, headers }),
  );
}

export function useUpdateSeat(seatId: string): ApiMutation<SeatPatch, Seat> {
  const params = { path: { id: seatId } };
  return useApiMutation(['salon', 'bookings'], (api, body) =>
    api.PATCH('/seats/{id}', { params, body }),
  );
}

export function useBookingsOutsideHours(salonId: string): ApiQuery<Page<Booking>> {
  const { api } = useRuntime();
  const params = { path: { id: salonId } };
  return useQuery(api.queryOptions('get', '/salons/{id}/bookings-outside-hours', { params }));
}
