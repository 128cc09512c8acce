import type { Schedule } from '@stylist/domain/bookings/grid-schema';
import type { Block, BlockInput } from '@stylist/domain/bookings/schema';
import type { IsoDate } from '@stylist/domain/time/jst';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useSchedule(salonId: string, date: IsoDate): ApiQuery<Schedule> {
  const { api } = useRuntime();
  const params = { path: { id: salonId }, query: { date } };
  return useQuery(api.queryOptions('get', '/salons/{id}/schedule', { params }));
}

export function useCreateBlock(): ApiMutation<BlockInput, Block> {
  return useApiMutation(['bookings'], (api, body, headers) =>
    api.POST('/blocks', { body, headers }),
  );
}

export function useRemoveBlock(): ApiMutation<string, unknown> {
  return useApiMutation(['bookings'], (api, id) =>
    api.DELETE('/blocks/{id}', { params: { path: { id } } }),
  );
}
