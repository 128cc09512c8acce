import type { TimeSuggestions } from '@stylist/domain/search/schema';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { requestException, voidContract } from '../support/booking-requests';
import { createOffer, createSalon, type TestSalon, type TestUser } from '../support/builders';
import { requestBlock, test as rentalTest, updateSalon } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import { toJst } from '../support/test-clock';

const test = rentalTest.extend<{ salon: TestSalon }>({
  salon: async ({ server }, use) => use(await createSalon(server, { seatLabels: ['A'] })),
});

async function listContractedIds(renter: TestUser) {
  return getIds((await requireSuccess(renter.get('/salons?contracted=true'))).items);
}

async function listSuggestedStarts(renter: TestUser, date: string, start: string) {
  const { items } = await requireSuccess(
    renter.get(`/time-suggestions?date=${date}&start=${start}&slots=4`),
  );
  return items.flatMap(({ times }: TimeSuggestions) => times.map(({ startAt }) => startAt));
}

describe('the contracted filter', () => {
  test('excludes a salon whose offer is unsigned', async ({ server, salon, renter }) => {
    await createOffer(renter, await createSalon(server));

    expect(await listContractedIds(renter)).toEqual([salon.id]);
  });

  test('excludes a salon whose contract is void', async ({ salon, renter }) => {
    await voidContract(salon, renter);

    expect(await listContractedIds(renter)).toEqual([]);
  });

  test('includes a paused salon', async ({ salon, renter }) => {
    await updateSalon(salon, { active: false });

    expect(await listContractedIds(renter)).toEqual([salon.id]);
  });

  test('returns a time that can be booked exactly as shown', async ({ renter }) => {
    const { items } = await requireSuccess(
      renter.get('/salons?contracted=true&date=2027-01-15&start=10:00&slots=4'),
    );
    const { seatId, startAt, slots, priceYen } = items[0].bookableTime;

    const { body } = await renter.post('/bookings', {
      seatId,
      startAt,
      slots,
      expectedPriceYen: priceYen,
    });

    expect(body).toMatchObject({ ...items[0].bookableTime, startAt: toJst('2027-01-15 10:00') });
  });
});

describe('the nearest free times', () => {
  test('are empty when the requested time is free', async ({ renter }) => {
    expect(await listSuggestedStarts(renter, '2027-01-15', '10:00')).toEqual([]);
  });

  test('lie on both sides of taken time', async ({ salon, renter }) => {
    await requestBlock(salon, '2027-01-15 10:00');

    expect(await listSuggestedStarts(renter, '2027-01-15', '10:00')).toEqual(
      ['2027-01-14 20:00', '2027-01-15 09:00', '2027-01-15 11:00'].map(toJst),
    );
  });

  test('respect the lead time and closed dates', async ({ salon, renter }) => {
    await requestException(salon, '2027-01-08', { lastDate: '2027-01-09' });

    expect(await listSuggestedStarts(renter, '2027-01-07', '09:00')).toEqual(
      ['2027-01-07 09:15', '2027-01-10 09:00', '2027-01-11 09:00'].map(toJst),
    );
  });

  test.for([
    { state: 'taken', start: '10:00', isWatchable: true },
    { state: 'closed', start: '22:00', isWatchable: false },
  ])(
    'have isWatchable $isWatchable for a $state time',
    async ({ start, isWatchable }, { salon, renter }) => {
      await requestBlock(salon, '2027-01-15 10:00');

      const { body } = await renter.get(`/time-suggestions?date=2027-01-15&start=${start}&slots=4`);

      expect(body.items).toMatchObject([{ isWatchable }]);
    },
  );

  test('stay inside the 60 days', async ({ renter }) => {
    expect(await listSuggestedStarts(renter, '2027-03-08', '22:00')).toEqual(
      ['2027-03-07 20:00', '2027-03-08 20:00'].map(toJst),
    );
  });
});
