import { sumAmounts } from '@stylist/domain/billing/rules';
import type {
  MonthlyStatements,
  MonthRange,
  Statement,
} from '@stylist/domain/billing/statement-schema';
import { toPairId } from '@stylist/domain/parties';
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

async function buildStatements(
  deps: Deps,
  actor: PartyActor,
  month: YearMonth,
): Promise<Statement[]> {
  const bookings = await listCompletedBookings(deps, actor, {
    firstMonth: month,
    lastMonth: month,
  });
  return [...groupBookings(bookings, toPairId)].map(([id, pairBookings]) => {
    const [{ salonName, hairdresserName }] = pairBookings;
    const lines = pairBookings.map((booking) => ({
      ...toBillingLine(booking),
      invoiceId: booking.invoiceId,
    }));
    const slots = lines.reduce((total, line) => total + line.slots, 0);
    return {
      id,
      salonName,
      hairdresserName,
      lines,
      slots,
      bookingCount: lines.length,
      totalYen: sumAmounts(lines),
    };
  });
}

export async function getStatement(
  deps: Deps,
  actor: PartyActor,
  pairId: string,
  month: YearMonth,
): Promise<Statement> {
  const statements = await buildStatements(deps, actor, month);
  return requireFound(statements.find(({ id }) => id === pairId));
}

export async function getMonthlyStatements(
  deps: Deps,
  actor: PartyActor,
  month: YearMonth,
): Promise<MonthlyStatements> {
  const party = getPartyFilter(actor);
  const { year } = getDateParts(month);
  const statements = await buildStatements(deps, actor, month);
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
