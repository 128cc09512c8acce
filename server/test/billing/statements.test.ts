import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { enterBooking, LAST_MONTH } from '../support/billing-builders';
import {
  createBooking,
  createRenter,
  createSalon,
  createSignedContract,
  type TestUser,
} from '../support/builders';
import { updateSalon } from '../support/rental-fixtures';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst, TODAY } from '../support/test-clock';
import { test } from './fixtures';

function getStatements(user: TestUser, month: string) {
  return requireSuccess(user.get(`/statements?month=${month}`));
}

test('a booking counts from the instant at which it ends', async ({ server, salon, renter }) => {
  await createBooking(renter, salon.seatId, `${TODAY} 10:00`);

  server.clock.setTime(toJst(`${TODAY} 10:59:59`));
  expect((await getStatements(renter, '2027-01')).totalYen).toBe(0);
  server.clock.setTime(toJst(`${TODAY} 11:00`));
  expect((await getStatements(renter, '2027-01')).totalYen).toBe(2000);
});

test('a cancelled booking leaves the statement', async ({ salon, renter }) => {
  const booking = await enterBooking(salon, renter, '2026-12-10 10:00');
  await requireSuccess(salon.staff.post(`/bookings/${booking.id}/cancel`, { reason: '入力ミス' }));

  const { body } = await renter.get(`/statements/${salon.id}:${renter.id}?month=${LAST_MONTH}`);

  expect(body).toMatchObject({ lines: [], totalYen: 0 });
});

test('a booking after midnight belongs to the month and year of its business date', async ({
  salon,
  renter,
}) => {
  await updateSalon(salon, { hours: buildDailyHours('18:00', '02:00') });
  await enterBooking(salon, renter, '2027-01-01 00:30');

  expect(await getStatements(renter, LAST_MONTH)).toMatchObject({
    totalYen: 2000,
    yearTotalYen: 2000,
  });
  expect(await getStatements(renter, '2027-01')).toMatchObject({ totalYen: 0, yearTotalYen: 0 });
});

test("a hairdresser's year total covers every salon and month", async ({
  server,
  salon,
  renter,
}) => {
  const otherSalon = await createSalon(server, { pricePerSlotYen: 300 });
  await createSignedContract(renter, otherSalon);
  await enterBooking(salon, renter, '2026-11-20 10:00');
  await enterBooking(otherSalon, renter, '2026-12-20 10:00');

  expect(await getStatements(renter, LAST_MONTH)).toMatchObject({
    totalYen: 1200,
    yearTotalYen: 3200,
  });
});

test('a salon has one statement per renter, the largest total first', async ({
  server,
  salon,
  renter,
}) => {
  const otherRenter = await createRenter(server, salon, { name: '見本 次郎' });
  await enterBooking(salon, renter, '2026-12-10 10:00', 4);
  await enterBooking(salon, otherRenter, '2026-12-11 10:00', 2);
  await enterBooking(salon, otherRenter, '2026-12-12 10:00', 3);

  expect((await getStatements(salon.staff, LAST_MONTH)).statements).toMatchObject([
    {
      id: `${salon.id}:${otherRenter.id}`,
      salonName: salon.name,
      hairdresserName: '見本 次郎',
      bookingCount: 2,
      slots: 5,
      totalYen: 2500,
    },
    { id: `${salon.id}:${renter.id}`, bookingCount: 1, slots: 4, totalYen: 2000 },
  ]);
});

test('time that staff added is marked', async ({ server, salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, `${TODAY} 10:00`);
  server.clock.setTime(toJst(`${TODAY} 12:00`));
  await requireSuccess(salon.staff.patch(`/bookings/${booking.id}`, { slots: 6 }));

  const { body } = await renter.get(`/statements/${salon.id}:${renter.id}?month=2027-01`);

  expect(body.lines).toMatchObject([{ slots: 6, staffAddedSlots: 2, amountYen: 3000 }]);
});

test('seat use splits a booking across the hours that it covers', async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-07 10:30', 3);

  const { body } = await salon.staff.get(`/usage-report?month=${LAST_MONTH}`);

  // December 2026 has 4 Mondays, and the salon has 2 seats.
  expect(
    body.seatUse.filter(({ bookedSlots }: { bookedSlots: number }) => bookedSlots > 0),
  ).toEqual([
    { weekday: 1, hour: 10, bookedSlots: 2, capacitySlots: 32 },
    { weekday: 1, hour: 11, bookedSlots: 1, capacitySlots: 32 },
  ]);
});
