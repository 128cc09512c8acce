import { expect, type Page } from '@playwright/test';
import {
  createBooking,
  createSalon,
  signUpUser,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { buildDailyHours } from '@stylist/server/test/support/sample-inputs';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/rental-fixture';
import { selectOption } from './support/select-option';

async function fetchOwnSalon(staff: TestUser) {
  const { salonId } = (await staff.get('/me')).body;
  return (await staff.get(`/salons/${salonId}`)).body;
}

async function setDayMode(page: Page, weekday: string, mode: string) {
  await page.getByRole('group', { name: weekday }).getByRole('button').click();
  await page.getByRole('radio', { name: mode }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Uploads a screenshot, which serves as a valid PNG. Returns the URL of the stored photo. */
async function addPhoto(page: Page) {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  const response = page.waitForResponse('**/salon-photos');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles({ name: 'salon.png', mimeType: 'image/png', buffer });
  return (await (await response).json()).url;
}

async function saveSalon(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL('/salon');
}

test.describe('salon form', () => {
  test('new staff create a salon with the sample terms', async ({ server, openAppAs }) => {
    const staff = await signUpUser(server, 'salon_staff');
    const page = await openAppAs(staff, '/applicants');
    await page.getByRole('button', { name: 'Set up your salon' }).click();
    await page.getByRole('button', { name: 'Create a salon' }).click();
    await page.getByLabel('Salon name').fill('サンプルサロン 中目黒');
    await selectOption(page, 'Prefecture', 'Tokyo');
    await selectOption(page, 'City', '目黒区');
    await page.getByLabel('Street address').fill('見本町1-2-3');
    await page.getByLabel('Price per 15 minutes').fill('１０００円');

    await page.getByRole('button', { name: 'Create salon' }).click();

    await expect(page.getByRole('button', { name: 'Next, add your seats' })).toBeVisible();
    expect(await fetchOwnSalon(staff)).toMatchObject({
      name: 'サンプルサロン 中目黒',
      prefecture: '東京都',
      city: '目黒区',
      pricePerSlotYen: 1000,
      contractTerms: expect.stringContaining('Article 1.'),
    });
  });

  test('hours past midnight are copied to every day', async ({ server, openAppAs }) => {
    const { staff } = await createSalon(server, {
      hours: [{ weekday: 1, open: '18:00', close: '24:00' }],
    });
    const page = await openAppAs(staff, '/salon/edit');
    await page.getByRole('button', { name: 'Mon' }).click();
    await selectOption(page, 'Closes', '2:00 (+1)');
    await page.getByRole('checkbox', { name: 'Copy to every day' }).check();
    await page.getByRole('button', { name: 'Done' }).click();

    await saveSalon(page);

    expect((await fetchOwnSalon(staff)).hours).toEqual(buildDailyHours('18:00', '02:00'));
  });

  test('an overlap shows on its weekday until it is resolved', async ({ server, openAppAs }) => {
    const { staff } = await createSalon(server, {
      hours: [{ weekday: 5, open: '18:00', close: '02:00' }],
    });
    const page = await openAppAs(staff, '/salon/edit');
    await setDayMode(page, 'Sat', '24 hours');
    await page.getByLabel('Salon name').focus();

    await page.getByRole('button', { name: 'Save' }).click();

    const error = page.getByRole('group', { name: 'Fri' }).getByRole('alert');
    await expect(error).toBeInViewport();
    // Opening an earlier weekday changes the index of Friday's entry.
    await setDayMode(page, 'Mon', 'Set hours');
    await expect(error).toHaveText('Choose hours that don’t overlap the day before or after');
    await setDayMode(page, 'Sat', 'Closed');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('a refetch keeps edited hours and updates unedited fields', async ({
    salon: { id, staff },
    openAppAs,
  }) => {
    const page = await openAppAs(staff, '/salon/edit');
    await setDayMode(page, 'Sat', 'Closed');
    await page.context().setOffline(true);
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
    await staff.patch(`/salons/${id}`, { pricePerSlotYen: 600 });
    await page.context().setOffline(false);
    await expect(page.getByLabel('Price per 15 minutes')).toHaveValue('600');

    await saveSalon(page);

    expect((await fetchOwnSalon(staff)).hours).toEqual(
      buildDailyHours('09:00', '21:00').slice(0, 6),
    );
  });

  test('photos are saved with the chosen cover first', async ({ salon: { staff }, openAppAs }) => {
    const page = await openAppAs(staff, '/salon/edit');
    const photoUrls = [await addPhoto(page), await addPhoto(page), await addPhoto(page)];
    await page.getByRole('button', { name: 'Remove photo 2' }).click();
    await page.getByRole('button', { name: 'Make photo 2 the cover' }).click();

    await saveSalon(page);

    expect((await fetchOwnSalon(staff)).photos).toEqual([photoUrls[2], photoUrls[0]]);
  });

  test('the preview pages through the photos with a mouse', async ({ salon, openAppAs }) => {
    const page = await openAppAs(salon.staff, '/salon/edit');
    await addPhoto(page);
    await addPhoto(page);
    await saveSalon(page);
    await page.getByRole('button', { name: salon.name }).click();

    await page.getByRole('button', { name: 'Next photo' }).click();

    await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  });

  test('shortening the hours lists the bookings outside them', async ({
    salon,
    renter,
    openAppAs,
  }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 20:00`);
    const page = await openAppAs(salon.staff, '/salon');
    await page.getByRole('button', { name: 'Edit salon' }).click();
    await page.getByRole('button', { name: 'Fri' }).click();
    await selectOption(page, 'Closes', '20:30');
    await page.getByRole('button', { name: 'Done' }).click();

    await saveSalon(page);

    await expect(page.getByText('1 booking is outside the opening hours')).toBeInViewport();
    await page.getByRole('button', { name: 'Fri, Jan 8 20:00–21:00' }).click();
    await expect(page).toHaveURL(`/bookings/${booking.id}`);
  });
});

test.describe('seats', () => {
  test('an added seat is listed as active', async ({ server, openAppAs }) => {
    const { staff } = await createSalon(server, { seatLabels: [] });
    const page = await openAppAs(staff, '/salon/seats');
    await page.getByRole('button', { name: 'Add a seat' }).click();
    await page.getByLabel('Seat name').fill('窓側');

    await page.getByRole('button', { name: 'Add', exact: true }).click();

    await expect(page.getByRole('switch', { name: '窓側' })).toBeChecked();
  });

  test('a seat is renamed only to an unused name', async ({ salon: { staff }, openAppAs }) => {
    const page = await openAppAs(staff, '/salon/seats');
    await page.getByRole('button', { name: 'Rename A' }).click();
    await page.getByLabel('Seat name').fill('B');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('This is already in use');

    await page.getByLabel('Seat name').fill('個室');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('switch', { name: '個室' })).toBeVisible();
  });

  test('deactivating a booked seat cancels its bookings with one reason', async ({
    salon,
    renter,
    openAppAs,
  }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
    const page = await openAppAs(salon.staff, '/salon/seats');
    await page.getByRole('switch', { name: 'A' }).click();
    await expect(page.getByText('Fri, Jan 8 10:00–11:00')).toBeVisible();
    await page.getByRole('textbox', { name: 'Reason' }).fill('椅子の修理のため');

    await page.getByRole('button', { name: 'Cancel bookings and deactivate' }).click();

    await expect(page.getByText('Deactivated')).toBeVisible();
    expect((await renter.get(`/bookings/${booking.id}`)).body).toMatchObject({
      status: 'cancelled_by_salon',
      cancelReason: '椅子の修理のため',
    });
  });

  test('a deactivated seat is reactivated', async ({ server, openAppAs }) => {
    const { staff, seatId } = await createSalon(server, { seatLabels: ['A'] });
    await staff.patch(`/seats/${seatId}`, { active: false });
    const page = await openAppAs(staff, '/salon/seats');

    await page.getByRole('switch', { name: 'A' }).click();

    await expect(page.getByText('Active', { exact: true })).toBeVisible();
  });
});
