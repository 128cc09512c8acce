import type { Schedule } from '@stylist/domain/bookings/grid-schema';
import type { Booking, BookingQuery, CancelInput } from '@stylist/domain/bookings/schema';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { findListedItem, usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';

export type BookingPeriod = NonNullable<BookingQuery['period']>;

export function useBookings(period: BookingPeriod): PagedQuery<Booking> {
  return usePagedQuery(['/bookings', { period }], (api, cursor) =>
    api.GET('/bookings', { params: { query: { period, cursor } } }),
  );
}

function findScheduledBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<Schedule>({ queryKey: ['get', '/salons/{id}/schedule'] })
    .flatMap(([, schedule]) => schedule?.bookings ?? [])
    .find(({ id }) => id === bookingId);
}

/** Starts from the copy in a cached list or schedule, so that it opens at once, also offline. */
export function useBooking(bookingId: string): ApiQuery<Booking> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    ...api.queryOptions('get', '/bookings/{id}', { params: { path: { id: bookingId } } }),
    initialData: () =>
      findListedItem<Booking>(queryClient, '/bookings', bookingId) ??
      findScheduledBooking(queryClient, bookingId),
  });
}

export function useCancelBooking(bookingId: string): ApiMutation<CancelInput, Booking> {
  return useApiMutation(['bookings'], (api, body) =>
    api.POST('/bookings/{id}/cancel', { params: { path: { id: bookingId } }, body }),
  );
}

export function useSaveMemo(bookingId: string): ApiMutation<string, Booking> {
  return useApiMutation(['bookings'], (api, memo) =>
    api.PUT('/bookings/{id}/memo', { params: { path: { id: bookingId } }, body: { memo } }),
  );
}
