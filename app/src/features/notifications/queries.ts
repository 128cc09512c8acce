import type {
  Badges,
  DeviceInput,
  Notification,
  NotificationReadInput,
} from '@stylist/domain/notifications/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(['/notifications'], (api, cursor) =>
    api.GET('/notifications', { params: { query: { cursor } } }),
  );
}

export function useBadges(): ApiQuery<Badges> {
  return useQuery(useRuntime().api.queryOptions('get', '/me/badges'));
}

export function useMarkNotificationRead(): ApiMutation<
  NotificationReadInput & { id: string },
  unknown
> {
  return useApiMutation(['notifications'], (api, { id, ...body }) =>
    api.POST('/notifications/{id}/read', { params: { path: { id } }, body }),
  );
}

export function useRegisterDevice(): ApiMutation<DeviceInput, unknown> {
  return useApiMutation([], (api, body) => api.PUT('/me/device', { body }));
}
