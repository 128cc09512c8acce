import { listDates } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  applyToSalon,
  createBooking,
  createSalon,
  type TestSalon,
  type TestUser,
} from '../support/builders';
import { test } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import { SAMPLE_SALON } from '../support/sample-inputs';
import { toJst, TOMORROW } from '../support/test-clock';

/** Follows `nextCursor` to the end and returns the ids of each page. */
async function listPages(user: TestUser, path: string, query: Record<string, string> = {}) {
  const pages: string[][] = [];
  const parameters = new URLSearchParams(query);
  for (;;) {
    const { items, nextCursor } = await requireSuccess(user.get(`${path}?${parameters}`));
    pages.push(getIds(items));
    if (nextCursor === null) return pages;
    parameters.set('cursor', nextCursor);
  }
}

/** Creates 21 bookings whose 20th and 21st start together. Returns their ids in list order. */
async function createBookings(renter: TestUser, salon: TestSalon) {
  const ids = [(await createBooking(renter, salon.seatId, '2027-01-10 10:00')).id];
  for (const date of listDates('2027-01-11', '2027-01-20')) {
    const requests = salon.seatIds.map((seatId) => createBooking(renter, seatId, `${date} 10:00`));
    ids.push(...getIds(await Promise.all(requests)).sort());
  }
  return ids;
}

test('pages upcoming bookings soonest first, across equal start times', async ({
  salon,
  renter,
}) => {
  const ids = await createBookings(renter, salon);

  expect(await listPages(renter, '/bookings')).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

test('pages past bookings latest first', async ({ server, salon, renter }) => {
  const ids = (await createBookings(renter, salon)).toReversed();
  server.clock.setTime(toJst('2027-01-21 09:00'));

  const pages = await listPages(renter, '/bookings', { period: 'past' });

  expect(pages).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

test('a cursor stays valid after its item leaves the list', async ({ salon, renter }) => {
  const ids = await createBookings(renter, salon);
  const { nextCursor } = (await renter.get('/bookings')).body;

  await requireSuccess(renter.post(`/bookings/${ids[19]}/cancel`));

  expect(await listPages(renter, '/bookings', { cursor: nextCursor })).toEqual([[ids[20]]]);
});

test('pages 40 applications newest first, without an empty third page', async ({
  salon,
  hairdresser,
}) => {
  const ids: string[] = [];
  while (ids.length < 40) {
    ids.unshift(await applyToSalon(hairdresser, salon));
    await hairdresser.post(`/applications/${ids[0]}/withdraw`);
  }

  expect(await listPages(salon.staff, '/applications')).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

test('fills a search page although a third of the salons are closed', async ({
  server,
  hairdresser,
}) => {
  const prefecture = '沖縄県';
  const openIds: string[] = [];
  for (let index = 0; index < 33; index++) {
    const isOpen = index % 3 > 0;
    const hours = isOpen ? SAMPLE_SALON.hours : [];
    const { id } = await createSalon(server, { prefecture, hours, seatLabels: ['A'] });
    if (isOpen) openIds.push(id);
  }

  const pages = await listPages(hairdresser, '/salons', { prefecture, date: TOMORROW });

  expect(pages).toEqual([openIds.slice(0, 20), openIds.slice(20)]);
});
