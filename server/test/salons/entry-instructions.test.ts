import { expect } from 'vitest';
import { requestCancellation, voidContract } from '../support/booking-requests';
import {
  createBooking,
  createOffer,
  createSalon,
  type TestSalon,
  type TestUser,
} from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';

const DETAILS = { phone: '03-0000-0000', entryInstructions: '裏口の暗証番号は 0000' };

const test = rentalTest.extend<{ salon: TestSalon }>({
  salon: async ({ server }, use) => use(await createSalon(server, DETAILS)),
});

async function fetchSalonViews(user: TestUser, salon: TestSalon) {
  return {
    salon: (await user.get(`/salons/${salon.id}`)).body,
    rentedSalons: (await user.get('/me/salons')).body.items,
  };
}

const VISIBLE = { salon: DETAILS, rentedSalons: [DETAILS] };
const HIDDEN = { salon: { phone: null, entryInstructions: null }, rentedSalons: [] };

test('a renter sees the phone number and entry instructions', async ({ salon, renter }) => {
  expect(await fetchSalonViews(renter, salon)).toMatchObject(VISIBLE);
});

test('an unsigned offer does not reveal them', async ({ salon, hairdresser }) => {
  await createOffer(hairdresser, salon);

  expect(await fetchSalonViews(hairdresser, salon)).toMatchObject(HIDDEN);
});

test('staff of another salon do not see them', async ({ server, salon }) => {
  const { staff } = await createSalon(server);

  expect((await staff.get(`/salons/${salon.id}`)).body).toMatchObject(HIDDEN.salon);
});

test('after a void, they are visible until the last booking ends', async ({
  server,
  salon,
  renter,
}) => {
  const { endAt } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');
  await voidContract(salon, renter);

  expect(await fetchSalonViews(renter, salon)).toMatchObject(VISIBLE);
  server.clock.setTime(endAt);
  expect(await fetchSalonViews(renter, salon)).toMatchObject(HIDDEN);
});

test('after a void, a cancelled booking does not reveal them', async ({ salon, renter }) => {
  await requestCancellation(renter, await createBooking(renter, salon.seatId, '2027-01-15 10:00'));
  await voidContract(salon, renter);

  expect(await fetchSalonViews(renter, salon)).toMatchObject(HIDDEN);
});
