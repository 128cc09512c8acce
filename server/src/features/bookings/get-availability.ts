import { getFilterBounds, getGridWindows } from '@stylist/domain/bookings/availability';
import type { Availability } from '@stylist/domain/bookings/grid-schema';
import { requireFound } from '@stylist/domain/refusals';
import { getDayRange } from '@stylist/domain/salons/opening-hours';
import { toInstant, type IsoDate } from '@stylist/domain/time/jst';
import { mergeRanges, serializeRange, type InstantRange } from '@stylist/domain/time/ranges';
import { MAX_SLOTS } from '@stylist/domain/time/slots';
import type { Actor } from '../../core/actor';
import { batchQuery } from '../../core/db/batch-query';
import type { Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';
import { selectOpeningCalendar, selectSeats } from '../salons/salon-columns';
import { limitToOpeningDay } from './seat-time-filters';
import { selectTakenTimes } from './taken-times';

const selectSalonDay = batchQuery(
  { salonId: 'uuid', date: 'date', startAt: 'timestamptz', endAt: 'timestamptz' },
  (
    db,
    {
      salonId,
      date,
      startAt,
      endAt,
    }: Placeholders<InstantRange & { salonId: string; date: IsoDate }>,
  ) =>
    db
      .selectFrom('salons')
      .select([
        'pricePerSlotYen',
        'cancelCutoffHours',
        selectOpeningCalendar(startAt, endAt).as('calendar'),
        selectSeats().as('seats'),
        selectTakenTimes(startAt, limitToOpeningDay(date, endAt)).as('takenTimes'),
      ])
      .where('id', '=', salonId),
);

export async function getAvailability(
  deps: Deps,
  actor: Actor,
  salonId: string,
  date: IsoDate,
): Promise<Availability> {
  const bounds = serializeRange(getFilterBounds({ date, slots: MAX_SLOTS }));
  const [row] = await selectSalonDay(deps.db, { salonId, date, ...bounds });
  const { calendar, seats, takenTimes, pricePerSlotYen, cancelCutoffHours } = requireFound(row);

  return {
    date,
    dayEndAt: toInstant(getDayRange(calendar, date).end),
    windows: getGridWindows(calendar, date).map(serializeRange),
    pricePerSlotYen,
    cancelCutoffHours,
    seats: seats
      .filter((seat) => seat.active)
      .map(({ id, label }) => {
        const onSeat = takenTimes.filter(({ seatId }) => seatId === id);
        const own = onSeat.filter(({ hairdresserId }) => hairdresserId === actor.userId);
        const others = onSeat.filter(({ hairdresserId }) => hairdresserId !== actor.userId);
        return {
          id,
          label,
          ownBookings: own.map((booking) => ({ id: booking.id, ...serializeRange(booking) })),
          taken: mergeRanges(others).map(serializeRange),
        };
      }),
  };
}
