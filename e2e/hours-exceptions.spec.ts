import { expect } from '@playwright/test';
import { createBooking } from '@stylist/server/test/support/builders';
import { TODAY, TOMORROW } from '@stylist/server/test/support/test-clock';
import { countTaps, tapButton } from './support/count-taps';
import { test } from './support/rental-fixture';
import { selectOption } from './support/select-option';

test('a range of days is closed in six taps, and hairdressers see it as one period', async ({
  salon,
  renter,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/salon');
  await tapButton(page, 'Closures and special hours');

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Add dates');
    await selectOption(page, 'First day', 'Jan 11, 2027');
    await selectOption(page, 'Last day', 'Jan 14, 2027');
    await tapButton(page, 'Save');
    await expect(page.getByText('Mon, Jan 11 – Thu, Jan 14')).toBeVisible();
  });

  expect(tapCount).toBe(6);
  const renterPage = await openAppAs(renter, `/salons/${salon.id}`);
  await expect(renterPage.getByText('Mon, Jan 11 – Thu, Jan 14')).toBeVisible();
});

test('closing a booked date cancels its bookings with one reason', async ({
  salon,
  renter,
  openAppAs,
}) => {
  const booking = await createBooking(renter, salon.seatId, `${TODAY} 15:00`);
  const page = await openAppAs(salon.staff, '/salon/exceptions');

  await tapButton(page, 'Add dates');
  await tapButton(page, 'Save');
  await page.getByLabel('Reason for cancelling').fill('Water outage');
  await tapButton(page, 'Cancel bookings and close');

  await expect(page.getByRole('button', { name: 'usual hours on Thu, Jan 7' })).toBeVisible();
  expect((await renter.get(`/bookings/${booking.id}`)).body.cancelReason).toBe('Water outage');
});

test('shorter hours on a date list the bookings outside them', async ({
  salon,
  renter,
  openAppAs,
}) => {
  await createBooking(renter, salon.seatId, `${TODAY} 20:00`);
  const page = await openAppAs(salon.staff, '/salon/exceptions');

  await tapButton(page, 'Add dates');
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await selectOption(page, 'Closes', '20:30');
  await tapButton(page, 'Save');

  await expect(page.getByText('9:00–20:30')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Thu, Jan 7 20:00–21:00' })).toBeVisible();
});

test('the usual hours of a period are restored in two taps', async ({ salon, openAppAs }) => {
  const closure = { firstDate: TOMORROW, lastDate: '2027-01-10', hours: null };
  await salon.staff.put(`/salons/${salon.id}/exceptions`, closure);
  const page = await openAppAs(salon.staff, '/salon/exceptions');

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Restore the usual hours on Fri, Jan 8 – Sun, Jan 10');
    await tapButton(page, 'Restore usual hours');
    await expect(page.getByText('Nothing planned')).toBeVisible();
  });

  expect(tapCount).toBe(2);
});
