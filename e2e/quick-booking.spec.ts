import { expect, type Page } from '@playwright/test';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { countTaps, tapButton } from './support/count-taps';
import { test } from './support/rental-fixture';
import { getCell, getPickerPath, getSummary } from './support/seat-grid';
import { selectOption } from './support/select-option';
import { submitTimeFilter } from './support/time-filter';

function expectConfirmedBooking(page: Page) {
  return expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
}

test('a contracted salon’s card books the searched time in two taps', async ({
  renter,
  openAppAs,
}) => {
  const page = await openAppAs(renter, '/search');
  await submitTimeFilter(page);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Book 10:00–11:15 · ¥2,500');
    await expect(page.getByText('You can cancel until Thu, Jan 7 10:00')).toBeVisible();
    await tapButton(page, 'Confirm for ¥2,500');
    await expectConfirmedBooking(page);
  });

  expect(tapCount).toBe(2);
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { startAt: toJst(`${TOMORROW} 10:00`), slots: 5 },
  ]);
});

test('the nearest free time is booked in two taps when every seat is taken', async ({
  salon,
  renter,
  openAppAs,
}) => {
  for (const seatId of salon.seatIds) {
    await salon.staff.post('/blocks', { seatId, startAt: toJst(`${TOMORROW} 10:00`), slots: 4 });
  }
  const page = await openAppAs(renter, '/search');
  await submitTimeFilter(page);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Fri, Jan 8 11:00–12:15');
    await tapButton(page, 'Confirm for ¥2,500');
    await expectConfirmedBooking(page);
  });

  expect(tapCount).toBe(2);
});

test('the contracted filter and the time are remembered after a restart', async ({
  server,
  renter,
  openAppAs,
}) => {
  await createSalon(server, { name: 'サンプルサロン 未契約' });
  const page = await openAppAs(renter, '/search');
  await submitTimeFilter(page);
  await page.getByRole('checkbox', { name: 'Contracted' }).check();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Book 10:00–11:15' })).toBeVisible();
  await expect(page.getByRole('button', { name: '/15 min' })).toHaveText([/表参道/]);
});

test('a past booking is booked again for the next week in two taps', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  const seatId = salon.seatIds[1];
  const booking = await createBooking(renter, seatId, `${TODAY} 10:00`);
  server.clock.setTime(toJst(`${TODAY} 12:00`));
  const page = await openAppAs(renter, `/bookings/${booking.id}`);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Book again');
    await tapButton(page, 'Confirm for ¥2,000');
    await expectConfirmedBooking(page);
  });

  expect(tapCount).toBe(2);
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { seatId, startAt: toJst('2027-01-14 10:00'), slots: 4 },
  ]);
});

test.describe('taken time', () => {
  test('is watched in two taps, and unwatched from the bookings in two', async ({
    server,
    salon,
    renter,
    openAppAs,
  }) => {
    await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 10:00`);
    const page = await openAppAs(renter, getPickerPath(salon));

    const watchTapCount = await countTaps(page, async () => {
      await getCell(page, 'A', '10:00').click();
      await tapButton(page, 'Tell me if this frees up');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
    await page.goto('/bookings');
    const removalTapCount = await countTaps(page, async () => {
      await tapButton(page, 'Waiting list (1)');
      await tapButton(page, 'Stop waiting for Fri, Jan 8 10:00–11:00');
      await expect(page.getByText('Your waiting list is empty')).toBeVisible();
    });

    expect([watchTapCount, removalTapCount]).toEqual([2, 2]);
  });

  test('is watched for the searched time in three taps from the nearest free times', async ({
    salon,
    renter,
    openAppAs,
  }) => {
    for (const seatId of salon.seatIds) {
      await salon.staff.post('/blocks', { seatId, startAt: toJst(`${TOMORROW} 09:30`), slots: 12 });
    }
    const page = await openAppAs(renter, '/search');
    await submitTimeFilter(page);

    const tapCount = await countTaps(page, async () => {
      await tapButton(page, 'Choose a seat to wait for');
      await getCell(page, 'A', '9:30').click();
      await tapButton(page, 'Tell me if this frees up');
      await expect(page.getByRole('dialog')).toBeHidden();
    });

    expect(tapCount).toBe(3);
    expect((await renter.get('/seat-watches')).body.items).toMatchObject([
      { startAt: toJst(`${TOMORROW} 10:00`), endAt: toJst(`${TOMORROW} 11:15`) },
    ]);
  });

  test('that becomes free opens in the picker on the watched seat and range', async ({
    server,
    salon,
    renter,
    openAppAs,
  }) => {
    const holder = await createRenter(server, salon);
    const booking = await createBooking(holder, salon.seatIds[1], `${TOMORROW} 10:00`);
    const page = await openAppAs(renter, getPickerPath(salon));
    await getCell(page, 'B', '10:00').click();
    await selectOption(page, 'Start', '10:30');
    await tapButton(page, 'Tell me if this frees up');
    await expect(page.getByRole('dialog')).toBeHidden();

    await holder.patch(`/bookings/${booking.id}`, { slots: 2 });
    await page.goto('/notifications');
    await tapButton(page, 'A time you wanted is free');

    await expect(getSummary(page)).toContainText(/10:30–11:00.*2 slots · B/);
  });
});
