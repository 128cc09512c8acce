import { addDays, listDates } from '@stylist/domain/time/jst';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { signUpUser, type TestUser } from '@stylist/server/test/support/builders';
import { test } from '@stylist/server/test/support/fixtures';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { startTestServer, type TestServer } from '@stylist/server/test/support/test-server';
import { beforeAll, describe, expect } from 'vitest';
import { INTERIORS } from './samples/pictures/interiors';
import { drawScene } from './samples/pictures/scenes';
import { SAMPLE_SALONS } from './samples/salons';
import { seedSampleData } from './samples/seed-sample-data';

async function countRows(server: TestServer, table: 'users' | 'salons') {
  const { rowCount } = await server.pool.query(`select from ${table}`);
  return rowCount;
}

describe('in a seeded database', () => {
  let hairdresser: TestUser;
  let salons: { id: string; prefecture: string; city: string; photos: string[] }[];

  beforeAll(async () => {
    const server = await startTestServer();
    await seedSampleData(server.deps, server.databaseUrl);
    hairdresser = await signUpUser(server, 'hairdresser');
    salons = (await requireSuccess(hairdresser.get('/salons'))).items;
    return server.stop;
  });

  async function getSeats(salonId: string, date: string) {
    const path = `/salons/${salonId}/availability?date=${date}`;
    return (await requireSuccess(hairdresser.get(path))).seats;
  }

  test('the first search result is in Shibuya at ¥500 a slot', () => {
    expect(salons[0]).toMatchObject({ prefecture: '東京都', city: '渋谷区', pricePerSlotYen: 500 });
  });

  test.each(listDates(TODAY, addDays(TODAY, 7)))(
    'nothing is taken before 11:15 on its first seat on %s',
    async (date) => {
      const [{ taken }] = await getSeats(salons[0].id, date);

      expect(taken.filter(({ startAt }) => startAt < toJst(`${date} 11:15`))).toEqual([]);
    },
  );

  test('every salon has taken time tomorrow', async () => {
    for (const { id } of salons) {
      const seats = await getSeats(id, TOMORROW);
      expect(seats.flatMap(({ taken }) => taken)).not.toEqual([]);
    }
  });

  test('every salon has at least two pictures', () => {
    expect(salons.filter(({ photos }) => photos.length >= 2)).toHaveLength(SAMPLE_SALONS.length);
  });

  test('an SVG upload is still refused', async () => {
    const svg = Buffer.from(drawScene(INTERIORS.oak, 'stations'));

    const response = await hairdresser.post('/resume-photos', svg);

    expect(response.body.code).toBe('unsupported_image');
  });
});

test('a database that has a user gets no samples', async ({ isolatedServer: server }) => {
  await signUpUser(server, 'hairdresser');

  await seedSampleData(server.deps, server.databaseUrl);

  expect(await countRows(server, 'salons')).toBe(0);
});

test('a failure after the first salon leaves the database empty', async ({
  isolatedServer: server,
}) => {
  let remainingWriteCount = SAMPLE_SALONS[0].scenes.length;
  const files = {
    ...server.deps.files,
    async write() {
      if (remainingWriteCount-- === 0) throw new Error('disk full');
    },
  };

  const seeding = seedSampleData({ ...server.deps, files }, server.databaseUrl);

  await expect(seeding).rejects.toThrow('disk full');
  expect(await countRows(server, 'users')).toBe(0);
});

test('two concurrent starts add the samples once', async ({ isolatedServer: server }) => {
  await Promise.all([
    seedSampleData(server.deps, server.databaseUrl),
    seedSampleData(server.deps, server.databaseUrl),
  ]);

  expect(await countRows(server, 'salons')).toBe(SAMPLE_SALONS.length);
});
