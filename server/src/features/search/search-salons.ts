import type { Page } from '@stylist/domain/api';
import { getFilterBounds, isInsideBookingWindow } from '@stylist/domain/bookings/availability';
import type { SalonSearchQuery, SalonSearchResult } from '@stylist/domain/search/schema';
import { serializeRange } from '@stylist/domain/time/ranges';
import type { Actor } from '../../core/actor';
import { PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';
import type { Deps } from '../../core/deps';
import { findBookableTime } from './bookable-times';
import { selectCandidates } from './select-candidates';

const MAX_BATCH_SIZE = 400;

/** Reads candidates in batches of doubling size until a page of them matches the time filter. */
export async function searchSalons(
  deps: Deps,
  actor: Actor,
  query: SalonSearchQuery,
): Promise<Page<SalonSearchResult>> {
  const { prefecture, city, date, start, slots = 1 } = query;
  const now = deps.clock.now();
  const timeFilter = date === undefined ? null : { date, start, slots };
  if (timeFilter && !isInsideBookingWindow(timeFilter, now)) return toPage([]);

  const filter = {
    userId: actor.userId,
    prefecture,
    ...(city?.endsWith('区') ? { ward: city } : { municipality: city }),
    ...(timeFilter && { date, ...serializeRange(getFilterBounds(timeFilter)) }),
    ...(query.contracted === 'true' && { contractedOnly: true as const }),
    ...(start ? { requireFreeSeat: true as const } : { requireFreeTime: true as const }),
  };

  const results: SalonSearchResult[] = [];
  let { cursor } = query;
  // Some candidates are closed at the requested time, so a timed search reads more than a page.
  let limit = timeFilter ? Math.ceil(PAGE_QUERY_LIMIT * 1.3) : PAGE_QUERY_LIMIT;
  while (results.length < PAGE_QUERY_LIMIT) {
    const candidates = await selectCandidates(deps.db, { ...filter, cursor, limit });
    for (const candidate of candidates) {
      const bookableTime = timeFilter && findBookableTime(candidate, timeFilter, now);
      if (!timeFilter || bookableTime) results.push({ bookableTime, ...candidate });
    }
    if (candidates.length < limit) break;
    cursor = candidates.at(-1)?.id;
    limit = Math.min(limit * 2, MAX_BATCH_SIZE);
  }
  return toPage(results);
}
