import { getFilterBounds, getGridWindows } from '@stylist/domain/bookings/availability';
import type { Schedule } from '@stylist/domain/bookings/grid-schema';
import { getDayRange } from '@stylist/domain/salons/opening-hours';
import { toInstant, type IsoDate } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { MAX_SLOTS } from '@stylist/domain/time/slots';
import type { NotNull } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { assertOwnSalon } from '../../core/http/access';
import { occupiesRange } from '../bookings/seat-time-filters';
import { selectBookings, toBooking } from '../bookings/select-bookings';
import { selectOpeningCalendar, selectSeats } from '../salons/salon-columns';

export async function getSchedule(
  { db, clock }: Deps,
  actor: SalonActor,
  salonId: string,
  date: IsoDate,
): Promise<Schedule> {
  assertOwnSalon(actor, salonId);
  const { startAt, endAt } = serializeRange(getFilterBounds({ date, slots: MAX_SLOTS }));
  const { calendar, seats } = await db
    .selectFrom('salons')
    .select([selectOpeningCalendar(startAt, endAt).as('calendar'), selectSeats().as('seats')])
    .where('id', '=', salonId)
    .executeTakeFirstOrThrow();
  const day = getDayRange(calendar, date);
  const windows = getGridWindows(calendar, date);
  const gridEnd = Math.max(day.end, ...windows.map((window) => window.end));
  const isInGrid = occupiesRange(toInstant(day.start), toInstant(gridEnd));

  const bookings = await selectBookings(db)
    .where('salonId', '=', salonId)
    .where(isInGrid)
    .orderBy('startAt')
    .execute();
  const blocks = await db
    .selectFrom('seatTimes')
    .select(['id', 'seatId', 'startAt', 'endAt', 'slots', 'note'])
    .where((eb) => eb.and({ salonId, kind: 'block' }))
    .where(isInGrid)
    .orderBy('startAt')
    .$narrowType<{ note: NotNull }>()
    .execute();

  const usedSeatIds = new Set([...bookings, ...blocks].map(({ seatId }) => seatId));
  return {
    date,
    dayEndAt: toInstant(day.end),
    windows: windows.map(serializeRange),
    seats: seats.filter((seat) => seat.active || usedSeatIds.has(seat.id)),
    bookings: bookings.map((row) => toBooking(row, clock.now())),
    blocks,
  };
}
