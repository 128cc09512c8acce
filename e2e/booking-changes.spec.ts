import { expect } from '@playwright/test';
import { createBooking, createRenter } from '@stylist/server/test/support/builders';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { countTaps, tapButton } from './support/count-taps';
import { test } from './support/rental-fixture';
import { getCell } from './support/seat-grid';

test.describe('extending', () => {
  test('the booking in progress takes two taps, at its own slot price', async ({
    server,
    salon,
    renter,
    openAppAs,
  }) => {
    await createBooking(renter, salon.seatId, `${TODAY} 10:00`);
    await salon.staff.patch(`/salons/${salon.id}`, { pricePerSlotYen: 900 });
    server.clock.setTime(toJst(`${TODAY} 10:50`));
    const page = await openAppAs(renter, '/bookings');

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Add 15 min');
      await tapButton(page, 'Extend until 11:15');
      await expect(page.getByRole('button', { name: '10:00–11:15' })).toContainText('¥2,500');
    });

    expect(tapCount).toBe(2);
  });

  test('is disabled with a reason if the next slot is taken', async ({
    server,
    salon,
    renter,
    openAppAs,
  }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 11:00`);
    const page = await openAppAs(renter, `/bookings/${booking.id}`);

    await tapButton(page, 'Add 15 min');

    await expect(page.getByText('Can’t extend: the next slot is taken')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Extend until 11:15' })).toBeDisabled();
  });

  test('adds one slot when it is retried after a lost response', async ({
    salon,
    renter,
    openAppAs,
  }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    const page = await openAppAs(renter, `/bookings/${booking.id}`);
    await tapButton(page, 'Add 15 min');
    await page.route(`**/bookings/${booking.id}`, async (route) => {
      if (route.request().method() !== 'PATCH') return route.continue();
      await route.fetch();
      return route.abort();
    });
    await tapButton(page, 'Extend until 11:15');
    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
    await page.unrouteAll({ behavior: 'wait' });

    await tapButton(page, 'Extend until 11:15');

    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await renter.get(`/bookings/${booking.id}`)).body.slots).toBe(5);
  });
});

test.describe('the picker', () => {
  for (const { change, getControl, expectedTotal, expectedTime } of [
    {
      change: 'moves a booking over its own time at its own price',
      getControl: (page) => getCell(page, 'A', '10:30'),
      expectedTotal: '¥2,000',
      expectedTime: { startAt: toJst(`${TOMORROW} 10:30`), slots: 4 },
    },
    {
      change: 'moves a booking to another day at the current price',
      getControl: (page) => page.getByRole('radio', { name: 'Sat, Jan 9' }),
      expectedTotal: '¥2,400',
      expectedTime: { startAt: toJst('2027-01-09 10:00'), slots: 4 },
    },
    {
      change: 'shortens a booking',
      getControl: (page) => page.getByRole('button', { name: 'Shorten by 15 minutes' }),
      expectedTotal: '¥1,500',
      expectedTime: { startAt: toJst(`${TOMORROW} 10:00`), slots: 3 },
    },
  ]) {
    test(`${change} in three taps`, async ({ salon, renter, openAppAs }) => {
      const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
      await salon.staff.patch(`/salons/${salon.id}`, { pricePerSlotYen: 600 });
      const page = await openAppAs(renter, `/bookings/${booking.id}`);

      const tapCount = await countTaps(page, async () => {
        await tapButton(page, 'Change time or seat');
        await getControl(page).click();
        await tapButton(page, `Change for ${expectedTotal}`);
        await expect(page).toHaveURL(`/bookings/${booking.id}`);
      });

      expect(tapCount).toBe(3);
      expect((await renter.get('/bookings')).body.items).toMatchObject([expectedTime]);
    });
  }
});

test.describe('a weekly series', () => {
  test('is booked on every free date in two taps', async ({ server, salon, renter, openAppAs }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    await createBooking(await createRenter(server, salon), salon.seatId, '2027-01-22 10:00');
    const page = await openAppAs(renter, `/bookings/${booking.id}`);

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Repeat weekly');
      await expect(page.getByRole('dialog')).toContainText('Fri, Jan 22Taken');
      await tapButton(page, 'Book 7 weeks for ¥14,000');
      await expect(page.getByText('Weekly', { exact: true })).toBeVisible();
    });

    expect(tapCount).toBe(2);
    expect((await renter.get('/bookings')).body.items).toHaveLength(8);
  });

  test('is cancelled from one date on in three taps', async ({ salon, renter, openAppAs }) => {
    const { id } = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    const startAts = ['2027-01-15 10:00', '2027-01-22 10:00'].map(toJst);
    const repeats = (await renter.post(`/bookings/${id}/repeats`, { startAts })).body.items;
    const page = await openAppAs(renter, `/bookings/${repeats[0].id}`);

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, /^Cancel$/);
      await page.getByRole('checkbox', { name: 'Also cancel the later weeks' }).check();
      await tapButton(page, 'Cancel this and the later weeks');
      await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
    });

    expect(tapCount).toBe(3);
    expect((await renter.get('/bookings')).body.items).toMatchObject([{ id }]);
  });
});
