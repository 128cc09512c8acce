import type { Topic } from '@stylist/domain/realtime/topics';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { GetPath } from '../api/create-api';

/** The queries that become outdated when something under each topic changes. */
const PATHS_BY_TOPIC: Record<Topic, GetPath[]> = {
  account: ['/me', '/me/sessions', '/me/calendar-feed', '/me/deletion-preview', '/team'],
  profile: ['/me', '/me/profile'],
  salon: [
    '/me/salons',
    '/time-suggestions',
    '/bookings/{id}/repeats',
    '/salons',
    '/salons/{id}',
    '/salons/{id}/availability',
    '/salons/{id}/schedule',
    '/salons/{id}/bookings-outside-hours',
  ],
  applications: [
    '/roster',
    '/me/salons',
    '/me/badges',
    '/applications',
    '/applications/{id}',
    '/interviews/{id}',
    '/contracts/{id}',
    '/salons',
    '/salons/{id}',
  ],
  bookings: [
    '/statements',
    '/statements/{id}',
    '/usage-report',
    '/invoice-drafts',
    '/roster',
    '/bookings/{id}/history',
    '/bookings/{id}/repeats',
    '/seat-watches',
    '/time-suggestions',
    '/me/salons',
    '/bookings',
    '/bookings/{id}',
    '/salons',
    '/salons/{id}/availability',
    '/salons/{id}/schedule',
    '/salons/{id}/bookings-outside-hours',
  ],
  billing: [
    '/billing-details',
    '/invoice-drafts',
    '/invoices',
    '/invoices/{id}',
    '/statements/{id}',
    '/bookings/{id}',
    '/roster',
  ],
  availability: [
    '/time-suggestions',
    '/bookings/{id}/repeats',
    '/salons',
    '/salons/{id}/availability',
  ],
  threads: ['/blocked-contacts', '/threads', '/threads/{id}', '/me/badges'],
  notifications: ['/notifications', '/me/badges'],
};

/** Refetches the matching queries, and resolves when they reflect every change before this call. */
export async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // TanStack Query does not restart a first load, whose response may predate the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  const paths = new Set<unknown>(topics.flatMap((topic) => PATHS_BY_TOPIC[topic]));
  // Every query key is `[method, path, parameters]`.
  return invalidateQueries(queryClient, ({ queryKey }) => paths.has(queryKey[1]));
}
