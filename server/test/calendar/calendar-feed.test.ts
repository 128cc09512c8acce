import ICAL from 'ical.js';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { requestCancellation, requestChange } from '../support/booking-requests';
import { createBooking, createRenter, type TestUser } from '../support/builders';
import { createInterview } from '../support/interview-builders';
import { test, updateSalon } from '../support/rental-fixtures';
import { buildDailyHours, PASSWORD } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';

async function createFeedUrl(user: TestUser): Promise<string> {
  return (await requireSuccess(user.post('/me/calendar-feed'))).url;
}

async function fetchText(url: string) {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  return response.text();
}

async function fetchEvents(url: string) {
  const calendar = ICAL.Component.fromString(await fetchText(url));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    return {
      uid,
      sequence,
      summary,
      location,
      start: startDate.toString(),
      end: endDate.toString(),
    };
  });
}

test('a booking has its Japanese names and its instants in UTC', async ({ salon, renter }) => {
  await updateSalon(salon, { hours: buildDailyHours('00:00', '24:00') });
  await createBooking(renter, salon.seatId, '2027-01-11 00:15', 5);

  expect(await fetchEvents(await createFeedUrl(renter))).toMatchObject([
    {
      summary: 'サンプルサロン 表参道 (A)',
      location: '東京都渋谷区見本町4-5-6',
      start: '2027-01-10T15:15:00Z',
      end: '2027-01-10T16:30:00Z',
    },
  ]);
});

test('an interview is listed until it is cancelled', async ({ salon, hairdresser }) => {
  const { id } = await createInterview(hairdresser, salon, toJst('2027-01-12 14:05'));
  const url = await createFeedUrl(hairdresser);
  expect(await fetchEvents(url)).toMatchObject([
    {
      summary: expect.stringContaining(salon.name),
      start: '2027-01-12T05:05:00Z',
      end: '2027-01-12T05:35:00Z',
    },
  ]);

  await requireSuccess(salon.staff.post(`/interviews/${id}/cancel`));

  expect(await fetchEvents(url)).toEqual([]);
});

test('a cancelled booking is absent from the next fetch', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);
  const url = await createFeedUrl(renter);
  expect(await fetchEvents(url)).toHaveLength(1);

  await requestCancellation(renter, booking);

  expect(await fetchEvents(url)).toEqual([]);
});

test('a moved booking keeps its UID and increments its SEQUENCE', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);
  const url = await createFeedUrl(renter);
  const [{ uid, sequence }] = await fetchEvents(url);

  await requestChange(renter, booking, { start: '2027-01-16 12:00' });

  expect(await fetchEvents(url)).toMatchObject([
    { uid, sequence: sequence + 1, start: '2027-01-16T03:00:00Z' },
  ]);
});

test('the feed forbids HTTP caching', async ({ hairdresser }) => {
  const { headers } = await fetch(await createFeedUrl(hairdresser));

  expect(headers.get('cache-control')).toContain('no-store');
});

test.for([
  ['delimiters', String.raw`<b>A;B,C\nEND:VEVENT "=1+1" 100%`],
  ['four-byte characters across line folds', '𠮷a'.repeat(45)],
])('a name and address with %s are read back unchanged', async ([, text], { salon, renter }) => {
  await updateSalon(salon, { name: text, addressText: text });
  await createBooking(renter, salon.seatId, START);

  expect(await fetchEvents(await createFeedUrl(renter))).toMatchObject([
    { summary: `${text} (A)`, location: `東京都渋谷区${text}` },
  ]);
});

test("another renter's bookings are excluded", async ({ server, salon, renter }) => {
  await createBooking(await createRenter(server, salon), salon.seatId, START);

  expect(await fetchEvents(await createFeedUrl(renter))).toEqual([]);
});

test('memos and entry instructions are excluded', async ({ salon, renter }) => {
  await updateSalon(salon, { entryInstructions: 'SECRET' });
  const { id } = await createBooking(renter, salon.seatId, START);
  await requireSuccess(renter.put(`/bookings/${id}/memo`, { memo: 'SECRET' }));

  expect(await fetchText(await createFeedUrl(renter))).not.toContain('SECRET');
});

test('replacing the address revokes the previous one', async ({ hairdresser }) => {
  const previousUrl = await createFeedUrl(hairdresser);

  const url = await createFeedUrl(hairdresser);

  expect((await fetch(previousUrl)).status).toBe(404);
  expect((await fetch(url)).status).toBe(200);
  expect((await hairdresser.get('/me/calendar-feed')).body).toEqual({ url });
});

test.for([
  { path: '/me/calendar-feed', body: undefined },
  { path: '/me', body: { password: PASSWORD } },
])('DELETE $path revokes the address', async ({ path, body }, { hairdresser }) => {
  const url = await createFeedUrl(hairdresser);

  await requireSuccess(hairdresser.delete(path, body));

  expect((await fetch(url)).status).toBe(404);
});
