import type { CalendarFeed } from '@stylist/domain/calendar/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useCalendarFeed(): ApiQuery<CalendarFeed> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/me/calendar-feed'));
}

/** Turns the feed on, or replaces its address. */
export function useCreateFeedAddress(): ApiMutation<void, CalendarFeed> {
  return useApiMutation(['account'], (api) => api.POST('/me/calendar-feed'));
}

export function useDisableFeed(): ApiMutation<void, CalendarFeed> {
  return useApiMutation(['account'], (api) => api.DELETE('/me/calendar-feed'));
}
