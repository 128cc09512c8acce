// These filters only save reading the bookings of full salons. They may match a salon that has no
// bookable time, but never reject one that has. Both refer to `salons` in the enclosing query.
import type { Instant, IsoDate } from '@stylist/domain/time/jst';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { occupiesRange, OPEN_AT_MIDNIGHT } from '../bookings/seat-time-filters';
import { selectExceptions } from '../salons/salon-columns';

const ACTIVE_SEAT_IDS = sql`array(select id from seats where salon_id = salons.id and active)`;

export function hasFreeSeat(
  startAt: Expression<Instant>,
  endAt: Expression<Instant>,
): RawBuilder<boolean> {
  return sql`not ${ACTIVE_SEAT_IDS} <@ array(
    select seat_id from seat_times where salon_id = salons.id and ${occupiesRange(startAt, endAt)})`;
}

/** A salon with an exception around `date`, or that is ever open at midnight, always matches. */
export function mayHaveFreeTime(date: Expression<IsoDate>): RawBuilder<boolean> {
  const day = sql<IsoDate>`${date}::date`;
  const dayStart = sql<Instant>`${day}::timestamptz`;
  const dayEnd = sql<Instant>`(${day} + 1)::timestamptz`;
  return sql`(
    exists (
      select from jsonb_to_recordset(salons.hours) as hours(weekday integer, open text, close text)
      where weekday = date_part('dow', ${day}) and not ${ACTIVE_SEAT_IDS} <@ array(
        select seat_id from seat_times
        where salon_id = salons.id and ${occupiesRange(dayStart, dayEnd)}
        group by seat_id
        having range_agg(tstzrange(start_at, end_at))
          @> tstzrange(${day} + least(open, close)::time, ${day} + close::time)))
    or salons.hours @? ${OPEN_AT_MIDNIGHT}
    or ${selectExceptions(dayStart, dayStart)} <> '[]')`;
}
