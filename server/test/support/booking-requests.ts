// Times are JST dates and times, such as `2027-01-08 10:00`. A `request…` returns the response.
import { requireSuccess } from './api-client';
import type { TestSalon, TestUser } from './builders';
import { toJst } from './test-clock';

interface Identified {
  id: string;
}

export function requestChange(
  user: TestUser,
  booking: Identified,
  { start, ...fields }: { start?: string; [field: string]: unknown },
) {
  return user.patch(`/bookings/${booking.id}`, { ...fields, startAt: start && toJst(start) });
}

export function requestCancellation(user: TestUser, booking: Identified, fields = {}) {
  return user.post(`/bookings/${booking.id}/cancel`, fields);
}

export function requestRepeats(user: TestUser, booking: Identified, starts: string[], fields = {}) {
  return user.post(`/bookings/${booking.id}/repeats`, { startAts: starts.map(toJst), ...fields });
}

export function requestStaffEntry(
  { staff, seatId }: TestSalon,
  renter: Identified,
  start: string,
  slots = 4,
) {
  return staff.post('/bookings', {
    hairdresserId: renter.id,
    seatId,
    startAt: toJst(start),
    slots,
  });
}

/** Closes `date`, unless `fields` has `hours` or a `lastDate`. */
export function requestException({ id, staff }: TestSalon, date: string, fields = {}) {
  return staff.put(`/salons/${id}/exceptions`, {
    firstDate: date,
    lastDate: date,
    hours: null,
    ...fields,
  });
}

export function fetchBooking(user: TestUser, booking: Identified) {
  return requireSuccess(user.get(`/bookings/${booking.id}`));
}

export function voidContract({ staff }: TestSalon, { contractId }: { contractId: string }) {
  return requireSuccess(staff.post(`/contracts/${contractId}/void`));
}
