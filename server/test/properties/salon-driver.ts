import { getFreeRanges } from '@stylist/domain/bookings/availability';
import type { Availability } from '@stylist/domain/bookings/grid-schema';
import { getAllowedStartRange } from '@stylist/domain/bookings/rules';
import { toInstant } from '@stylist/domain/time/jst';
import { parseRange } from '@stylist/domain/time/ranges';
import { SLOT_MS } from '@stylist/domain/time/slots';
import { requireSuccess } from '../support/api-client';
import type { TestSalon, TestUser } from '../support/builders';
import { updateSalon } from '../support/rental-fixtures';
import type { TestServer } from '../support/test-server';
import type { Scenario } from './arbitraries';
import {
  formatDay,
  formatHours,
  parseSlot,
  formatInstant,
  SLOT_SECONDS,
  formatSlot,
  type Hours,
  type Span,
} from './salon-model';

/** Operates the server's only salon through HTTP, in the units of the model. */
export function createSalonDriver(server: TestServer, salon: TestSalon, renter: TestUser) {
  function toBody({ seatIndex, start, slots }: Span) {
    return {
      seatId: salon.seatIds[seatIndex],
      startAt: formatInstant(start * SLOT_SECONDS),
      slots,
    };
  }

  function toSpan({ seatId, startAt, slots }: ReturnType<typeof toBody>): Span {
    return { seatIndex: salon.seatIds.indexOf(seatId), start: parseSlot(startAt), slots };
  }

  return {
    toBody,
    toSpan,

    async resetSalon({
      week,
      isSeatActive,
      nowSeconds,
    }: Pick<Scenario, 'week' | 'isSeatActive' | 'nowSeconds'>) {
      server.clock.setTime(formatInstant(nowSeconds));
      await server.pool.query(
        'delete from booking_events; delete from seat_times; delete from salon_exceptions',
      );
      const hours = week.flatMap((entry, weekday) =>
        entry ? { weekday, ...formatHours(entry) } : [],
      );
      await updateSalon(salon, { hours });
      for (const [index, active] of isSeatActive.entries()) {
        await requireSuccess(salon.staff.patch(`/seats/${salon.seatIds[index]}`, { active }));
      }
    },

    requestException: (day: number, hours: Hours, fields = {}) =>
      salon.staff.put(`/salons/${salon.id}/exceptions`, {
        firstDate: formatDay(day),
        lastDate: formatDay(day),
        hours: formatHours(hours),
        ...fields,
      }),
    requestBooking: (span: Span) => renter.post('/bookings', toBody(span)),
    requestBlock: (span: Span) => salon.staff.post('/blocks', toBody(span)),
    cancelBooking: (id: string) =>
      requireSuccess(salon.staff.post(`/bookings/${id}/cancel`, { reason: '点検' })),

    /** Lists, by start and then seat, the spans that a client derives from the grid of `day`. */
    async listGridSpans(day: number, slots: number) {
      const grid: Availability = await requireSuccess(
        renter.get(`/salons/${salon.id}/availability?date=${formatDay(day)}`),
      );
      const now = server.clock.now();
      const startLimit = Math.min(Date.parse(grid.dayEndAt), getAllowedStartRange(now).end);
      const spans: Span[] = [];
      for (const seat of grid.seats) {
        const taken = [...seat.taken, ...seat.ownBookings].map(parseRange);
        for (const range of getFreeRanges(grid.windows.map(parseRange), taken, now)) {
          const lastStart = Math.min(range.end - slots * SLOT_MS, startLimit - SLOT_MS);
          for (let start = range.start; start <= lastStart; start += SLOT_MS) {
            spans.push(toSpan({ seatId: seat.id, startAt: toInstant(start), slots }));
          }
        }
      }
      return spans.sort(
        (left, right) => left.start - right.start || left.seatIndex - right.seatIndex,
      );
    },

    /** Returns the span that the search proposes, or undefined if it omits the salon. */
    async searchSpan(day: number, slots: number, slotOfDay?: number) {
      const query = new URLSearchParams({ date: formatDay(day), slots: String(slots) });
      if (slotOfDay !== undefined) query.set('start', formatSlot(slotOfDay));
      const { items } = await requireSuccess(renter.get(`/salons?${query}`));
      return items.length > 0 ? toSpan(items[0].bookableTime) : undefined;
    },
  };
}
