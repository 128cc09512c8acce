import type { Page } from '@stylist/domain/api';
import type { Booking, BookingQuery } from '@stylist/domain/bookings/schema';
import type { Parties } from '@stylist/domain/parties';
import { toInstant, type Instant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import { batchQuery } from '../../core/db/batch-query';
import type { Database } from '../../core/db/database';
import { PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';
import type { Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';
import { endsAfter } from './seat-time-filters';
import { selectBookings, toBooking, type BookingRow } from './select-bookings';

type Period = NonNullable<BookingQuery['period']>;
type ListValues = Partial<Parties> & { now: Instant; cursor?: string };

function precompileListQuery(
  period: Period,
): (db: Database, values: ListValues) => Promise<BookingRow[]> {
  return batchQuery(
    { hairdresserId: 'uuid', salonId: 'uuid', now: 'timestamptz', cursor: 'uuid' },
    (db, { hairdresserId, salonId, now, cursor }: Placeholders<ListValues>) => {
      const isUpcoming = sql<boolean>`(status = 'confirmed' and ${endsAfter(now)})`;
      const direction = period === 'upcoming' ? 'asc' : 'desc';
      let query = selectBookings(db, hairdresserId)
        .where((eb) => (period === 'upcoming' ? isUpcoming : eb.not(isUpcoming)))
        .orderBy('startAt', direction)
        .orderBy('id', direction)
        .limit(sql.lit(PAGE_QUERY_LIMIT));
      if (hairdresserId) query = query.where('hairdresserId', '=', hairdresserId);
      if (salonId) query = query.where('salonId', '=', salonId);
      if (cursor) {
        const cursorKey = sql`(select start_at, id from seat_times where id = ${cursor})`;
        query = query.where(sql`(start_at, id)`, direction === 'asc' ? '>' : '<', cursorKey);
      }
      return query;
    },
  );
}

const LIST_QUERIES = {
  upcoming: precompileListQuery('upcoming'),
  past: precompileListQuery('past'),
};

export async function listBookings(
  deps: Deps,
  actor: PartyActor,
  { period = 'upcoming', cursor }: BookingQuery,
): Promise<Page<Booking>> {
  const now = deps.clock.now();
  const party = getPartyFilter(actor);
  const values = { [party.column]: party.id, now: toInstant(now), cursor };
  const rows = await LIST_QUERIES[period](deps.db, values);
  return toPage(rows.map((row) => toBooking(row, now)));
}
