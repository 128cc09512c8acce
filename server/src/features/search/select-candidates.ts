import type { Prefecture } from '@stylist/domain/directory/prefectures';
import type { OpeningCalendar } from '@stylist/domain/salons/opening-hours';
import type { SalonListing, Seat } from '@stylist/domain/salons/schema';
import type { Instant, IsoDate } from '@stylist/domain/time/jst';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { followsCursor } from '../../core/db/pagination';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { limitToOpeningDay } from '../bookings/seat-time-filters';
import { selectTakenTimes, type TakenTime } from '../bookings/taken-times';
import {
  IS_SALON_LISTED,
  SALON_SUMMARY_COLUMNS,
  selectOpenApplication,
  selectOpeningCalendar,
  selectSeats,
} from '../salons/salon-columns';
import { hasFreeSeat, mayHaveFreeTime } from './vacancy-filters';

export interface SalonOccupancy {
  calendar: OpeningCalendar;
  cancelCutoffHours: number;
  seats: Seat[];
  takenTimes: TakenTime[];
}

export interface Candidate extends SalonListing {
  /** Null unless the filter has a date. */
  occupancy: SalonOccupancy | null;
}

interface CandidateFilter {
  userId: string;
  limit: number;
  cursor?: string;
  prefecture?: Prefecture;
  municipality?: string;
  ward?: string;
  /** `date`, `startAt` and `endAt` are given together, and bound the taken times that are read. */
  date?: IsoDate;
  startAt?: Instant;
  endAt?: Instant;
  /** Skips salons that have no seat free from `startAt` to `endAt`. */
  requireFreeSeat?: true;
  /** Skips most salons that are closed or fully booked on `date`. */
  requireFreeTime?: true;
  contractedOnly?: true;
}

/** A paused salon matches, because its renters can still book. */
function isContractedWith(userId: Expression<string>): RawBuilder<boolean> {
  return sql`salons.suspended_at is null and salons.id = any(array(
    select salon_id from contracts where hairdresser_id = ${userId} and status = 'signed'))`;
}

/** Selects salons in listing order. Whether a time is bookable is left to the domain rules. */
export const selectCandidates = precompileQuery<CandidateFilter, Candidate>(
  (db, filter: Placeholders<CandidateFilter>) => {
    const { date, startAt, endAt, cursor } = filter;
    const occupancy: RawBuilder<SalonOccupancy | null> =
      date && startAt && endAt
        ? jsonBuildObject({
            calendar: selectOpeningCalendar(startAt, endAt),
            cancelCutoffHours: sql<number>`salons.cancel_cutoff_hours`,
            seats: selectSeats(),
            takenTimes: selectTakenTimes(startAt, limitToOpeningDay(date, endAt)),
          })
        : sql`null`;

    let query = db
      .selectFrom('salons')
      .select(SALON_SUMMARY_COLUMNS)
      .select([selectOpenApplication(filter.userId).as('application'), occupancy.as('occupancy')])
      .where(filter.contractedOnly ? isContractedWith(filter.userId) : IS_SALON_LISTED)
      .orderBy('sortOrder')
      .limit(filter.limit);
    if (filter.prefecture) query = query.where('prefecture', '=', filter.prefecture);
    if (filter.municipality) query = query.where('municipality', '=', filter.municipality);
    if (filter.ward) query = query.where('city', '=', filter.ward);
    if (filter.requireFreeSeat && startAt && endAt)
      query = query.where(hasFreeSeat(startAt, endAt));
    if (filter.requireFreeTime && date) query = query.where(mayHaveFreeTime(date));
    if (cursor) query = query.where(followsCursor('salons', cursor, 'asc'));
    return query;
  },
);
