import type { Page } from '@stylist/domain/api';
import type { BookingEvent } from '@stylist/domain/bookings/change-schema';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '../../core/api/errors';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

interface BookingChangeRequest {
  /** The version of the booking that `mutation` changes. */
  original: Booking;
  mutation: ApiMutation<BookingInput, Booking>;
}

/**
 * `original` ignores refetches, so that a retry after a lost response repeats the request instead
 * of extending twice. It follows `latest` only once the server has refused it as outdated.
 */
export function useBookingChange(latest: Booking): BookingChangeRequest {
  const [original, setOriginal] = useState(latest);
  const mutation = useApiMutation(['bookings'], (api, input: BookingInput, headers) =>
    api.PATCH('/bookings/{id}', {
      params: { path: { id: original.id } },
      body: { ...input, version: original.version },
      headers,
    }),
  );
  if (original !== latest && isRefusal(mutation.error, 'booking_changed')) setOriginal(latest);
  return { original, mutation };
}

export function useBookingHistory(bookingId: string): ApiQuery<Page<BookingEvent>> {
  const { api } = useRuntime();
  const params = { path: { id: bookingId } };
  return useQuery(api.queryOptions('get', '/bookings/{id}/history', { params }));
}
