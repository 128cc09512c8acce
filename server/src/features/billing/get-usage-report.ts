import type { UsageReport } from '@stylist/domain/billing/statement-schema';
import { getDailyWindow } from '@stylist/domain/salons/opening-hours';
import {
  addMonths,
  getJstDate,
  getLastDateOfMonth,
  getStartOfDay,
  getWeekday,
  HOUR_MS,
  listDates,
  roundDownToDay,
  type YearMonth,
} from '@stylist/domain/time/jst';
import { parseRange, type TimeRange } from '@stylist/domain/time/ranges';
import { SLOT_MS } from '@stylist/domain/time/slots';
import { sql } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { getOpeningCalendar } from '../salons/get-salon';
import {
  isCompletedBooking,
  isInBusinessMonths,
  toMonthRange,
  TOTAL_PRICE_YEN,
} from './completed-bookings';
import { listCompletedBookings } from './statements';

const MONTH_COUNT = 12;
const HOURS_PER_DAY = 24;

async function getRevenueByMonth(
  { db, clock }: Deps,
  salonId: string,
  lastMonth: YearMonth,
): Promise<UsageReport['revenueByMonth']> {
  const firstMonth = addMonths(lastMonth, 1 - MONTH_COUNT);
  const rows = await db
    .selectFrom('seatTimes')
    .select([
      sql<string>`to_char(business_date, 'YYYY-MM')`.as('month'),
      TOTAL_PRICE_YEN.as('totalYen'),
    ])
    .where('salonId', '=', salonId)
    .where(isCompletedBooking(clock.now()))
    .where(isInBusinessMonths({ firstMonth, lastMonth }))
    .groupBy('month')
    .execute();
  return Array.from({ length: MONTH_COUNT }, (_row, index) => {
    const month = addMonths(firstMonth, index);
    return rows.find((row) => row.month === month) ?? { month, totalYen: 0 };
  });
}

/** Returns the number of slots in each hour of the week, starting with Sunday 0:00. */
function countSlotsByHourOfWeek(ranges: TimeRange[]): number[] {
  const counts = new Array<number>(7 * HOURS_PER_DAY).fill(0);
  for (const { start, end } of ranges) {
    for (let time = start; time + SLOT_MS <= end; time += SLOT_MS) {
      const index =
        getWeekday(getJstDate(time)) * HOURS_PER_DAY +
        Math.floor((time - roundDownToDay(time)) / HOUR_MS);
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  return counts;
}

async function getSeatUse(
  deps: Deps,
  actor: SalonActor,
  month: YearMonth,
): Promise<UsageReport['seatUse']> {
  const { db, clock } = deps;
  const firstDate = `${month}-01`;
  const lastDate = getLastDateOfMonth(month);
  const calendar = await getOpeningCalendar(db, actor.salonId, {
    start: getStartOfDay(firstDate),
    end: getStartOfDay(lastDate),
  });
  const seats = await db
    .selectFrom('seats')
    .select('id')
    .where((eb) => eb.and({ salonId: actor.salonId, active: true }))
    .execute();
  const bookings = await listCompletedBookings(deps, actor, toMonthRange(month));

  const elapsedWindows = listDates(firstDate, lastDate)
    .flatMap((date) => getDailyWindow(calendar, date) ?? [])
    .map(({ start, end }) => ({ start, end: Math.min(end, clock.now()) }));
  const bookedCounts = countSlotsByHourOfWeek(bookings.map(parseRange));
  return countSlotsByHourOfWeek(elapsedWindows)
    .map((openSlots, index) => ({
      weekday: Math.floor(index / HOURS_PER_DAY),
      hour: index % HOURS_PER_DAY,
      bookedSlots: bookedCounts[index] ?? 0,
      capacitySlots: openSlots * seats.length,
    }))
    .filter(({ bookedSlots, capacitySlots }) => bookedSlots > 0 || capacitySlots > 0);
}

export async function getUsageReport(
  deps: Deps,
  actor: SalonActor,
  month: YearMonth,
): Promise<UsageReport> {
  return {
    revenueByMonth: await getRevenueByMonth(deps, actor.salonId, month),
    seatUse: await getSeatUse(deps, actor, month),
  };
}
