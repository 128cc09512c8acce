import { expect, type Page } from '@playwright/test';
import {
  createBooking,
  createColleague,
  createRenter,
  createSalon,
} from '@stylist/server/test/support/builders';
import {
  SAMPLE_CONTRACT_DETAILS,
  SAMPLE_PROFILE,
} from '@stylist/server/test/support/sample-inputs';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test as baseTest } from './support/fixtures';
import { readLocalStorage, restartOffline } from './support/offline';
import { getCell } from './support/seat-grid';

const test = baseTest.extend({
  async rental({ server }, use) {
    const salon = await createSalon(server);
    const renter = await createRenter(server, salon);
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    await use({ salon, renter, booking });
  },
});

async function confirmSignOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test.describe('after a restart without a network', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a booking that was never opened is readable, but cannot be cancelled', async ({
    rental,
    openAppAs,
  }) => {
    const page = await openAppAs(rental.renter);

    await restartOffline(page, `/bookings/${rental.booking.id}`, rental.booking.id);

    await expect(page.getByText('10:00–11:00')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Cancel/ })).toBeDisabled();
  });

  test('the profile is readable without its contract details', async ({ rental, openAppAs }) => {
    const page = await openAppAs(rental.renter);

    await restartOffline(page, '/profile', SAMPLE_PROFILE.nameKana);

    await expect(page.getByText(SAMPLE_PROFILE.nameKana)).toBeVisible();
    expect(await readLocalStorage(page)).not.toContain(SAMPLE_CONTRACT_DETAILS.bankName);
  });

  test('an editor that opened offline gets the contract details and keeps its edits', async ({
    rental,
    openAppAs,
  }) => {
    const page = await openAppAs(rental.renter);
    await restartOffline(page, '/profile/edit', SAMPLE_PROFILE.nameKana);
    await page.getByLabel(/licence number/i).fill('999');

    await page.context().setOffline(false);

    await expect(page.getByLabel('Account number')).toHaveValue(SAMPLE_CONTRACT_DETAILS.accountNo);
    await expect(page.getByLabel(/licence number/i)).toHaveValue('999');
  });

  test("staff can open a booking from tomorrow's schedule", async ({ rental, openAppAs }) => {
    const page = await openAppAs(rental.salon.staff);

    await restartOffline(page, `/schedule?date=${TOMORROW}`, rental.booking.id);
    await getCell(page, 'A', '10:00').click();

    await expect(page.getByText('Confirmed')).toBeVisible();
  });
});

for (const status of [500, 503]) {
  test(`a ${status} keeps the stored data under a retry banner`, async ({ rental, openAppAs }) => {
    const page = await openAppAs(rental.renter, '/bookings');
    await expect.poll(() => readLocalStorage(page)).toContain(rental.booking.id);
    await page.route('**/v1/bookings?*', (route) => route.fulfill({ status }));

    await page.reload();

    await expect(page.getByRole('status').getByRole('button', { name: 'Try again' })).toBeVisible();
    await expect(page.getByText('10:00–11:00')).toBeVisible();
  });
}

test('signing out leaves neither data nor a session', async ({ rental, openAppAs }) => {
  const page = await openAppAs(rental.renter, '/settings');
  await expect.poll(() => readLocalStorage(page)).toContain(rental.booking.id);

  await confirmSignOut(page);

  await expect(page).toHaveURL(/sign-in/);
  expect(await readLocalStorage(page)).not.toContain(rental.renter.id);
  expect((await page.request.post('/api/v1/auth/refresh', { data: {} })).status()).toBe(401);
});

test('a sign-out that did not reach the server is reported as failed', async ({
  rental,
  openAppAs,
}) => {
  const page = await openAppAs(rental.renter, '/settings');
  await page.route('**/auth/sign-out', (route) => route.abort());

  await confirmSignOut(page);

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await expect(page).toHaveURL(/settings/);
});

test("removal from a salon wipes the salon's data from the device", async ({
  server,
  rental,
  openAppAs,
}) => {
  const colleague = await createColleague(server, rental.salon);
  const page = await openAppAs(colleague, `/schedule?date=${TOMORROW}`);
  await expect.poll(() => readLocalStorage(page)).toContain(rental.booking.id);

  await rental.salon.staff.delete(`/team/members/${colleague.id}`);

  await expect(page.getByText(SAMPLE_PROFILE.name)).toBeHidden();
  await expect.poll(() => readLocalStorage(page)).not.toContain(rental.salon.id);
  await expect(page.getByRole('tab', { name: 'Salon' })).toBeVisible();
});
