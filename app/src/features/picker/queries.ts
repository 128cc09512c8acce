import type { Availability } from '@stylist/domain/bookings/grid-schema';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import type { IsoDate } from '@stylist/domain/time/jst';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useAvailability(salonId: string, date: IsoDate): ApiQuery<Availability> {
  const { api } = useRuntime();
  const params = { path: { id: salonId }, query: { date } };
  return useQuery(api.queryOptions('get', '/salons/{id}/availability', { params }));
}

export function useCreateBooking(): ApiMutation<BookingInput, Booking> {
  return useApiMutation(['bookings'], (api, body, headers) =>
    api.POST('/bookings', { body, headers }),
  );
}
