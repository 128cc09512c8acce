import type { Page } from '@stylist/domain/api';
import type { RepeatInput, RepeatOption } from '@stylist/domain/bookings/change-schema';
import type { Booking } from '@stylist/domain/bookings/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useRepeatOptions(bookingId: string): ApiQuery<Page<RepeatOption>> {
  const { api } = useRuntime();
  const params = { path: { id: bookingId } };
  return useQuery(api.queryOptions('get', '/bookings/{id}/repeats', { params }));
}

export function useRepeatBooking(
  bookingId: string,
): ApiMutation<RepeatInput & { expectedPriceYen: number }, Page<Booking>> {
  const params = { path: { id: bookingId } };
  return useApiMutation(['bookings'], (api, body, headers) =>
    api.POST('/bookings/{id}/repeats', { params, body, headers }),
  );
}
