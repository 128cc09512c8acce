import type { Page } from '@stylist/domain/api';
import type { Salon } from '@stylist/domain/salons/schema';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useRuntime } from '../../core/runtime';

/** The salons at which the hairdresser has a contract or an upcoming booking. */
export function useRentedSalons(): ApiQuery<Page<Salon>> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/me/salons'));
}

/** A rented salon starts from its copy in the cached list, so that it also opens offline. */
export function useSalon(salonId: string): ApiQuery<Salon> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    ...api.queryOptions('get', '/salons/{id}', { params: { path: { id: salonId } } }),
    initialData: () =>
      queryClient
        .getQueryData<Page<Salon>>(api.queryOptions('get', '/me/salons').queryKey)
        ?.items.find(({ id }) => id === salonId),
  });
}

/** For a salon at which the hairdresser has booked. False while it loads; the server checks again. */
export function useIsSalonContractEnded(salonId: string): boolean {
  const salons = useRentedSalons().data?.items;
  if (!salons) return false;
  return salons.find(({ id }) => id === salonId)?.application?.status !== 'contracted';
}
