import { describe, expect } from 'vitest';
import { createBooking, createOffer, createSalon, requestBooking } from '../support/builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { getOutcome, matchRefusal } from '../support/responses';
import { toJst } from '../support/test-clock';

const START = '2027-01-08 10:00';
const CONTRACT_REQUIRED = matchRefusal(403, 'contract_required');

test('books 10:00–11:15 as five slots at the slot price', async ({ salon, renter }) => {
  const response = await requestBooking(renter, salon.seatId, START, 5);

  expect(response).toMatchObject({
    status: 201,
    body: { status: 'confirmed', slots: 5, priceYen: 2500, endAt: '2027-01-08T11:15:00+09:00' },
  });
});

describe('eligibility', () => {
  test('refuses a hairdresser who has not applied', async ({ salon, hairdresser }) => {
    expect(await requestBooking(hairdresser, salon.seatId, START)).toMatchObject(CONTRACT_REQUIRED);
  });

  test('refuses a hairdresser whose offer is unsigned', async ({ salon, hairdresser }) => {
    await createOffer(hairdresser, salon);

    expect(await requestBooking(hairdresser, salon.seatId, START)).toMatchObject(CONTRACT_REQUIRED);
  });

  test('refuses a renter of another salon', async ({ server, renter }) => {
    const { seatId } = await createSalon(server);

    expect(await requestBooking(renter, seatId, START)).toMatchObject(CONTRACT_REQUIRED);
  });
});

describe('beside a booking of 10:00–11:15', () => {
  test.for([
    ['09:00', 4, 'success'],
    ['09:00', 5, 'slot_taken'],
    ['09:00', 12, 'slot_taken'],
    ['10:30', 1, 'slot_taken'],
    ['11:00', 4, 'slot_taken'],
    ['11:15', 4, 'success'],
  ] as const)('%s for %i slots gives %s', async ([start, slots, expected], { salon, renter }) => {
    await createBooking(renter, salon.seatId, START, 5);

    const response = await requestBooking(renter, salon.seatId, `2027-01-08 ${start}`, slots);

    expect(getOutcome(response)).toBe(expected);
  });

  test('the same hairdresser may book another seat at the same time', async ({ salon, renter }) => {
    await createBooking(renter, salon.seatId, START, 5);

    expect((await requestBooking(renter, salon.seatIds[1], START, 5)).status).toBe(201);
  });
});

describe('after a change of conditions', () => {
  test('a booking keeps its price and cancellation deadline', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, START, 4);

    await updateSalon(salon, { pricePerSlotYen: 600, cancelCutoffHours: 72 });

    expect((await renter.get(`/bookings/${id}`)).body).toMatchObject({
      priceYen: 2000,
      cancelDeadlineAt: toJst('2027-01-07 10:00'),
    });
  });

  test.for([
    [2000, matchRefusal(409, 'price_changed', { currentPriceYen: 2400 })],
    [0, matchRefusal(409, 'price_changed', { currentPriceYen: 2400 })],
    [2400, { status: 201, body: { priceYen: 2400 } }],
  ] as const)(
    'an expected total of %i is compared with the new total',
    async ([expectedPriceYen, expected], { salon, renter }) => {
      await updateSalon(salon, { pricePerSlotYen: 600 });
      const body = { seatId: salon.seatId, startAt: toJst(START), slots: 4, expectedPriceYen };

      expect(await renter.post('/bookings', body)).toMatchObject(expected);
    },
  );
});

test.for([
  [
    48,
    matchRefusal(409, 'cancel_deadline_changed', {
      currentCancelDeadlineAt: toJst('2027-01-13 10:00'),
    }),
  ],
  [24, { status: 201, body: { cancelDeadlineAt: toJst('2027-01-14 10:00') } }],
  [12, { status: 201, body: { cancelDeadlineAt: toJst('2027-01-14 22:00') } }],
] as const)(
  'an expected deadline 24 hours before the start is compared with a cutoff of %i hours',
  async ([cancelCutoffHours, expected], { salon, renter }) => {
    await updateSalon(salon, { cancelCutoffHours });

    const response = await renter.post('/bookings', {
      seatId: salon.seatId,
      startAt: toJst('2027-01-15 10:00'),
      slots: 4,
      expectedCancelDeadlineAt: toJst('2027-01-14 10:00'),
    });

    expect(response).toMatchObject(expected);
  },
);
