import { sumAmounts } from '@stylist/domain/billing/rules';
import type {
  MonthlyStatements,
  MonthRange,
  Statement,
} from '@stylist/domain/billing/statement-schema';
import { parsePairId, toPairId } from '@stylist/domain/parties';
import { requireFound } from '@stylist/domain/refusals';
import { getDateParts, type YearMonth } from '@stylist/domain/time/jst';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { selectBookings, type BookingRow } from '../bookings/select-bookings';
import {
  groupBookings,
  isCompletedBooking,
  isInBusinessMonths,
  toBillingLine,
  TOTAL_PRICE_YEN,
} from './completed-bookings';

export function listCompletedBookings(
  { db, clock }: Deps,
  actor: PartyActor,
  months: MonthRange,
): Promise<BookingRow[]> {
  const party = getPartyFilter(actor);
  return selectBookings(db)
    .where(party.column, '=', party.id)
    .where(isCompletedBooking(clock.now()))
    .where(isInBusinessMonths(months))
    .orderBy('startAt')
    .execute();
}

/** `pair` is any booking of the salon and renter; it provides their ids and names. */
function buildStatement(pair: BookingRow, bookings: BookingRow[]): Statement {
  const lines = bookings.map((booking) => ({
    ...toBillingLine(booking),
    invoiceId: booking.invoiceId,
  }));
  return {
    id: toPairId(pair),
    salonName: pair.salonName,
    hairdresserName: pair.hairdresserName,
    lines,
    slots: lines.reduce((total, line) => total + line.slots, 0),
    bookingCount: lines.length,
    totalYen: sumAmounts(lines),
  };
}

export async function getStatement(
  { db, clock }: Deps,
  actor: PartyActor,
  pairId: string,
  month: YearMonth,
): Promise<Statement> {
  const party = getPartyFilter(actor);
  const pairBookings = selectBookings(db)
    .where(party.column, '=', party.id)
    .where((eb) => eb.and(parsePairId(pairId)));
  const pair = await pairBookings.limit(1).executeTakeFirst().then(requireFound);
  const bookings = await pairBookings
    .where(isCompletedBooking(clock.now()))
    .where(isInBusinessMonths({ firstMonth: month, lastMonth: month }))
    .orderBy('startAt')
    .execute();
  return buildStatement(pair, bookings);
}

export async function getMonthlyStatements(
  deps: Deps,
  actor: PartyActor,
  month: YearMonth,
): Promise<MonthlyStatements> {
  const party = getPartyFilter(actor);
  const { year } = getDateParts(month);
  const bookings = await listCompletedBookings(deps, actor, {
    firstMonth: month,
    lastMonth: month,
  });
  const statements = [...groupBookings(bookings, toPairId).values()]
    .map((pairBookings) => buildStatement(pairBookings[0], pairBookings))
    .sort((left, right) => right.totalYen - left.totalYen);
  const { yearTotalYen } = await deps.db
    .selectFrom('seatTimes')
    .select(TOTAL_PRICE_YEN.as('yearTotalYen'))
    .where(party.column, '=', party.id)
    .where(isCompletedBooking(deps.clock.now()))
    .where(isInBusinessMonths({ firstMonth: `${year}-01`, lastMonth: `${year}-12` }))
    .executeTakeFirstOrThrow();
  return {
    statements,
    yearTotalYen,
    totalYen: sumAmounts(statements.flatMap(({ lines }) => lines)),
  };
}
