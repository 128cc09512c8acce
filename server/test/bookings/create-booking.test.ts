import { expect } from 'vitest';
import {
  createBooking,
  createHairdresser,
  createRenter,
  createSalon,
  requestBooking,
} from '../support/builders';
import { test } from '../support/fixtures';

test('books 10:00–11:15 as five slots at the slot price', async ({ server }) => {
  const salon = await createSalon(server, { pricePerSlotYen: 500 });
  const renter = await createRenter(server, salon);

  const response = await requestBooking(renter, salon.seatId, '2027-01-08 10:00', 5);

  expect(response).toMatchObject({
    status: 201,
    body: { status: 'confirmed', slots: 5, priceYen: 2500, endAt: '2027-01-08T11:15:00+09:00' },
  });
});

test('refuses a hairdresser who has no signed contract', async ({ server }) => {
  const salon = await createSalon(server);
  const hairdresser = await createHairdresser(server);

  const response = await requestBooking(hairdresser, salon.seatId, '2027-01-08 10:00');

  expect(response).toMatchObject({ status: 403, body: { code: 'contract_required' } });
});

test('refuses time that overlaps a booking on the same seat', async ({ server }) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  await createBooking(renter, salon.seatId, '2027-01-08 10:00', 5);

  const response = await requestBooking(renter, salon.seatId, '2027-01-08 11:00');

  expect(response).toMatchObject({ status: 409, body: { code: 'slot_taken' } });
});
