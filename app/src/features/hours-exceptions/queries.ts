import type { DateRangeInput, ExceptionInput } from '@stylist/domain/salons/exception-schema';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';

export function useSetExceptions(salonId: string): ApiMutation<ExceptionInput, unknown> {
  return useApiMutation(['salon', 'bookings'], (api, body) =>
    api.PUT('/salons/{id}/exceptions', { params: { path: { id: salonId } }, body }),
  );
}

export function useRemoveExceptions(salonId: string): ApiMutation<DateRangeInput, unknown> {
  return useApiMutation(['salon'], (api, { firstDate, lastDate }) =>
    api.DELETE('/salons/{id}/exceptions', {
      params: { path: { id: salonId }, query: { firstDate, lastDate } },
    }),
  );
}
