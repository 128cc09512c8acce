import { expect } from '@playwright/test';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TODAY } from '@stylist/server/test/support/test-clock';
import { test } from '../support/fixtures';

test('3 hours before a booking with a 24-hour cutoff, only staff can cancel, with a reason', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server, { cancelCutoffHours: 24 });
  const renter = await createRenter(server, salon);
  await createBooking(renter, salon.seatId, `${TODAY} 12:00`);

  const renterPage = await openAppAs(renter, '/bookings');
  await renterPage.getByRole('button', { name: '12:00–13:00' }).click();
  await expect(renterPage.getByRole('button', { name: 'Cancel', exact: true })).toBeDisabled();
  await expect(renterPage.getByText('The cancellation deadline has passed')).toBeVisible();

  const staffPage = await openAppAs(salon.staff, '/schedule');
  await staffPage.getByRole('button', { name: 'A, 12:00–13:00, 見本 花子' }).click();
  await staffPage.getByRole('button', { name: 'Cancel with a reason' }).click();
  await staffPage.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(staffPage.getByRole('alert')).toHaveText('This is required');
  await staffPage.getByLabel('Reason for cancelling').fill('Water outage');
  await staffPage.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(staffPage.getByText('Cancelled by salon')).toBeVisible();

  await renterPage.reload();
  await expect(renterPage.getByText('Reason: Water outage')).toBeVisible();
});
