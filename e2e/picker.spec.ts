import { expect } from '@playwright/test';
import { Refusal } from '@stylist/domain/refusals';
import { createBooking } from '@stylist/server/test/support/builders';
import { buildDailyHours } from '@stylist/server/test/support/sample-inputs';
import { toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/picker-fixture';
import { getCell, getConfirmButton, getSummary } from './support/seat-grid';

const BOOKINGS_URL = '**/v1/bookings';
const SEARCHED_TIME = { start: '10:00', slots: '5' };
const MONDAY_ONLY = { hours: [{ weekday: 1, open: '00:00', close: '06:00' }] };

test('the picker opens at the searched time with that time selected', async ({ openPicker }) => {
  const { page } = await openPicker({ params: { start: '18:00', slots: '4' } });

  await expect(getSummary(page)).toContainText('18:00–19:00');
  await expect(getCell(page, 'A', '18:00')).toBeInViewport();
});

test('changing the date clears the selection', async ({ openPicker }) => {
  const { page } = await openPicker({ params: SEARCHED_TIME });
  await expect(getConfirmButton(page)).toBeEnabled();

  await page.getByRole('radio', { name: 'Sat, Jan 9' }).click();

  await expect(getCell(page, 'A', '10:00')).toHaveAccessibleName(/Free$/);
  await expect(getConfirmButton(page)).toBeDisabled();
});

test('a 24-hour salon takes a booking from 23:00 to 1:00', async ({ openPicker }) => {
  const { page, renter } = await openPicker({
    salonFields: { hours: buildDailyHours('00:00', '24:00') },
    params: { start: '23:00' },
  });

  await getCell(page, 'A', '0:45 (+1)').click();
  await expect(getSummary(page)).toContainText('23:00–1:00 (+1)');
  await getConfirmButton(page).click();

  await expect(page).toHaveURL(/\/bookings\//);
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { startAt: toJst(`${TOMORROW} 23:00`), slots: 8 },
  ]);
});

test('Monday 0:15 is Monday 0:15 on a phone in Los Angeles', async ({ openPicker }) => {
  const { page, renter } = await openPicker({
    salonFields: MONDAY_ONLY,
    context: { timezoneId: 'America/Los_Angeles' },
  });

  await page.getByRole('radio', { name: 'Mon, Jan 11' }).click();
  await getCell(page, 'A', '0:15').click();
  await getConfirmButton(page).click();

  await expect(page).toHaveURL(/\/bookings\//);
  await expect(page.getByText('Mon, Jan 11', { exact: true })).toBeVisible();
  await expect(page.getByText('0:15–0:30')).toBeVisible();
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { startAt: toJst('2027-01-11 00:15') },
  ]);
});

test('a closed day says so and leads to the next day', async ({ openPicker }) => {
  const { page } = await openPicker({ salonFields: MONDAY_ONLY, params: { date: '2027-01-10' } });
  await expect(page.getByText('Closed on this day')).toBeVisible();

  await page.getByRole('button', { name: 'See the next day' }).click();

  await expect(getCell(page, 'A', '0:00')).toBeVisible();
});

test('a salon without seats says so', async ({ openPicker }) => {
  const { page } = await openPicker({ salonFields: { seatLabels: [] } });

  await expect(page.getByText('No seats to book')).toBeVisible();
});

test('after a void, the picker asks for a contract', async ({ openPicker }) => {
  const { page, salon, renter } = await openPicker();

  await salon.staff.post(`/contracts/${renter.contractId}/void`);
  await page.reload();

  await expect(page.getByText('Booking needs a contract')).toBeVisible();
});

test('retrying after a lost response opens the same booking', async ({ openPicker }) => {
  const { page, renter } = await openPicker({ params: SEARCHED_TIME });
  await page.route(BOOKINGS_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getConfirmButton(page).click();
  await expect(getCell(page, 'A', '10:00')).toHaveAccessibleName(/Your booking$/);
  await expect(page.getByRole('alert')).toContainText('you won’t be booked twice');

  await getConfirmButton(page).click();

  const { items } = (await renter.get('/bookings')).body;
  await expect(page).toHaveURL(`/bookings/${items[0].id}`);
  expect((await renter.get('/bookings')).body.items).toHaveLength(1);
});

for (const response of [
  { status: 503, json: new Refusal('service_unavailable').problem },
  { status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' },
]) {
  test(`a ${response.status} shows a message and keeps the selection for a retry`, async ({
    openPicker,
  }) => {
    const { page } = await openPicker({ params: SEARCHED_TIME });
    await page.route(BOOKINGS_URL, (route) => route.fulfill(response), { times: 1 });

    await getConfirmButton(page).click();
    await expect(page.getByRole('alert')).toContainText('The service is busy right now');

    await getConfirmButton(page).click();
    await expect(page).toHaveURL(/\/bookings\//);
  });
}

test('a price that changes while confirming is shown before anything is booked', async ({
  openPicker,
}) => {
  const { page, salon, renter } = await openPicker({ params: SEARCHED_TIME });
  await page.route(
    BOOKINGS_URL,
    async (route) => {
      await salon.staff.patch(`/salons/${salon.id}`, { pricePerSlotYen: 600 });
      await route.continue();
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: 'Confirm for ¥2,500' }).click();
  await expect(page.getByRole('alert')).toContainText('The price has changed');
  await page.getByRole('button', { name: 'Confirm for ¥3,000' }).click();

  await expect(page).toHaveURL(/\/bookings\//);
  expect((await renter.get('/bookings')).body.items).toMatchObject([{ priceYen: 3000 }]);
});

test('selecting a second seat at the time of an own booking shows a notice', async ({
  openPicker,
}) => {
  const { page, salon, renter } = await openPicker();
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await page.reload();

  await getCell(page, 'B', '10:30').click();

  await expect(page.getByText('You also have another seat at this time')).toBeVisible();
  await expect(getConfirmButton(page)).toBeEnabled();
});

test('the summary warns when the cancellation deadline has already passed', async ({
  openPicker,
}) => {
  const { page } = await openPicker({
    salonFields: { cancelCutoffHours: 48 },
    params: SEARCHED_TIME,
  });

  await expect(page.getByText('Past the deadline: you can’t cancel this')).toBeVisible();
});
