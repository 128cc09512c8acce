import { sumAmounts } from '@stylist/domain/billing/rules';
import type {
  MonthlyStatements,
  MonthRange,
  Statement,
} from '@stylist/domain/billing/statement-schema';
import { parsePairId } from '@stylist/domain/parties';
import { requireFound } from '@stylist/domain/refusals';
import { getDateParts, type YearMonth } from '@stylist/domain/time/jst';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { DB } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';
import { selectBookings, type BookingRow } from '../bookings/select-bookings';
import {
  isCompletedBooking,
  isInBusinessMonths,
  listBillingRows,
  toBillingLine,
  toMonthRange,
  TOTAL_PRICE_YEN,
  type BillingRow,
} from './completed-bookings';

function selectCompletedBookings(
  { db, clock }: Deps,
  actor: PartyActor,
  months: MonthRange,
): SelectQueryBuilder<DB, 'seatTimes', BookingRow> {
  const party = getPartyFilter(actor);
  return selectBookings(db)
    .where(party.column, '=', party.id)
    .where(isCompletedBooking(clock.now()))
    .where(isInBusinessMonths(months));
}

export function listCompletedBookings(
  deps: Deps,
  actor: PartyActor,
  months: MonthRange,
): Promise<BillingRow[]> {
  return listBillingRows(deps.db, selectCompletedBookings(deps, actor, months));
}

export async function getStatement(
  deps: Deps,
  actor: PartyActor,
  pairId: string,
  month: YearMonth,
): Promise<Statement> {
  const party = getPartyFilter(actor);
  const parties = parsePairId(pairId);
  // Any booking of the pair provides the names, also for a month without one.
  const { salonName, hairdresserName } = await selectBookings(deps.db)
    .where(party.column, '=', party.id)
    .where((eb) => eb.and(parties))
    .limit(1)
    .executeTakeFirst()
    .then(requireFound);
  const bookings = await selectCompletedBookings(deps, actor, toMonthRange(month))
    .where((eb) => eb.and(parties))
    .orderBy('startAt')
    .execute();

  const lines = bookings.map((booking) => ({
    ...toBillingLine(booking),
    invoiceId: booking.invoiceId,
  }));
  return {
    id: pairId,
    salonName,
    hairdresserName,
    lines,
    slots: lines.reduce((total, line) => total + line.slots, 0),
    bookingCount: lines.length,
    totalYen: sumAmounts(lines),
  };
}

export async function getMonthlyStatements(
  deps: Deps,
  actor: PartyActor,
  month: YearMonth,
): Promise<MonthlyStatements> {
  const statements = await deps.db
    .selectFrom(selectCompletedBookings(deps, actor, toMonthRange(month)).as('bookings'))
    .select(({ fn }) => [
      sql<string>`salon_id || ':' || hairdresser_id`.as('id'),
      fn.min('salonName').as('salonName'),
      fn.min('hairdresserName').as('hairdresserName'),
      fn.countAll<number>().as('bookingCount'),
      fn.sum<number>('slots').as('slots'),
      TOTAL_PRICE_YEN.as('totalYen'),
    ])
    .groupBy(['salonId', 'hairdresserId'])
    .orderBy('totalYen', 'desc')
    .orderBy(({ fn }) => fn.min('startAt'))
    .execute();

  const { year } = getDateParts(month);
  const monthsOfYear = { firstMonth: `${year}-01`, lastMonth: `${year}-12` };
  const { yearTotalYen } = await selectCompletedBookings(deps, actor, monthsOfYear)
    .clearSelect()
    .select(TOTAL_PRICE_YEN.as('yearTotalYen'))
    .executeTakeFirstOrThrow();

  const totalYen = statements.reduce((total, statement) => total + statement.totalYen, 0);
  return { statements, totalYen, yearTotalYen };
}
