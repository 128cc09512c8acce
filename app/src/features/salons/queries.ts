import type { Salon } from '@stylist/domain/salons/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useRuntime } from '../../core/runtime';

export function useSalon(salonId: string): ApiQuery<Salon> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/salons/{id}', { params: { path: { id: salonId } } }));
}
