import type { Instant, IsoDate } from '@stylist/domain/time/jst';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { InstantOperand } from '../../core/db/expressions';
import { selectOpeningCalendar } from '../salons/salon-columns';

/**
 * Matches rows of `seat_times` that end after `instant`. No row is longer than 24 hours, so the
 * redundant bound on `start_at` lets a btree skip all earlier history.
 */
export function endsAfter(instant: InstantOperand): RawBuilder<boolean> {
  return sql`(seat_times.end_at > ${instant}
    and seat_times.start_at > ${instant}::timestamptz - interval '24 hours')`;
}

/** Matches the confirmed bookings and the blocks that overlap `[startAt, endAt)`. */
export function occupiesRange(startAt: InstantOperand, endAt: InstantOperand): RawBuilder<boolean> {
  return sql`(seat_times.status = 'confirmed'
    and seat_times.start_at < ${endAt} and ${endsAfter(startAt)})`;
}

/** A JSON path that matches opening hours which end at or after midnight. */
export const OPEN_AT_MIDNIGHT = sql.lit('$.** ? (@.close < @.open || @.close == "24:00")');

/**
 * Lowers `endAt` to the end of `date` unless the enclosing query's salon is ever open at
 * midnight. This only saves reading later rows, which cannot affect a daytime salon's day.
 */
export function limitToOpeningDay(
  date: Expression<IsoDate>,
  endAt: Expression<Instant>,
): RawBuilder<Instant> {
  const calendar = selectOpeningCalendar(sql`${date}::date`, endAt);
  return sql`case
    when ${calendar} @? ${OPEN_AT_MIDNIGHT}
      then ${endAt}::timestamptz
    else least(${endAt}::timestamptz, (${date}::date + 1)::timestamptz)
  end`;
}
