import type { Booking } from '@stylist/domain/bookings/schema';
import { requireSuccess } from '../support/api-client';
import { createRenter, createSalon } from '../support/builders';
import { updateSalon } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import type { TestServer } from '../support/test-server';
import { FIRST_DAY, type Operation } from './booking-operations';
import { createSalonDriver } from './salon-driver';
import {
  formatHours,
  formatInstant,
  listIndexes,
  SLOT_SECONDS,
  SLOTS_PER_DAY,
} from './salon-model';

export const CONFLICT_REASON = '臨時休業';

/** Open 24 hours, at 09:00 on the first day. */
export const INITIAL_STATE = {
  week: listIndexes(0, 7).map(() => ({ open: 0, length: SLOTS_PER_DAY })),
  isSeatActive: [true, true] as const,
  terms: { pricePerSlotYen: 500, cancelCutoffHours: 24 },
  nowSeconds: (FIRST_DAY * SLOTS_PER_DAY + 36) * SLOT_SECONDS,
};

/** Creates a salon with two renters, and sends operations on their behalf through HTTP. */
export async function createBookingDriver(server: TestServer) {
  const salon = await createSalon(server);
  const renters = [await createRenter(server, salon), await createRenter(server, salon)];
  const salonDriver = createSalonDriver(server, salon, renters[0]);
  const { toBody, toSpan, requestException } = salonDriver;
  const { staff } = salon;

  function getRenterIndex({ hairdresserId }: Booking) {
    return getIds(renters).indexOf(hairdresserId);
  }

  function sendToBooking(
    operation: Extract<Operation, { bookingIndex: number }>,
    booking: Booking,
  ) {
    const path = `/bookings/${booking.id}`;
    const renter = renters[getRenterIndex(booking)];
    if (operation.kind === 'repeat') {
      const startAts = operation.starts.map((start) => formatInstant(start * SLOT_SECONDS));
      return renter.post(`${path}/repeats`, { startAts });
    }
    const user = operation.isStaff ? staff : renter;
    if (operation.kind === 'change') return user.patch(path, toBody(operation.span));
    const { includeLaterRepeats } = operation;
    return user.post(`${path}/cancel`, { reason: '都合により', includeLaterRepeats });
  }

  /** `bookings` are the known bookings, in order of creation. */
  async function sendOperation(operation: Operation, bookings: Booking[]) {
    if ('bookingIndex' in operation)
      return sendToBooking(operation, bookings[operation.bookingIndex]);
    const cancelBookings =
      'cancelConflicts' in operation && operation.cancelConflicts
        ? { bookingIds: getIds(bookings), reason: CONFLICT_REASON }
        : undefined;
    switch (operation.kind) {
      case 'book': {
        const renter = renters[operation.renterIndex];
        const body = { ...toBody(operation.span), hairdresserId: renter.id };
        return (operation.isStaff ? staff : renter).post('/bookings', body);
      }
      case 'block':
        return staff.post('/blocks', { ...toBody(operation.span), cancelBookings });
      case 'set_exception':
        return requestException(operation.day, operation.hours, { cancelBookings });
      case 'set_hours': {
        const hours = listIndexes(0, 7).map((weekday) => ({
          weekday,
          ...formatHours(operation.hours),
        }));
        return staff.patch(`/salons/${salon.id}`, { hours });
      }
      case 'set_terms':
        return staff.patch(`/salons/${salon.id}`, operation.terms);
      case 'advance_clock':
        server.clock.advanceBy(operation.seconds * 1000);
        return { status: 200, body: {} };
    }
  }

  return {
    toSpan,
    getRenterIndex,

    async resetState() {
      await salonDriver.resetSalon(INITIAL_STATE);
      await updateSalon(salon, INITIAL_STATE.terms);
    },

    /** `acknowledged` holds the bookings that a successful response returned. */
    async runOperation(operation: Operation, bookings: Booking[]) {
      const { status, body } = await sendOperation(operation, bookings);
      const acknowledged: Booking[] = body.items ?? (body.version ? [body] : []);
      return { operation, status, body, acknowledged };
    },

    async listStoredBookings() {
      const bookings: Booking[] = [];
      for (const period of ['upcoming', 'past']) {
        let cursor = '';
        do {
          const query = new URLSearchParams({ period, ...(cursor && { cursor }) });
          const page = await requireSuccess(staff.get(`/bookings?${query}`));
          bookings.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
      }
      return bookings;
    },
  };
}

export type BookingDriver = Awaited<ReturnType<typeof createBookingDriver>>;
