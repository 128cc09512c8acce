import type { Instant } from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { occupiesRange } from './seat-time-filters';

/** A confirmed booking, or a block if `hairdresserId` is null. */
export interface TakenTime extends TimeRange {
  id: string;
  seatId: string;
  hairdresserId: string | null;
}

/** Selects what occupies the seats of the enclosing query's salon during `[startAt, endAt)`. */
export function selectTakenTimes(
  startAt: Instant | Expression<Instant>,
  endAt: Instant | Expression<Instant>,
): RawBuilder<TakenTime[]> {
  return sql`(
    select coalesce(json_agg(taken), '[]')
    from (
      select id, seat_id, hairdresser_id,
        (date_part('epoch', start_at) * 1000)::bigint as start,
        (date_part('epoch', end_at) * 1000)::bigint as end
      from seat_times
      where salon_id = salons.id and ${occupiesRange(startAt, endAt)}
      order by start_at
    ) as taken)`;
}
