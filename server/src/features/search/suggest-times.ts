import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { SuggestionQuery, TimeSuggestions } from '@stylist/domain/search/schema';
import { addDays, combineDateAndTime, DAY_MS, getStartOfDay } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import type { HairdresserActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { findBookableTime, findNearestTimes } from './bookable-times';
import { selectCandidates } from './select-candidates';

const DAYS_AHEAD = 7;
const MAX_SALONS = 50;

/** Lists the nearest free times at each contracted salon where the requested time is not bookable. */
export async function suggestTimes(
  { db, clock }: Deps,
  actor: HairdresserActor,
  query: SuggestionQuery,
): Promise<TimeSuggestions[]> {
  const now = clock.now();
  const lastDate = addDays(query.date, DAYS_AHEAD);
  const target = createSlotRange(combineDateAndTime(query.date, query.start), query.slots);
  const bounds = {
    start: getStartOfDay(query.date) - DAY_MS,
    end: getStartOfDay(lastDate) + DAY_MS,
  };

  const candidates = await selectCandidates(db, {
    ...serializeRange(bounds),
    date: lastDate,
    userId: actor.userId,
    contractedOnly: true,
    limit: MAX_SALONS,
  });
  return candidates
    .filter((salon) => !findBookableTime(salon, query, now))
    .map((salon) => ({
      salon,
      times: findNearestTimes(salon, { target, bounds }, now),
      isWatchable:
        salon.occupancy !== null &&
        !findBookingTimeViolation(salon.occupancy.calendar, target, now, 'hairdresser'),
    }))
    .filter(({ times }) => times.length > 0);
}
