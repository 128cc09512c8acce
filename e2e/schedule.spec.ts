import { expect, type Page } from '@playwright/test';
import {
  createBooking,
  createRenter,
  createSalon,
  type TestSalon,
} from '@stylist/server/test/support/builders';
import { buildDailyHours } from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/rental-fixture';
import { getCell } from './support/seat-grid';
import { DESKTOP } from './support/viewports';

const SCHEDULE_PATH = `/schedule?date=${TOMORROW}`;

function blockTenToEleven({ staff, seatId }: TestSalon) {
  return staff.post('/blocks', { seatId, startAt: toJst(`${TOMORROW} 10:00`), slots: 4 });
}

/** Submits the block form for seat A from the opening time, 9:00, until 12:00. */
async function submitMorningBlock(page: Page) {
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('button', { name: 'End: 10:00' }).click();
  await page.getByRole('radio', { name: '12:00' }).click();
  await page.getByRole('button', { name: 'Block time' }).click();
}

test('the wide layout shows the day’s totals and opens a booking beside the grid', async ({
  salon,
  renter,
  openAppAs,
}) => {
  for (const seatId of salon.seatIds) await createBooking(renter, seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH, { viewport: DESKTOP });

  await getCell(page, 'B', '10:00').click();

  await expect(page.getByRole('button', { name: 'Cancel with a reason' })).toBeVisible();
  await expect(page.getByText('2 bookings · ¥4,000')).toBeVisible();
});

test('a front desk’s date strip shows the coming week', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, '/schedule', {
    viewport: { width: 1440, height: 900 },
  });

  await expect(page.getByRole('radio', { name: 'Thu, Jan 14' })).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Thu, Jan 7' })).toBeInViewport();
});

test('a schedule without seats leads to the list of seats', async ({ server, openAppAs }) => {
  const salon = await createSalon(server, { seatLabels: [] });
  const page = await openAppAs(salon.staff, '/schedule');

  await page.getByRole('button', { name: 'Add a seat' }).click();

  await expect(page).toHaveURL('/salon/seats');
});

test('Clear removes the selection and its actions', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);
  await getCell(page, 'A', '10:00').click();

  await page.getByRole('button', { name: 'Clear' }).click();

  await expect(page.getByRole('button', { name: 'Block this time' })).toBeHidden();
});

test('a booking shows its renter’s bookings this month, and follows new ones', async ({
  salon,
  renter,
  openAppAs,
}) => {
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(salon.staff, `/bookings/${booking.id}`);
  await expect(page.getByText('Contracted · 1 booking this month')).toBeVisible();

  await createBooking(renter, salon.seatId, '2027-01-20 10:00');

  await expect(page.getByText('Contracted · 2 bookings this month')).toBeVisible();
});

test('the calendar reaches a booking of a past month', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  await createBooking(renter, salon.seatId, `${TODAY} 18:00`);
  server.clock.setTime(toJst('2027-02-10 09:00'));
  const page = await openAppAs(salon.staff, '/schedule');

  await page.getByRole('button', { name: 'Choose a date' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('radio', { name: 'Jan 7, 2027' }).click();

  await expect(page.getByRole('button', { name: 'A, 18:00–19:00, 見本 花子' })).toBeInViewport();
});

test('a booking outside shortened hours stays on the grid', async ({
  salon,
  renter,
  openAppAs,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await salon.staff.patch(`/salons/${salon.id}`, {
    hours: [{ weekday: 5, open: '13:00', close: '21:00' }],
  });

  const page = await openAppAs(salon.staff, SCHEDULE_PATH);

  await expect(getCell(page, 'A', '10:00')).toHaveAccessibleName(/見本 花子$/);
  await expect(getCell(page, 'B', '10:00')).toHaveAccessibleName(/Closed$/);
});

test('removing a block frees its time', async ({ salon, openAppAs }) => {
  await blockTenToEleven(salon);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);

  await page.getByRole('button', { name: 'A, 10:00–11:00, Blocked' }).click();
  await page.getByRole('button', { name: 'Remove block' }).click();

  await expect(getCell(page, 'A', '10:00')).toHaveAccessibleName(/Free$/);
});

test('a block over another block is refused with the cause', async ({ salon, openAppAs }) => {
  await blockTenToEleven(salon);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);

  await submitMorningBlock(page);

  await expect(page.getByRole('alert')).toContainText('Part of that time is already blocked.');
});

test('a block cancels bookings only after staff have seen every one', async ({
  salon,
  renter,
  openAppAs,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);
  await submitMorningBlock(page);
  await page.getByLabel('Reason for cancelling').fill('Repairs');

  await createBooking(renter, salon.seatId, `${TOMORROW} 11:00`);
  await page.getByRole('button', { name: 'Cancel bookings and block' }).click();
  await expect(page.getByText('Fri, Jan 8 11:00–12:00')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel bookings and block' }).click();

  await expect(page.getByRole('button', { name: 'A, 9:00–12:00, Blocked' })).toBeVisible();
  const expected = { status: 'cancelled_by_salon', cancelReason: 'Repairs' };
  expect((await renter.get('/bookings?period=past')).body.items).toMatchObject([
    expected,
    expected,
  ]);
});

test('a booking after midnight counts on the date on which the salon opened', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server, { hours: buildDailyHours('18:00', '02:00') });
  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 00:30`);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);
  await expect(page.getByText('Fri, Jan 8 · 0 bookings · ¥0')).toBeVisible();

  await page.getByRole('radio', { name: 'Thu, Jan 7' }).click();

  await expect(page.getByText('Thu, Jan 7 · 1 booking · ¥2,000')).toBeVisible();
});

test('the grid keeps its scroll offset while a booking is open', async ({ server, openAppAs }) => {
  const salon = await createSalon(server, { seatLabels: ['A', 'B', 'C', 'D', 'E'] });
  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 19:00`);
  const page = await openAppAs(salon.staff, SCHEDULE_PATH);

  await getCell(page, 'A', '19:00').click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getCell(page, 'B', '19:00')).toBeInViewport();
});
