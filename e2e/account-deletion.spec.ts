import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@stylist/domain/time/jst';
import {
  createBooking,
  createColleague,
  createRenter,
} from '@stylist/server/test/support/builders';
import { TODAY, TOMORROW } from '@stylist/server/test/support/test-clock';
import { confirmWithPassword, getSignInStatus } from './support/account-screens';
import { test } from './support/party-fixtures';

async function deleteAccount(page: Page) {
  await page.getByRole('button', { name: 'Continue to delete' }).click();
  await confirmWithPassword(page, 'Delete permanently');
  await expect(page).toHaveURL('/sign-in');
}

test('a hairdresser deletes the account after seeing what is cancelled', async ({
  server,
  salon,
  openAppAs,
}) => {
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(renter, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/^Future bookings\s*1$/)).toBeVisible();
  await expect(page.getByText('Salons keep signed contracts')).toBeVisible();

  await deleteAccount(page);

  expect(await getSignInStatus(server, renter.email)).toBe(401);
  const { body } = await salon.staff.get(`/bookings/${booking.id}`);
  expect(body.status).toBe('cancelled_by_hairdresser');
});

test('the last staff member closes the salon after a warning', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  const page = await openAppAs(salon.staff, '/settings/delete-account');
  await expect(page.getByText('You are the salon’s last staff member')).toBeVisible();

  await deleteAccount(page);

  expect((await hairdresser.get('/salons')).body.items).toEqual([]);
});

test('an owner with a colleague hands the salon over first', async ({
  server,
  salon,
  openAppAs,
}) => {
  const colleague = await createColleague(server, salon);
  const page = await openAppAs(salon.staff, '/settings/delete-account');
  await expect(page.getByRole('button', { name: 'Continue to delete' })).toBeDisabled();

  await page.getByRole('button', { name: 'Hand over your salon first' }).click();
  await page.getByRole('button', { name: colleague.email }).click();
  await page.getByRole('button', { name: 'Hand over ownership' }).click();
  await confirmWithPassword(page, 'Make owner');
  await page.getByRole('button', { name: 'Back' }).click();
  await deleteAccount(page);

  expect((await colleague.get('/me')).body).toMatchObject({ salonId: salon.id, isOwner: true });
});

test('money that is not yet invoiced is shown first', async ({ server, salon, openAppAs }) => {
  const renter = await createRenter(server, salon);
  await createBooking(renter, salon.seatId, `${TODAY} 10:00`);
  server.clock.advanceBy(DAY_MS);

  const page = await openAppAs(renter, '/settings/delete-account');

  await expect(page.getByText(/^Not yet invoiced\s*¥2,000$/)).toBeVisible();
});

test('an incorrect password deletes nothing', async ({ hairdresser, openAppAs }) => {
  const page = await openAppAs(hairdresser, '/settings/delete-account');

  await page.getByRole('button', { name: 'Continue to delete' }).click();
  await confirmWithPassword(page, 'Delete permanently', 'incorrect passphrase');

  await expect(page.getByRole('alert')).toHaveText('That password is incorrect');
  expect((await hairdresser.get('/me')).status).toBe(200);
});
