import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { applyToSalon, createSalon, type TestUser } from '../support/builders';
import { requestBlock, test as rentalTest, updateSalon } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import { toJst, TOMORROW } from '../support/test-clock';

const test = rentalTest.extend<{
  /** A city that contains only `salon`, which isolates a search from the other tests. */
  city: string;
}>({
  city: async ({ salon }, use) => use((await updateSalon(salon, { city: randomUUID() })).city),
});

async function searchSalons(user: TestUser, query: Record<string, string>) {
  return (await requireSuccess(user.get(`/salons?${new URLSearchParams(query)}`))).items;
}

describe('by area', () => {
  test('the prefecture tells cities of one name apart', async ({ server, hairdresser }) => {
    await createSalon(server, { prefecture: '東京都', city: '府中市' });
    const area = { prefecture: '広島県', city: '府中市' };
    const { id } = await createSalon(server, area);

    expect(getIds(await searchSalons(hairdresser, area))).toEqual([id]);
  });

  test('a city includes its wards, and a ward only itself', async ({ server, hairdresser }) => {
    const kita = await createSalon(server, { prefecture: '大阪府', city: '大阪市北区' });
    const chuo = await createSalon(server, { prefecture: '大阪府', city: '大阪市中央区' });
    await createSalon(server, { prefecture: '大阪府', city: '東大阪市' });

    expect(getIds(await searchSalons(hairdresser, { city: '大阪市' }))).toEqual([kita.id, chuo.id]);
    expect(getIds(await searchSalons(hairdresser, { city: '大阪市北区' }))).toEqual([kita.id]);
  });

  test.for(['%', '_谷区', "O'Mihon"])(
    'the city %s is compared as plain text',
    async (city, { server, salon }) => {
      const { id } = await createSalon(server, { city });

      expect(getIds(await searchSalons(salon.staff, { city }))).toEqual([id]);
    },
  );
});

test('each hairdresser sees the status of their own application', async ({
  salon,
  city,
  renter,
  hairdresser,
}) => {
  expect(await searchSalons(hairdresser, { city })).toMatchObject([{ application: null }]);

  await applyToSalon(hairdresser, salon);

  expect(await searchSalons(hairdresser, { city })).toMatchObject([
    { application: { status: 'sent' } },
  ]);
  expect(await searchSalons(renter, { city })).toMatchObject([
    { application: { status: 'contracted' } },
  ]);
});

describe('by time', () => {
  test('one seat must be free for the whole span', async ({ salon, city, hairdresser }) => {
    await requestBlock(salon, `${TOMORROW} 10:00`);
    await requestBlock(salon, `${TOMORROW} 11:00`, { seatId: salon.seatIds[1] });
    const query = { city, date: TOMORROW, start: '10:00' };

    expect(await searchSalons(hairdresser, { ...query, slots: '5' })).toEqual([]);
    expect(await searchSalons(hairdresser, { ...query, slots: '4' })).toMatchObject([
      { bookableTime: { seatLabel: 'B', priceYen: 2000 } },
    ]);
  });

  test.for([
    [{}, [{ bookableTime: { startAt: toJst(`${TOMORROW} 20:30`), slots: 1 } }]],
    [{ slots: '2' }, [{ bookableTime: { startAt: toJst(`${TOMORROW} 20:30`), slots: 2 } }]],
    [{ slots: '3' }, []],
  ] as const)(
    'a date with %j searches the 30 minutes left on the only active seat',
    async ([query, expected], { salon, city, hairdresser }) => {
      await requestBlock(salon, `${TOMORROW} 09:00`, { slots: 46 });
      await salon.staff.patch(`/seats/${salon.seatIds[1]}`, { active: false });

      expect(await searchSalons(hairdresser, { city, date: TOMORROW, ...query })).toMatchObject(
        expected,
      );
    },
  );

  test.for([
    ['2027-01-06', 0],
    ['2027-03-08', 1],
    ['2027-03-09', 0],
  ] as const)(
    'the booking window gives %s %i results',
    async ([date, expectedCount], { city, hairdresser }) => {
      expect(await searchSalons(hairdresser, { city, date })).toHaveLength(expectedCount);
    },
  );
});
