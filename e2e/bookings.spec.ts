import { expect } from '@playwright/test';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/fixtures';
import { DESKTOP } from './support/viewports';

test('upcoming bookings start with the one in progress and continue by week', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  for (const date of [TODAY, TOMORROW, '2027-01-11', '2027-01-20']) {
    await createBooking(renter, salon.seatId, `${date} 10:00`);
  }
  server.clock.setTime(toJst(`${TODAY} 10:40`));

  const page = await openAppAs(renter, '/bookings');

  await expect(page.getByText(/^In progress · \d+ min left$/)).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'This week',
    'Next week',
    'Week of Jan 18, 2027',
  ]);
});

test('a booking cancelled before the cutoff moves to the past bookings', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  await createBooking(renter, salon.seatId, `${TOMORROW} 15:00`);
  const page = await openAppAs(renter, '/bookings', { viewport: DESKTOP });

  await page.getByRole('button', { name: '15:00–16:00' }).click();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: '15:00–16:00' })).toContainText('Cancelled');
});
